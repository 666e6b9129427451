import { MAX_FOLLOW_COUNT } from '@elsesaid/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { TopicList } from '../components/topics/TopicList';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { SkeletonCards } from '../components/ui/Skeleton';
import { StaleDataBanner } from '../components/ui/StaleDataBanner';
import { ErrorPanel, StatePanel } from '../components/ui/StatePanel';
import { SearchField } from '../components/ui/TextField';
import { useFollowedTopicIds } from '../hooks/useFollowedTopicIds';
import { useTopics } from '../hooks/useTopics';

type TopicFilter = 'all' | 'following';

export function TopicsScreen() {
  const { data: topics, error, dataUpdatedAt, refetch } = useTopics();
  const followedTopicIds = useFollowedTopicIds();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TopicFilter>('all');
  // A topic that is unfollowed under "Following" stays listed, so that a slip can be undone.
  const [listedFollowIds, setListedFollowIds] = useState(followedTopicIds);

  function changeFilter(nextFilter: TopicFilter) {
    setListedFollowIds(followedTopicIds);
    setFilter(nextFilter);
  }

  function renderEmptyPanel() {
    if (!topics && error) return <ErrorPanel title="Couldn’t load topics" error={error} onRetry={refetch} />;
    if (!topics) return <SkeletonCards label="Loading topics" />;
    const action = filter === 'following' ? { label: 'See all topics', onPress: () => changeFilter('all') } : undefined;
    if (query.trim() !== '') {
      return (
        <StatePanel
          icon="search-outline"
          title="No matching topics"
          message="Try a shorter or more general word."
          action={action}
        />
      );
    }
    return (
      <StatePanel
        icon="pricetags-outline"
        title="No topics yet"
        message="Follow a topic to see its stories under Following and get an alert when one breaks."
        action={action}
      />
    );
  }

  return (
    <Screen>
      <Header title="Topics" />
      <View className="gap-3 px-5 pb-3">
        <SearchField label="Search topics" value={query} onChangeText={setQuery} />
        <Segments
          options={[
            { value: 'all', label: 'All topics' },
            { value: 'following', label: `Following ${followedTopicIds.length} of ${MAX_FOLLOW_COUNT}` },
          ]}
          value={filter}
          onChange={changeFilter}
        />
        {topics && <StaleDataBanner error={error} updatedAt={dataUpdatedAt} />}
      </View>
      <TopicList
        key={filter}
        topics={(topics ?? []).filter(({ id }) => filter === 'all' || listedFollowIds.includes(id))}
        query={query}
        emptyPanel={renderEmptyPanel()}
        onRefresh={refetch}
      />
    </Screen>
  );
}
