import { splitSearchWords } from '@elsesaid/domain';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { StoryCard } from '../components/feed/StoryCard';
import { SearchSuggestions } from '../components/search/SearchSuggestions';
import { Banner } from '../components/ui/Banner';
import { Header } from '../components/ui/Header';
import { Screen, ScrollArea } from '../components/ui/Screen';
import { SkeletonCards } from '../components/ui/Skeleton';
import { ErrorPanel, StatePanel } from '../components/ui/StatePanel';
import { Text } from '../components/ui/Text';
import { SearchField } from '../components/ui/TextField';
import { formatCount } from '../format/formatCount';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStorySearch } from '../hooks/useStorySearch';
import type { ScreenProps } from '../navigation/routes';

const MAX_QUERY_LENGTH = 100;

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const { stories, isOutdated, fetchedAt, isOffline, error, refetch } = useStorySearch(query);
  const hasQuery = splitSearchWords(query).length > 0;
  const results = hasQuery ? stories : undefined;
  const countLabel = results && !isOutdated ? formatCount(results.length, 'story', 'stories') : null;
  useAnnouncement(countLabel);

  function renderEmptyPanel() {
    if (!hasQuery) return <SearchSuggestions onSelect={setQuery} />;
    if (!results && error && !isOffline) return <ErrorPanel title="Couldn’t search" error={error} onRetry={refetch} />;
    if (!results || isOutdated) return <SkeletonCards label="Searching" />;
    const message = isOffline
      ? 'Nothing on this phone matches. Search again when you’re back online.'
      : 'Check the spelling, or try fewer words.';
    return <StatePanel icon="search-outline" title="No stories found" message={message} />;
  }

  return (
    <Screen>
      <Header title="Search" />
      <View className="gap-3 px-5 pb-3">
        <SearchField
          label="Headline, topic or outlet"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={!route.params?.query}
        />
        {isOffline && <Banner icon="cloud-offline-outline" message="Offline, searching stories on this phone" />}
      </View>
      <ScrollArea>
        {(paddingBottom) => (
          <FlatList
            data={results}
            keyExtractor={({ id }) => id}
            // A copy from the device has no fetch time, but it cannot predate its last update.
            renderItem={({ item }) => <StoryCard story={item} fetchedAt={fetchedAt || item.updatedAt} />}
            ListHeaderComponent={results?.length ? <Text variant="overline">{countLabel ?? 'Searching…'}</Text> : null}
            ListEmptyComponent={renderEmptyPanel()}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom }}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
