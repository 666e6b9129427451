import type { Topic } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getTodayStoryCount } from '../../hooks/useTopics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FollowChip } from './FollowChip';

export function TopicRow({ topic, now }: { topic: Topic; now: number }) {
  const navigation = useNavigation();
  const storyCount = getTodayStoryCount(topic, now);
  const isStacked = useIsLargeText();
  return (
    <View className={clsx('py-2.5', isStacked ? 'items-start gap-2' : 'flex-row items-center gap-3')}>
      <Touchable
        accessibilityHint="Shows its stories"
        onPress={() => navigation.navigate('Search', { query: topic.name })}
        className={clsx('min-h-11 justify-center', isStacked ? 'w-full' : 'flex-1')}
      >
        <Text weight="bold" color="heading">
          {topic.name}
        </Text>
        {storyCount !== null && (
          <Text variant="caption">
            {storyCount === 0 ? 'No stories' : formatCount(storyCount, 'story', 'stories')} today
          </Text>
        )}
      </Touchable>
      <FollowChip topic={topic} />
    </View>
  );
}
