import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { FeedChips, type FeedSection } from '../components/feed/FeedChips';
import { FeedList } from '../components/feed/FeedList';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { formatWeekdayDate } from '../format/formatTime';
import type { FeedFilter } from '../hooks/useStoryFeed';
import { useFollowedTopicIds } from '../hooks/useFollowedTopicIds';
import { useNow } from '../hooks/useNow';
import type { TabScreenProps } from '../navigation/routes';

/** The narrowest screen on which the longest date fits beside the three header buttons. */
const LONG_DATE_MIN_WIDTH = 390;

function getFeedFilter(section: FeedSection, followedTopicIds: string[]): FeedFilter {
  if (section === 'all') return { kind: 'all' };
  if (section === 'following') return { kind: 'following', topicIds: followedTopicIds };
  return { kind: 'category', category: section };
}

export function FeedScreen({ navigation }: TabScreenProps<'Feed'>) {
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const [section, setSection] = useState<FeedSection>('all');
  const followedTopicIds = useFollowedTopicIds();
  const filter = useMemo(() => getFeedFilter(section, followedTopicIds), [section, followedTopicIds]);

  return (
    <Screen>
      <TabHeader
        subtitle={formatWeekdayDate(now, width / fontScale < LONG_DATE_MIN_WIDTH ? 'short' : 'long')}
        title="Today’s"
        accent="stories"
        actions={
          <>
            <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
            <IconButton icon="pricetags-outline" label="Topics" onPress={() => navigation.navigate('Topics')} />
            <IconButton icon="person-outline" label="Account" onPress={() => navigation.navigate('Account')} />
          </>
        }
      />
      <FeedChips value={section} onChange={setSection} />
      <FeedList key={JSON.stringify(filter)} filter={filter} />
    </Screen>
  );
}
