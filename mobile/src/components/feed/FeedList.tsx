import type { Story } from '@elsesaid/domain';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { type FeedFilter, useStoryFeed } from '../../hooks/useStoryFeed';
import { Chip } from '../ui/Chip';
import { RefreshControl } from '../ui/RefreshControl';
import { SkeletonCards } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { StaleDataBanner } from '../ui/StaleDataBanner';
import { ErrorPanel, StatePanel } from '../ui/StatePanel';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { StoryCard } from './StoryCard';
import { TopStoryCard } from './TopStoryCard';

type Feed = ReturnType<typeof useStoryFeed>;

function FeedPlaceholder({ feed, filter }: { feed: Feed; filter: FeedFilter }) {
  const navigation = useNavigation();
  if (!feed.stories && feed.error) {
    return <ErrorPanel title="Couldn’t load stories" error={feed.error} onRetry={feed.refresh} />;
  }
  if (!feed.stories) return <SkeletonCards label="Loading stories" count={4} />;
  if (filter.kind !== 'following')
    return <StatePanel icon="newspaper-outline" title="No stories yet. Pull to refresh." />;
  const hasTopics = filter.topicIds.length > 0;
  return (
    <StatePanel
      icon="pricetags-outline"
      title={hasTopics ? 'Nothing on your topics yet' : 'Follow what matters to you'}
      message={hasTopics ? 'Pull to refresh, or follow a few more.' : 'Stories on the topics you follow gather here.'}
      action={{ label: 'Choose topics', onPress: () => navigation.navigate('Topics') }}
    />
  );
}

function FeedFooter({ feed }: { feed: Feed }) {
  if (!feed.stories?.length) return null;
  return (
    <View className="min-h-16 items-center justify-center pb-3">
      {!feed.hasMore && <Text variant="caption">You’re all caught up</Text>}
      {feed.hasMore && !feed.hasLoadMoreFailed && <Spinner label="Loading more stories" />}
      {feed.hasLoadMoreFailed && (
        <>
          <Text variant="caption">Couldn’t load more stories</Text>
          <TextButton label="Try again" onPress={feed.loadMore} />
        </>
      )}
    </View>
  );
}

export function FeedList({ filter }: { filter: FeedFilter }) {
  const feed = useStoryFeed(filter);
  const listRef = useRef<FlashListRef<Story>>(null);
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  return (
    <>
      {feed.stories && <StaleDataBanner error={feed.error} updatedAt={feed.fetchedAt} className="mx-5 mb-3" />}
      <View className="flex-1">
        <FlashList
          ref={listRef}
          testID="feed-list"
          data={feed.stories}
          keyExtractor={(story) => story.id}
          getItemType={(_story, index) => (index === 0 ? 'top' : 'card')}
          renderItem={({ item, index }) => {
            const Card = index === 0 ? TopStoryCard : StoryCard;
            return (
              <View className="pb-3">
                <Card story={item} fetchedAt={feed.fetchedAt} />
              </View>
            );
          }}
          contentContainerStyle={{ paddingHorizontal: 20 }}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={(event) => feed.setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          onEndReached={feed.loadMore}
          onEndReachedThreshold={1}
          refreshControl={<RefreshControl onRefresh={feed.refresh} />}
          ListEmptyComponent={<FeedPlaceholder feed={feed} filter={filter} />}
          ListFooterComponent={<FeedFooter feed={feed} />}
        />
        {feed.hasNewStories && (
          <Chip
            label="New stories"
            icon="arrow-up"
            variant="solid"
            className="absolute top-2 self-center"
            onPress={() => listRef.current?.scrollToTop({ animated: !isMotionReduced })}
          />
        )}
      </View>
    </>
  );
}
