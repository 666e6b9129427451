import { type Campaign, RESPONSE_OUTCOME_LABELS, responseInputSchema } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getLocalDate } from '../../format/formatTime';
import { usePublishResponse } from '../../hooks/useCampaignQueries';
import { SelectField, TextAreaField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

// No outcome is preselected, so that none is published by oversight.
const OUTCOME_OPTIONS = { '': 'Choose…', ...RESPONSE_OUTCOME_LABELS };
const formSchema = responseInputSchema.extend({ outcome: z.string().pipe(responseInputSchema.shape.outcome) });

export function ResponseDialog({ campaign, onClose }: { campaign: Campaign; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      campaignId: campaign.id,
      from: campaign.target,
      publishedAt: getLocalDate(),
      outcome: '',
      summary: '',
      documentUrl: '',
    },
  });
  const publishResponse = usePublishResponse();
  return (
    <FormDialog
      title="Add a response"
      submitLabel="Publish response"
      form={form}
      onSubmit={publishResponse.mutateAsync}
      onClose={onClose}
    >
      <TextField name="from" label="From" />
      <div className="flex gap-4">
        <TextField name="publishedAt" label="Date" type="date" />
        <SelectField name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
      </div>
      <TextAreaField name="summary" label="Summary" rows={4} hint="Publishing alerts the readers who took part." />
      <TextField name="documentUrl" label="Link to the source document" type="url" />
    </FormDialog>
  );
}
