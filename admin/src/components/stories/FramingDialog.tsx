import { FRAMING_LABELS, framingCorrectionSchema, type OutletFrame } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useCorrectFraming } from '../../hooks/useStories';
import { SelectField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

interface FramingDialogProps {
  storyId: string;
  frame: OutletFrame;
  onClose: () => void;
}

export function FramingDialog({ storyId, frame, onClose }: FramingDialogProps) {
  const [highlight] = frame.framingHighlights;
  const phrase = highlight ? frame.headline.slice(highlight.start, highlight.end) : '';
  const form = useForm({
    resolver: zodResolver(framingCorrectionSchema),
    defaultValues: { framing: frame.framing, phrase },
  });
  const framing = useWatch({ control: form.control, name: 'framing' });
  const correctFraming = useCorrectFraming(storyId, frame.outletId);
  return (
    <FormDialog
      title={`Framing of ${frame.outlet}`}
      submitLabel="Save"
      form={form}
      onSubmit={correctFraming.mutateAsync}
      onClose={onClose}
    >
      <blockquote className="rounded-lg bg-subtle px-4 py-3 text-heading">{frame.headline}</blockquote>
      <SelectField name="framing" label="Label" options={FRAMING_LABELS} />
      {framing !== 'neutral' && (
        <TextField
          name="phrase"
          label="Words that earn the label"
          hint="Copy them from the headline. Readers see them highlighted."
        />
      )}
    </FormDialog>
  );
}
