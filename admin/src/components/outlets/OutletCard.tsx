import type { Feed, Outlet } from '@elsesaid/domain';
import { Pencil, Plus } from 'lucide-react';
import { useSaveOutlet } from '../../hooks/useCatalogue';
import { TOAST_ON_ERROR } from '../../hooks/useChange';
import { Card } from '../ui/Card';
import { DialogButton } from '../ui/DialogButtons';
import { Switch } from '../ui/Switch';
import { FeedDialog } from './FeedDialog';
import { FeedRow } from './FeedRow';
import { OutletDialog } from './OutletDialog';

export function OutletCard({ outlet, feeds }: { outlet: Outlet; feeds: Feed[] }) {
  const { mutate, isPending } = useSaveOutlet();
  const actions = (
    <div className="flex shrink-0 items-center gap-4">
      <Switch
        label="Read full text"
        subject={outlet.name}
        isOn={outlet.isFullTextAllowed}
        isBusy={isPending}
        onChange={(isFullTextAllowed) => mutate({ id: outlet.id, isFullTextAllowed }, TOAST_ON_ERROR)}
      />
      <Switch
        label="Active"
        subject={outlet.name}
        isOn={!outlet.isPaused}
        isBusy={isPending}
        onChange={(isActive) => mutate({ id: outlet.id, isPaused: !isActive }, TOAST_ON_ERROR)}
      />
      <div className="flex gap-2">
        <DialogButton
          isSmall
          icon={Pencil}
          aria-label={`Edit ${outlet.name}`}
          renderDialog={(close) => <OutletDialog outlet={outlet} onClose={close} />}
        >
          Edit
        </DialogButton>
        <DialogButton
          isSmall
          icon={Plus}
          aria-label={`Add feed to ${outlet.name}`}
          renderDialog={(close) => <FeedDialog outlet={outlet} feed={null} onClose={close} />}
        >
          Add feed
        </DialogButton>
      </div>
    </div>
  );
  return (
    <Card isFlush title={outlet.name} description={outlet.domains.join(', ')} actions={actions}>
      {feeds.map((feed) => (
        <FeedRow key={feed.id} outlet={outlet} feed={feed} />
      ))}
      {feeds.length === 0 && (
        <p className="px-6 py-4 text-secondary">No feeds yet. Add one to start reading this outlet.</p>
      )}
    </Card>
  );
}
