import type { Topic } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { getTodayStoryCount } from '../../hooks/useTopics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FollowChip } from './FollowChip';

export function TopicRow({ topic, now }: { topic: Topic; now: number }) {
  const navigation = useNavigation();
  const storyCount = getTodayStoryCount(topic, now);
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Touchable
        accessibilityHint="Shows its stories"
        onPress={() => navigation.navigate('Search', { query: topic.name })}
        className="min-h-11 flex-1 justify-center"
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
