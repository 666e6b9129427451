import type { CampaignConflict } from '../../hooks/useCampaignForm';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

export function ConflictDialog({ conflict }: { conflict: CampaignConflict }) {
  const { theirLabels, sharedLabels, keepEdits, discardEdits } = conflict;
  return (
    <Dialog title="Another editor changed this campaign">
      <div className="space-y-4">
        <p>
          {theirLabels.length > 0 ? `They changed: ${theirLabels.join(', ')}.` : 'They published or closed it.'} You can
          keep your edits on top of their version, check the result and save again.
        </p>
        {sharedLabels.length > 0 && (
          <Notice tone="warning">
            You both changed: {sharedLabels.join(', ')}. Keeping yours replaces theirs there.
          </Notice>
        )}
        <DialogActions>
          <Button variant="primary" className="order-last" onClick={keepEdits}>
            Keep my edits
          </Button>
          <Button onClick={discardEdits}>Discard my edits</Button>
        </DialogActions>
      </div>
    </Dialog>
  );
}
