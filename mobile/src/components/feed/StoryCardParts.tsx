import type { Story } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { seedStoryQuery } from '../../hooks/storyQueries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SaveButton } from '../library/SaveButton';
import { Badge } from '../ui/Badge';
import { CARD_CLASS_NAME } from '../ui/Card';
import { OutletStack } from '../ui/OutletMark';
import { Touchable } from '../ui/Touchable';

export interface StoryCardProps {
  story: Story;
  /** When `story` was read from the server. */
  fetchedAt: number;
}

/** What every story card has: the tap that opens the story, the outlets, the source count and the save button. */
export function StoryCardFrame(props: StoryCardProps & { variant: 'card' | 'hero'; children: ReactNode }) {
  const { story, fetchedAt, variant, children } = props;
  const navigation = useNavigation();
  const isHero = variant === 'hero';

  function openStory() {
    seedStoryQuery(story, fetchedAt);
    navigation.navigate('Story', { storyId: story.id });
  }

  return (
    <View>
      <Touchable
        onPress={openStory}
        className={clsx('gap-2', isHero ? 'rounded-3xl bg-hero p-5' : [CARD_CLASS_NAME, 'p-4'])}
      >
        {children}
        <View className="flex-row flex-wrap items-center gap-2 pr-9">
          <OutletStack outlets={story.cardOutlets} surface={variant} />
          <Badge label={formatCount(story.sourceCount, 'source')} tone={isHero ? 'on-hero' : 'accent'} />
        </View>
      </Touchable>
      {/* Beside the card's button, because a screen reader cannot reach a control inside another. */}
      <View className={clsx('absolute', isHero ? 'bottom-3 right-2' : 'bottom-[9px] right-1.5')}>
        <SaveButton story={story} variant={variant} />
      </View>
    </View>
  );
}

/** Takes no space when there is no image, it fails to load, or the headline needs the whole width. */
export function StoryThumbnail({ imageUrl }: Pick<Story, 'imageUrl'>) {
  // The list reuses this component for other stories, so the state names the URL that failed.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const isLargeText = useIsLargeText();
  if (imageUrl === null || imageUrl === failedUrl || isLargeText) return null;
  return (
    <Image
      // A reused view would keep the previous story's picture until this one has loaded.
      key={imageUrl}
      aria-hidden
      alt=""
      source={{ uri: imageUrl }}
      resizeMethod="resize"
      onError={() => setFailedUrl(imageUrl)}
      className="aspect-square w-[23%] self-start rounded-2xl bg-subtle"
    />
  );
}
