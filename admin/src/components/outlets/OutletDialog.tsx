import { type Outlet, outletInputSchema } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { createListSchema } from '../../forms/createListSchema';
import { selectEditedFields } from '../../forms/selectEditedFields';
import { useSaveOutlet } from '../../hooks/useCatalogue';
import { CheckboxField, TextAreaField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

const formSchema = outletInputSchema.extend({ domains: createListSchema(outletInputSchema.shape.domains) });
const NEW_OUTLET: z.input<typeof formSchema> = {
  id: null,
  name: '',
  domains: '',
  isFullTextAllowed: false,
  isPaused: false,
};

export function OutletDialog({ outlet, onClose }: { outlet: Outlet | null; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: outlet ? { ...outlet, domains: outlet.domains.join('\n') } : NEW_OUTLET,
  });
  const { dirtyFields } = form.formState;
  const saveOutlet = useSaveOutlet();
  return (
    <FormDialog
      title={outlet ? 'Edit outlet' : 'Add outlet'}
      submitLabel="Save"
      form={form}
      onSubmit={(input) =>
        saveOutlet.mutateAsync(outlet ? { id: outlet.id, ...selectEditedFields(input, dirtyFields) } : input)
      }
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <TextAreaField
        name="domains"
        label="Domains"
        rows={3}
        hint="One per line, like example.com. Items that link elsewhere are skipped."
      />
      <CheckboxField
        name="isFullTextAllowed"
        label="Read full text"
        hint="Only if the outlet’s terms allow it. Without it, the outlet is never said to omit a fact."
      />
    </FormDialog>
  );
}
