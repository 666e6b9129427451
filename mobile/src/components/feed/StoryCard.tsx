import { CATEGORY_LABELS } from '@elsesaid/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { ReadMarker } from '../library/ReadMarker';
import { StoryOverline } from '../story/StoryOverline';
import { Text } from '../ui/Text';
import { StoryCardFrame, type StoryCardProps, StoryThumbnail } from './StoryCardParts';

export const StoryCard = memo(function StoryCard({ story, fetchedAt }: StoryCardProps) {
  return (
    <StoryCardFrame story={story} fetchedAt={fetchedAt} variant="card">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-2">
          <StoryOverline label={CATEGORY_LABELS[story.category]} updatedAt={story.updatedAt}>
            <ReadMarker story={story} />
          </StoryOverline>
          <Text variant="heading">{story.headline}</Text>
        </View>
        <StoryThumbnail imageUrl={story.imageUrl} />
      </View>
    </StoryCardFrame>
  );
});
