import { type ReactNode, type SyntheticEvent, useId, useLayoutEffect, useRef } from 'react';

interface DialogProps {
  title: string;
  /** Called for the Escape key; without it the dialog cannot be dismissed. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleDismissal(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onDismiss?.();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={handleDismissal}
      // Browsers ignore a second prevented `cancel` event, so the key itself is handled too.
      onKeyDown={(event) => event.key === 'Escape' && handleDismissal(event)}
      className="!m-auto w-[34rem] whitespace-normal rounded-xl bg-white p-6 text-left text-sm font-normal text-body shadow-2xl backdrop:bg-sidebar/50"
    >
      <h2 id={titleId} className="mb-4 text-lg font-semibold text-heading">
        {title}
      </h2>
      {children}
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className="flex justify-end gap-3 pt-2">{children}</div>;
}
