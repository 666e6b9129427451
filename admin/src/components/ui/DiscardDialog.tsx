import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

export function DiscardDialog({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <Dialog title="Discard your changes?" onDismiss={onKeep}>
      <p className="mb-4">What you typed hasn’t been saved.</p>
      <DialogActions>
        <Button onClick={onKeep}>Keep editing</Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  );
}
