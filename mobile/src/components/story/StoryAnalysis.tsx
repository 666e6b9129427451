import type { Analysis, CitedSentence, Comparison } from '@elsesaid/domain';
import { useMemo } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { AnalysisNote } from '../compare/AnalysisNote';
import { buildOutletRows, countFramings } from '../compare/outletRows';
import { CitationSheet } from '../evidence/CitationSheet';
import { createOutletDirectory } from '../evidence/outletDirectory';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CitedParagraph } from './CitedParagraph';
import { FindingTiles } from './FindingTiles';

export function StoryAnalysis({ comparison, analysis }: { comparison: Comparison; analysis: Analysis }) {
  const getOutlet = useMemo(() => createOutletDirectory(comparison), [comparison]);
  const citationSheet = useSheet<CitedSentence[]>();

  function renderSection(title: string, paragraphs: CitedSentence[][]) {
    if (paragraphs.length === 0) return null;
    return (
      <Card className="gap-3 p-5">
        <Text variant="overline" color="link" role="heading">
          {title}
        </Text>
        {paragraphs.map((sentences, index) => (
          <CitedParagraph key={index} sentences={sentences} getOutlet={getOutlet} onPress={citationSheet.open} />
        ))}
      </Card>
    );
  }

  return (
    <>
      {renderSection(
        'Summary',
        analysis.summary.map((sentence) => [sentence]),
      )}
      <FindingTiles analysis={analysis} framingCount={countFramings(buildOutletRows(comparison)).length} />
      {renderSection('Full story', analysis.fullStory)}
      <AnalysisNote analysis={analysis} />
      <CitationSheet
        sentences={citationSheet.value ?? []}
        getOutlet={getOutlet}
        isVisible={citationSheet.isVisible}
        onClose={citationSheet.close}
      />
    </>
  );
}
