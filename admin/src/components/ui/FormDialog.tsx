import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';
import { showFormError } from '../../errors/showFormError';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { FormError } from './FormError';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The dialog closes when this resolves, unless it resolves to false. */
  onSubmit: (output: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>(props: FormDialogProps<Values, Output>) {
  const { title, submitLabel, form, onSubmit, onClose, children } = props;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isDiscarding, setIsDiscarding] = useState(false);
  useUnsavedChanges(isDirty);
  const requestClose = () => (isDirty ? setIsDiscarding(true) : onClose());

  const submitForm = form.handleSubmit(async (output) => {
    try {
      if ((await onSubmit(output)) !== false) onClose();
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Dialog title={title} onDismiss={requestClose}>
      <FormProvider {...form}>
        <form noValidate onSubmit={submitForm} className="space-y-4">
          {children}
          <FormError />
          <DialogActions>
            <Button onClick={requestClose}>Cancel</Button>
            <Button type="submit" variant="primary" isBusy={isSubmitting}>
              {submitLabel}
            </Button>
          </DialogActions>
        </form>
      </FormProvider>
      {isDiscarding && <DiscardDialog onKeep={() => setIsDiscarding(false)} onDiscard={onClose} />}
    </Dialog>
  );
}
