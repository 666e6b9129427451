import type { Story } from '@elsesaid/domain';
import { View } from 'react-native';
import { useTopics } from '../../hooks/useTopics';
import { Text } from '../ui/Text';
import { FollowChip } from './FollowChip';

export function StoryTopics({ story }: { story: Story }) {
  const { data: topics = [] } = useTopics();
  const storyTopics = story.topicIds.flatMap((topicId) => topics.find(({ id }) => id === topicId) ?? []);
  if (storyTopics.length === 0) return null;
  return (
    <View className="mt-2 gap-2">
      <Text variant="overline" role="heading">
        Topics
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {storyTopics.map((topic) => (
          <FollowChip key={topic.id} topic={topic} showsName />
        ))}
      </View>
    </View>
  );
}
