import type { SavedStory } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatCount } from '../../format/formatCount';
import { useReadStatus } from '../../hooks/useReadStatus';
import { removeSavedStory } from '../../store/library/savedStories';
import { ReadMarker } from '../library/ReadMarker';
import { Badge } from '../ui/Badge';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const REMOVAL_SWIPE_DISTANCE = 96;

// It fills the row, so that a completed swipe carries the card off the screen.
function renderRemovalPanel() {
  return (
    <View aria-hidden className="flex-1 px-5">
      <View className="flex-1 items-end justify-center rounded-3xl bg-danger-fill pr-5">
        <View className="items-center gap-1">
          <Icon name="trash-outline" size={22} color="on-primary" />
          <Text variant="badge" color="on-primary">
            Remove
          </Text>
        </View>
      </View>
    </View>
  );
}

interface SavedStoryCardProps {
  savedStory: SavedStory;
  /** Such as "10 Jan". */
  savedDate: string;
}

export const SavedStoryCard = memo(function SavedStoryCard({ savedStory, savedDate }: SavedStoryCardProps) {
  const { storyId, headline, sourceCount } = savedStory;
  const navigation = useNavigation();
  const readStatus = useReadStatus({ id: storyId, sourceCount });
  const sourcesLabel = formatCount(sourceCount, 'source');
  const remove = () => removeSavedStory(storyId);

  return (
    <Swipeable
      renderRightActions={renderRemovalPanel}
      rightThreshold={REMOVAL_SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpen={remove}
    >
      {/* The background hides the removal panel behind the card, which is translucent while pressed. */}
      <View className="mx-5 rounded-3xl bg-page">
        <Touchable
          aria-label={[headline, sourcesLabel, `Saved ${savedDate}`, readStatus?.label].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('Story', { storyId })}
          className={clsx(CARD_CLASS_NAME, 'gap-2.5 p-4')}
        >
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-8">
            <Badge label={sourcesLabel} />
            <Text variant="caption">Saved {savedDate}</Text>
            <ReadMarker story={{ id: storyId, sourceCount }} />
          </View>
          <Text variant="heading">{headline}</Text>
        </Touchable>
        <View className="absolute right-1.5 top-2">
          <IconButton
            icon="bookmark"
            label={`Remove from Saved: ${headline}`}
            variant="plain"
            color="link"
            onPress={remove}
          />
        </View>
      </View>
    </Swipeable>
  );
});
