import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { describeError } from '../../errors/describeError';
import { Button, type ButtonProps } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { Notice } from './Notice';

interface Confirmation {
  title: string;
  /** The text that the change concerns. */
  excerpt?: string;
  message: ReactNode;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  onConfirm: () => Promise<unknown>;
}

function ConfirmDialog({ onClose, ...confirmation }: Confirmation & { onClose: () => void }) {
  const { title, excerpt, message, confirmLabel, confirmVariant = 'danger', onConfirm } = confirmation;
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Dialog title={title} onDismiss={onClose}>
      <div className="space-y-4">
        {excerpt && <blockquote className="rounded-lg bg-subtle px-4 py-3 text-heading">{excerpt}</blockquote>}
        <p>{message}</p>
        {error && <Notice tone="danger">{describeError(error)}</Notice>}
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button variant={confirmVariant} isBusy={isPending} onClick={() => mutate()}>
            {confirmLabel}
          </Button>
        </DialogActions>
      </div>
    </Dialog>
  );
}

type DialogButtonProps = ButtonProps & { renderDialog: (close: () => void) => ReactNode };

export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

export function ConfirmButton({ confirmation, ...buttonProps }: ButtonProps & { confirmation: Confirmation }) {
  return (
    <DialogButton renderDialog={(close) => <ConfirmDialog {...confirmation} onClose={close} />} {...buttonProps} />
  );
}
