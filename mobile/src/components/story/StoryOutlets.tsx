import type { OutletLabel, Story } from '@elsesaid/domain';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { formatDayAndTime } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import { useStoryOutlets } from '../../hooks/useStory';
import { openLink } from '../../platform/openLink';
import { showToast } from '../../store/toastStore';
import { OutletLinkRow } from '../evidence/OutletLinkRow';
import { SheetHeading } from '../evidence/SheetHeading';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { OutletMark } from '../ui/OutletMark';
import { ListSheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_CHIP_COUNT = 6;

export function StoryOutlets({ story }: { story: Story }) {
  const now = useNow();
  const { data: outlets = [], refetch } = useStoryOutlets(story.id);
  const [isListVisible, setIsListVisible] = useState(false);
  // The card's outlets have no links, and stand in until the full list arrives.
  const chipOutlets: OutletLabel[] = outlets.length > 0 ? outlets.slice(0, MAX_CHIP_COUNT) : story.cardOutlets;

  async function openArticle(outletId: string) {
    const loadedOutlets = outlets.length > 0 ? outlets : (await refetch({ cancelRefetch: false })).data;
    const articleUrl = loadedOutlets?.find((outlet) => outlet.id === outletId)?.articleUrl;
    if (articleUrl) openLink(articleUrl);
    else showToast({ message: 'Couldn’t load that link. Check your connection.' });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-2 px-5"
      >
        {outlets.length > MAX_CHIP_COUNT && (
          <Chip
            label={`All ${outlets.length}`}
            aria-label={`All ${outlets.length} outlets`}
            icon="list"
            variant="tint"
            onPress={() => setIsListVisible(true)}
          />
        )}
        {chipOutlets.map((outlet) => (
          <Touchable
            key={outlet.id}
            role="link"
            aria-label={`Read at ${outlet.name}`}
            onPress={() => void openArticle(outlet.id)}
            className="min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-card py-1 pl-2.5 pr-3.5"
          >
            <OutletMark outlet={outlet} size={26} />
            <Text variant="caption" weight="bold" color="body">
              {outlet.name}
            </Text>
            <Icon name="open-outline" size={14} color="secondary" />
          </Touchable>
        ))}
      </ScrollView>
      <ListSheet
        label="Sources"
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        heading={<SheetHeading overline="Sources" title={`${formatCount(outlets.length, 'outlet')}, earliest first`} />}
        items={outlets}
        renderItem={(outlet) => <OutletLinkRow outlet={outlet} note={formatDayAndTime(outlet.publishedAt, now)} />}
      />
    </>
  );
}
