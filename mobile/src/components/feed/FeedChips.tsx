import { CATEGORIES, CATEGORY_LABELS } from '@elsesaid/domain';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../ui/Chip';

const FEED_SECTIONS = ['all', 'following', ...CATEGORIES] as const;
export type FeedSection = (typeof FEED_SECTIONS)[number];

const SECTION_LABELS: Record<FeedSection, string> = { all: 'All', following: 'Following', ...CATEGORY_LABELS };

export function FeedChips({ value, onChange }: { value: FeedSection; onChange: (section: FeedSection) => void }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipCenters = useRef(new Map<FeedSection, number>());
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  function selectSection(section: FeedSection) {
    const centeredOffset = (chipCenters.current.get(section) ?? 0) - windowWidth / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: !isMotionReduced });
    onChange(section);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label="Sections"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5 pb-3"
    >
      {FEED_SECTIONS.map((section) => (
        <Chip
          key={section}
          role="tab"
          label={SECTION_LABELS[section]}
          variant={section === value ? 'solid' : 'outline'}
          aria-selected={section === value}
          onLayout={({ nativeEvent: { layout } }) => chipCenters.current.set(section, layout.x + layout.width / 2)}
          onPress={() => selectSection(section)}
        />
      ))}
    </ScrollView>
  );
}
