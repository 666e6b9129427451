import { CATEGORY_LABELS } from '@elsesaid/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { formatMoment } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import { StoryOverline } from '../story/StoryOverline';
import { Text } from '../ui/Text';
import { StoryCardFrame, type StoryCardProps } from './StoryCardParts';

const CHART_HEIGHT = 26;
const EMPTY_BAR_HEIGHT = 4;

function CoverageBars({ counts }: { counts: number[] }) {
  const maxCount = Math.max(1, ...counts);
  return (
    <View aria-hidden className="flex-row items-end gap-[3px]" style={{ height: CHART_HEIGHT }}>
      {counts.map((count, index) => (
        <View
          key={index}
          className="w-1 rounded-full bg-hero-chart"
          style={{
            height: EMPTY_BAR_HEIGHT + (count / maxCount) * (CHART_HEIGHT - EMPTY_BAR_HEIGHT),
            opacity: count === 0 ? 0.4 : 1,
          }}
        />
      ))}
    </View>
  );
}

export const TopStoryCard = memo(function TopStoryCard({ story, fetchedAt }: StoryCardProps) {
  const now = useNow();
  const [firstOutlet] = story.cardOutlets;
  return (
    <StoryCardFrame story={story} fetchedAt={fetchedAt} variant="hero">
      <StoryOverline label={`Top story · ${CATEGORY_LABELS[story.category]}`} updatedAt={story.updatedAt} isOnHero />
      <Text variant="subtitle" color="on-primary" className="mt-1">
        {story.headline}
      </Text>
      <View className="mb-1 flex-row items-end gap-3">
        <Text variant="caption" color="hero-body" className="flex-1">
          {firstOutlet && `${firstOutlet.name} was first, ${formatMoment(story.firstPublishedAt, now)}`}
        </Text>
        <CoverageBars counts={story.coverageCounts} />
      </View>
    </StoryCardFrame>
  );
});
