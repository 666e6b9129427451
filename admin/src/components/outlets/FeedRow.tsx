import { CATEGORY_LABELS, type Feed, type FeedStatus, getFeedStatus, type Outlet } from '@elsesaid/domain';
import { Pause, Pencil, Play } from 'lucide-react';
import { useSaveFeed } from '../../hooks/useCatalogue';
import { TOAST_ON_ERROR } from '../../hooks/useChange';
import { IconButton } from '../ui/Button';
import { DialogButton } from '../ui/DialogButtons';
import { Pill, type PillProps } from '../ui/Pill';
import { describeFeedHealth } from './describeFeedHealth';
import { FeedDialog } from './FeedDialog';

const STATUS_PILLS: Record<FeedStatus, PillProps> = {
  healthy: { tone: 'success', children: 'Healthy' },
  new: { tone: 'info', children: 'New' },
  stale: { tone: 'warning', children: 'Stale' },
  failing: { tone: 'danger', children: 'Failing' },
  paused: { tone: 'neutral', children: 'Paused' },
};

export function FeedRow({ outlet, feed }: { outlet: Outlet; feed: Feed }) {
  const saveFeed = useSaveFeed();
  const status = outlet.isPaused ? 'paused' : getFeedStatus(feed);
  return (
    <div className="flex items-center gap-4 px-6 py-2.5">
      <span className="w-16 shrink-0">
        <Pill {...STATUS_PILLS[status]} />
      </span>
      <div className="min-w-0 flex-1">
        <p title={feed.url} className="truncate text-heading">
          {feed.url}
        </p>
        <p
          title={feed.health.lastError?.message}
          className={status === 'failing' ? 'text-[13px] text-danger' : 'text-[13px] text-secondary'}
        >
          {describeFeedHealth(feed)}
        </p>
      </div>
      <span className="shrink-0 text-secondary">{feed.category ? CATEGORY_LABELS[feed.category] : 'General'}</span>
      <div className="flex">
        <IconButton
          label={feed.isPaused ? 'Resume feed' : 'Pause feed'}
          icon={feed.isPaused ? Play : Pause}
          isBusy={saveFeed.isPending}
          onClick={() => saveFeed.mutate({ id: feed.id, isPaused: !feed.isPaused }, TOAST_ON_ERROR)}
        />
        <DialogButton
          variant="quiet"
          isSmall
          icon={Pencil}
          aria-label="Edit feed"
          title="Edit feed"
          renderDialog={(close) => <FeedDialog outlet={outlet} feed={feed} onClose={close} />}
        />
      </div>
    </div>
  );
}
