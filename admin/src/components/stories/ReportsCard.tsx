import { PROBLEM_KIND_LABELS } from '@elsesaid/domain';
import { Check, CheckCheck } from 'lucide-react';
import { formatCount } from '../../format/formatCount';
import { TOAST_ON_ERROR } from '../../hooks/useChange';
import { useResolveReports, useReviewQueue } from '../../hooks/useStories';
import { Age } from '../ui/Age';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function ReportsCard({ storyId }: { storyId: string }) {
  const reports = useReviewQueue().data?.items.find(({ story }) => story.id === storyId)?.reports ?? [];
  const { mutate, isPending } = useResolveReports(storyId);
  if (reports.length === 0) return null;

  const resolveAllButton = (
    <Button
      variant="primary"
      isSmall
      icon={CheckCheck}
      isBusy={isPending}
      onClick={() =>
        mutate(
          reports.map(({ id }) => id),
          TOAST_ON_ERROR,
        )
      }
    >
      {reports.length > 1 ? 'Resolve all' : 'Resolve'}
    </Button>
  );
  return (
    <Card
      isFlush
      title={formatCount(reports.length, 'report from a reader', 'reports from readers')}
      actions={resolveAllButton}
    >
      {reports.map(({ id, kind, note, createdAt }) => (
        <div key={id} className="flex items-start gap-4 px-6 py-4">
          <div className="min-w-0 flex-1">
            <p className="text-secondary">
              <span className="font-medium text-heading">{PROBLEM_KIND_LABELS[kind]}</span> · <Age time={createdAt} />
            </p>
            {note && <p className="mt-1 whitespace-pre-line">{note}</p>}
          </div>
          {reports.length > 1 && (
            <Button isSmall icon={Check} disabled={isPending} onClick={() => mutate([id], TOAST_ON_ERROR)}>
              Resolve
            </Button>
          )}
        </div>
      ))}
    </Card>
  );
}
