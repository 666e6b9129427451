import type { Comparison, FigureDifference, MissingFact } from '@elsesaid/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { refreshOpenStory } from '../../hooks/useStory';
import type { CompareSection } from '../../navigation/routes';
import { FactEvidenceSheet } from '../evidence/FactEvidenceSheet';
import { createOutletDirectory } from '../evidence/outletDirectory';
import { AnalysisNotice } from '../story/AnalysisNotice';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { RefreshControl } from '../ui/RefreshControl';
import { ScrollArea } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { AnalysisNote } from './AnalysisNote';
import { buildCompareItems, type CompareItem } from './compareItems';
import { FigureCard } from './FigureCard';
import { FigureSheet } from './FigureSheet';
import { FramingSummary } from './FramingSummary';
import { MissingFactCard } from './MissingFactCard';
import { OutletFrameRow } from './OutletFrameRow';
import { ReadOutletSheet } from './ReadOutletSheet';
import { useSectionScroll } from './useSectionScroll';

const SECTION_OPTIONS = [
  { value: 'outlets', label: 'Outlets' },
  { value: 'missingContext', label: 'Missing context' },
  { value: 'figures', label: 'Figures' },
] as const;

interface CompareListProps {
  comparison: Comparison;
  initialSection: CompareSection;
}

export function CompareList({ comparison, initialSection }: CompareListProps) {
  const { analysis } = comparison;
  const [readOutletId, setReadOutletId] = useState<string | null>(null);
  const [isOutletSheetVisible, setIsOutletSheetVisible] = useState(false);
  const factSheet = useSheet<MissingFact>();
  const figureSheet = useSheet<FigureDifference>();
  const getOutlet = useMemo(() => createOutletDirectory(comparison), [comparison]);
  const items = useMemo(() => buildCompareItems(comparison, readOutletId), [comparison, readOutletId]);
  const listRef = useRef<FlashListRef<CompareItem>>(null);
  const { section, scrollToSection, followScroll, lastItemMinHeight, measureLastItem } = useSectionScroll(
    listRef,
    items,
    initialSection,
  );

  function renderContent(item: CompareItem) {
    switch (item.type) {
      case 'framingSummary':
        return <FramingSummary rows={item.rows} />;
      case 'outlet':
        return <OutletFrameRow row={item.row} />;
      case 'missingContextHeading':
        return (
          <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-2">
            <Text variant="heading" role="heading">
              Missing context
            </Text>
            {Boolean(analysis?.missingFacts.length) && (
              <Chip
                label={`I read: ${readOutletId ? getOutlet(readOutletId).name : 'any outlet'}`}
                variant={readOutletId ? 'tint' : 'outline'}
                trailingIcon="chevron-down"
                className="max-w-full"
                onPress={() => setIsOutletSheetVisible(true)}
              />
            )}
          </View>
        );
      case 'fact':
        return (
          <MissingFactCard fact={item.fact} getOutlet={getOutlet} onOpenEvidence={() => factSheet.open(item.fact)} />
        );
      case 'figuresHeading':
        return (
          <Text variant="heading" role="heading" className="pt-2">
            Figures that differ
          </Text>
        );
      case 'figure':
        return <FigureCard figure={item.figure} getOutlet={getOutlet} onPress={() => figureSheet.open(item.figure)} />;
      case 'note':
        return <AnalysisNote analysis={item.analysis} />;
      case 'noFindings':
        return (
          <Card accessible className="gap-1 p-4">
            <Text variant="label">{item.title}</Text>
            <Text variant="caption">{item.message}</Text>
          </Card>
        );
    }
  }

  return (
    <>
      <View className="px-5 pb-3">
        {analysis ? (
          <Segments options={SECTION_OPTIONS} value={section} onChange={(target) => void scrollToSection(target)} />
        ) : (
          <AnalysisNotice sourceCount={comparison.headlines.length} />
        )}
      </View>
      <ScrollArea>
        {(paddingBottom) => (
          <FlashList
            ref={listRef}
            testID="compare-list"
            data={items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={({ item }) => (
              <View
                style={item === items.at(-1) ? { paddingBottom, minHeight: lastItemMinHeight } : { paddingBottom: 12 }}
              >
                {renderContent(item)}
              </View>
            )}
            contentContainerStyle={{ paddingHorizontal: 20 }}
            keyboardShouldPersistTaps="handled"
            onLoad={() => initialSection !== 'outlets' && void scrollToSection(initialSection, false)}
            onScroll={followScroll}
            refreshControl={<RefreshControl onRefresh={refreshOpenStory} />}
            onContentSizeChange={measureLastItem}
          />
        )}
      </ScrollArea>
      {analysis && (
        <ReadOutletSheet
          analysis={analysis}
          outletId={readOutletId}
          onChange={setReadOutletId}
          isVisible={isOutletSheetVisible}
          onClose={() => setIsOutletSheetVisible(false)}
        />
      )}
      {factSheet.value && (
        <FactEvidenceSheet
          storyId={comparison.storyId}
          fact={factSheet.value}
          getOutlet={getOutlet}
          isVisible={factSheet.isVisible}
          onClose={factSheet.close}
        />
      )}
      {figureSheet.value && (
        <FigureSheet
          figure={figureSheet.value}
          getOutlet={getOutlet}
          isVisible={figureSheet.isVisible}
          onClose={figureSheet.close}
        />
      )}
    </>
  );
}
