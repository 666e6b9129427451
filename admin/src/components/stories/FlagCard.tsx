import type { AnalysisFlag } from '@elsesaid/domain';
import { formatAge } from '../../format/formatTime';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { RetryButton } from './RetryButton';

interface FlagCardProps {
  storyId: string;
  flag: AnalysisFlag;
  isAnalysisDue: boolean;
}

export function FlagCard({ storyId, flag, isAnalysisDue }: FlagCardProps) {
  return (
    <Card
      title="Analysis rejected"
      description={`Flagged ${formatAge(flag.flaggedAt)}. Readers see “Analysis pending review”.`}
      actions={<RetryButton variant="primary" storyId={storyId} isAnalysisDue={isAnalysisDue} />}
    >
      <Notice tone="warning">
        <p className="whitespace-pre-wrap">{flag.reason}</p>
      </Notice>
      <div>
        <h3 className="mb-1.5 font-medium text-heading">Rejected output</h3>
        <pre
          role="region"
          aria-label="Rejected output"
          tabIndex={0}
          className="max-h-56 overflow-y-auto whitespace-pre-wrap rounded-lg bg-sidebar p-4 text-xs leading-relaxed text-sidebar-text"
        >
          {flag.rejectedOutput || '(empty)'}
        </pre>
      </div>
    </Card>
  );
}
