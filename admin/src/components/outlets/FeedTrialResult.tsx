import { FEED_ERROR_LABELS, type FeedTrial } from '@elsesaid/domain';
import { formatCount } from '../../format/formatCount';
import { Age } from '../ui/Age';
import { ExternalLink } from '../ui/Links';
import { Notice } from '../ui/Notice';

export function FeedTrialResult({ trial }: { trial: FeedTrial }) {
  if (trial.status === 'failed') {
    return (
      <Notice tone="danger">
        <p className="font-medium">{FEED_ERROR_LABELS[trial.code]}</p>
        <p className="mt-0.5 text-[13px]">{trial.message}</p>
      </Notice>
    );
  }
  return (
    <>
      <Notice tone={trial.isStale ? 'warning' : 'success'}>
        The feed works and lists {formatCount(trial.itemCount, 'article')}
        {trial.isStale ? ', but none is recent.' : '.'}
      </Notice>
      <ul className="space-y-2 text-[13px]">
        {trial.firstItems.map(({ title, url, publishedAt }) => (
          <li key={url} className="flex justify-between gap-4 text-secondary">
            <ExternalLink url={url}>{title}</ExternalLink>
            {publishedAt !== null && <Age time={publishedAt} />}
          </li>
        ))}
      </ul>
    </>
  );
}
