import type { ReviewQueue } from '@elsesaid/domain';
import clsx from 'clsx';
import { Link } from 'react-router';
import { formatCount } from '../../format/formatCount';
import { Pill } from '../ui/Pill';
import { StoryStatusPill } from './StoryStatusPill';

export function ReviewList({ queue, selectedId }: { queue: ReviewQueue; selectedId: string }) {
  return (
    <nav
      aria-label="Stories to review"
      className="sticky top-32 max-h-[calc(100vh-10rem)] w-60 shrink-0 divide-y overflow-y-auto rounded-xl border bg-white shadow-sm xl:w-72"
    >
      {queue.items.map(({ story, reports, isAnalysisDue }) => (
        <Link
          key={story.id}
          to={`/review/${story.id}`}
          aria-current={story.id === selectedId}
          className={clsx(
            'block space-y-2 p-4 focus-visible:-outline-offset-2',
            story.id === selectedId ? 'bg-primary-tint shadow-[inset_3px_0] shadow-primary' : 'hover:bg-page',
          )}
        >
          <span className="line-clamp-3 font-medium text-heading">{story.headline}</span>
          <span className="flex flex-wrap items-center gap-1.5 text-xs text-secondary">
            <span className="mr-auto">{formatCount(story.sourceCount, 'source')}</span>
            {isAnalysisDue && <Pill>Analysing…</Pill>}
            {!isAnalysisDue && ['flagged', 'hidden'].includes(story.status) && <StoryStatusPill story={story} />}
            {reports.length > 0 && <Pill tone="danger">{formatCount(reports.length, 'report')}</Pill>}
          </span>
        </Link>
      ))}
      {queue.isTruncated && <p className="p-4 text-[13px] text-secondary">More will appear as you clear these.</p>}
    </nav>
  );
}
