import { CATEGORY_LABELS, type Story } from '@elsesaid/domain';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { formatDayAndTime } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { StoryOutlets } from './StoryOutlets';
import { StoryOverline } from './StoryOverline';

/** The part of a story that is free. */
export function StoryHeader({ story }: { story: Story }) {
  const now = useNow();
  return (
    <View className="gap-3 pb-1">
      <View className="gap-2">
        <StoryOverline label={CATEGORY_LABELS[story.category]} updatedAt={story.updatedAt} timePrefix="Updated " />
        <Text variant="title" role="heading">
          {story.headline}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={formatCount(story.sourceCount, 'source')} />
        {story.independentReportCount < story.sourceCount && (
          <Text variant="caption">{formatCount(story.independentReportCount, 'independent report')}</Text>
        )}
        {story.correctedAt !== null && (
          <Badge tone="warning" icon="create-outline" label={`Corrected ${formatDayAndTime(story.correctedAt, now)}`} />
        )}
      </View>
      <StoryOutlets story={story} />
    </View>
  );
}
