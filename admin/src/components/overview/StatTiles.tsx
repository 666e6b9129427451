import type { Overview } from '@elsesaid/domain';
import clsx from 'clsx';
import { Flag, Hourglass, MessageSquareWarning, Rss } from 'lucide-react';
import { Link } from 'react-router';
import { formatCount, formatNumber } from '../../format/formatCount';

const TILE_CLASSES = 'block rounded-xl border bg-white p-5 shadow-sm';

function listTiles({
  flaggedStoryCount,
  openReportCount,
  failingFeedCount,
  pendingArticleCount,
  dueAnalysisCount,
}: Overview) {
  return [
    { label: 'Flagged stories', count: flaggedStoryCount, note: 'Waiting for review', Icon: Flag, to: '/review' },
    {
      label: 'Readers’ reports',
      count: openReportCount,
      note: 'Not yet resolved',
      Icon: MessageSquareWarning,
      to: '/review',
    },
    {
      label: 'Failing feeds',
      count: failingFeedCount,
      note: 'At their last poll',
      Icon: Rss,
      to: '/outlets?view=attention',
    },
    {
      label: 'Processing queue',
      count: pendingArticleCount + dueAnalysisCount,
      note: `${formatCount(pendingArticleCount, 'article')}, ${formatCount(dueAnalysisCount, 'analysis', 'analyses')}`,
      Icon: Hourglass,
      to: null,
    },
  ];
}

export function StatTiles({ overview }: { overview: Overview }) {
  return (
    <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
      {listTiles(overview).map(({ label, count, note, Icon, to }) => {
        const iconClasses = to && count > 0 ? 'bg-warning-tint text-warning' : 'bg-subtle text-secondary';
        const content = (
          <>
            <span className="block font-medium">{label}</span>
            <span className="mt-2 flex items-center justify-between">
              <span className="whitespace-nowrap text-2xl font-bold tabular-nums text-heading xl:text-3xl">
                {formatNumber(count)}
              </span>
              <Icon aria-hidden className={clsx('size-9 shrink-0 rounded-lg p-2', iconClasses)} />
            </span>
            <span className="mt-1 block text-[13px] text-secondary">{note}</span>
          </>
        );
        return to ? (
          <Link key={label} to={to} className={clsx(TILE_CLASSES, 'hover:border-primary')}>
            {content}
          </Link>
        ) : (
          <div key={label} className={TILE_CLASSES}>
            {content}
          </div>
        );
      })}
    </div>
  );
}
