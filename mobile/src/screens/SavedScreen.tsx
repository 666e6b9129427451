import { FlatList, View } from 'react-native';
import { SavedStoryCard } from '../components/saved/SavedStoryCard';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { RefreshControl } from '../components/ui/RefreshControl';
import { Screen } from '../components/ui/Screen';
import { SkeletonCards } from '../components/ui/Skeleton';
import { StaleDataBanner } from '../components/ui/StaleDataBanner';
import { ErrorPanel, StatePanel } from '../components/ui/StatePanel';
import { formatCount } from '../format/formatCount';
import { formatShortDate } from '../format/formatTime';
import { useLibraryQuery } from '../hooks/useLibraryQuery';
import { useNow } from '../hooks/useNow';
import { useSavedStories } from '../hooks/useSavedStories';
import type { TabScreenProps } from '../navigation/routes';

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>) {
  const savedStories = useSavedStories();
  const { data: hasSynced, error, dataUpdatedAt, refetch } = useLibraryQuery();
  const now = useNow();

  function renderEmptyPanel() {
    if (!hasSynced && error) return <ErrorPanel title="Couldn’t load saved stories" error={error} onRetry={refetch} />;
    if (!hasSynced) return <SkeletonCards label="Loading saved stories" />;
    return (
      <StatePanel
        icon="bookmark-outline"
        title="Save a story to find it here."
        message="Saved stories stay on this phone, so you can read them with no signal."
        action={{ label: 'Browse stories', onPress: () => navigation.navigate('Feed') }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        subtitle={savedStories.length > 0 ? formatCount(savedStories.length, 'story', 'stories') : 'Your reading list'}
        title="Saved for"
        accent="later"
        actions={<IconButton icon="person-outline" label="Account" onPress={() => navigation.navigate('Account')} />}
      />
      {hasSynced && <StaleDataBanner error={error} updatedAt={dataUpdatedAt} className="px-5 pb-3" />}
      {/* FlashList would recycle a swiped row, still open, for another story. */}
      <FlatList
        data={savedStories}
        keyExtractor={({ storyId }) => storyId}
        renderItem={({ item }) => <SavedStoryCard savedStory={item} savedDate={formatShortDate(item.savedAt, now)} />}
        ListEmptyComponent={<View className="px-5">{renderEmptyPanel()}</View>}
        refreshControl={<RefreshControl onRefresh={refetch} />}
        contentContainerClassName="gap-3 pb-6"
      />
    </Screen>
  );
}
