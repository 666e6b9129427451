import { CATEGORIES, CATEGORY_LABELS } from '@elsesaid/domain';
import { ScrollView } from 'react-native';
import { Chip } from '../ui/Chip';

const FEED_SECTIONS = ['all', 'following', ...CATEGORIES] as const;
export type FeedSection = (typeof FEED_SECTIONS)[number];

const SECTION_LABELS: Record<FeedSection, string> = { all: 'All', following: 'Following', ...CATEGORY_LABELS };

export function FeedChips({ value, onChange }: { value: FeedSection; onChange: (section: FeedSection) => void }) {
  return (
    <ScrollView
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
          onPress={() => onChange(section)}
        />
      ))}
    </ScrollView>
  );
}
