import { MIN_ANALYSIS_SOURCE_COUNT, type Story } from '@elsesaid/domain';
import type { ComparisonState } from '../../hooks/useComparison';
import { PaywallCard } from '../billing/PaywallCard';
import { SkeletonCards } from '../ui/Skeleton';
import { ErrorPanel } from '../ui/StatePanel';
import { AnalysisNotice } from './AnalysisNotice';

interface ComparisonFallbackProps {
  story: Story;
  state: Exclude<ComparisonState, { status: 'ready' }>;
}

/** What Story and Compare show in the absence of the paid content. */
export function ComparisonFallback({ story, state }: ComparisonFallbackProps) {
  switch (state.status) {
    case 'flagged':
      return <AnalysisNotice sourceCount={story.sourceCount} isFlagged />;
    case 'loading':
      return <SkeletonCards label="Loading the analysis" count={2} />;
    case 'error':
      return <ErrorPanel title="Couldn’t load the analysis" error={state.error} onRetry={state.retry} />;
    case 'locked':
      return (
        <>
          {story.sourceCount < MIN_ANALYSIS_SOURCE_COUNT && <AnalysisNotice sourceCount={story.sourceCount} />}
          <PaywallCard story={story} />
        </>
      );
  }
}
