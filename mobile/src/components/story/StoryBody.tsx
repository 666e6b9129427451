import type { Story } from '@elsesaid/domain';
import type { ComparisonState } from '../../hooks/useComparison';
import { OutletFrameRow } from '../compare/OutletFrameRow';
import { buildOutletRows } from '../compare/outletRows';
import { AnalysisNotice } from './AnalysisNotice';
import { ComparisonFallback } from './ComparisonFallback';
import { StoryAnalysis } from './StoryAnalysis';

const MAX_HEADLINE_COUNT = 5;

export function StoryBody({ story, state }: { story: Story; state: ComparisonState }) {
  if (state.status !== 'ready') return <ComparisonFallback story={story} state={state} />;
  const { comparison } = state;
  if (comparison.analysis) return <StoryAnalysis comparison={comparison} analysis={comparison.analysis} />;
  return (
    <>
      <AnalysisNotice sourceCount={comparison.headlines.length} />
      {buildOutletRows(comparison)
        .slice(0, MAX_HEADLINE_COUNT)
        .map((row) => (
          <OutletFrameRow key={row.outlet.id} row={row} />
        ))}
    </>
  );
}
