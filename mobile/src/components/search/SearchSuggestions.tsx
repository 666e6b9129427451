import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { getTodayStoryCount, useTopics } from '../../hooks/useTopics';
import { Chip } from '../ui/Chip';
import { StatePanel } from '../ui/StatePanel';
import { Text } from '../ui/Text';

const MAX_SUGGESTION_COUNT = 10;

/** The topics with the most stories today, or a hint when there are none. */
export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  const { data: topics = [] } = useTopics();
  const now = useNow();
  const suggestions = topics
    .filter((topic) => getTodayStoryCount(topic, now))
    .sort((first, second) => second.recentStoryCount - first.recentStoryCount)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return (
      <StatePanel
        icon="search-outline"
        title="Find a story"
        message="Search recent stories by headline, topic or outlet."
      />
    );
  }
  return (
    <View className="gap-2 pt-2">
      <Text variant="overline" role="heading">
        In the news today
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map(({ id, name }) => (
          <Chip key={id} label={name} icon="trending-up" className="max-w-full" onPress={() => onSelect(name)} />
        ))}
      </View>
    </View>
  );
}
