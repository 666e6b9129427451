import {
  CATEGORY_LABELS,
  categorySchema,
  type Feed,
  type FeedInput,
  feedInputSchema,
  type Outlet,
} from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { FlaskConical } from 'lucide-react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { showFormError } from '../../errors/showFormError';
import { selectEditedFields } from '../../forms/selectEditedFields';
import { useFeedTrial, useSaveFeed } from '../../hooks/useCatalogue';
import { Button } from '../ui/Button';
import { SelectField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';
import { FeedTrialResult } from './FeedTrialResult';

const SECTION_OPTIONS = { '': 'General', ...CATEGORY_LABELS };

const formSchema = feedInputSchema.extend({ category: categorySchema.or(z.literal('').transform(() => null)) });

interface FeedDialogProps {
  outlet: Outlet;
  feed: Feed | null;
  onClose: () => void;
}

export function FeedDialog({ outlet, feed, onClose }: FeedDialogProps) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { id: null, outletId: outlet.id, url: '', isPaused: false, ...feed, category: feed?.category ?? '' },
  });
  const url = useWatch({ control: form.control, name: 'url' }).trim();
  const { dirtyFields } = form.formState;
  const saveFeed = useSaveFeed();
  const trial = useFeedTrial();
  const trialResult = trial.variables?.url === url ? trial.data : undefined;
  const needsTrial = url !== feed?.url && trialResult?.status !== 'ok';

  /** A new address is saved only after a trial fetch of it has worked. */
  async function submitFeed(input: FeedInput) {
    const changes = feed ? { id: feed.id, ...selectEditedFields(input, dirtyFields) } : input;
    if (!needsTrial) return saveFeed.mutateAsync(changes);
    await trial.mutateAsync(input);
    return false;
  }
  const retestFeed = form.handleSubmit((input) =>
    trial.mutate(input, { onError: (error) => showFormError(form, error) }),
  );

  return (
    <FormDialog
      title={feed ? `Edit a feed of ${outlet.name}` : `Add a feed to ${outlet.name}`}
      submitLabel={needsTrial ? 'Test feed' : 'Save'}
      form={form}
      onSubmit={submitFeed}
      onClose={onClose}
    >
      <TextField
        name="url"
        label="Feed address"
        type="url"
        hint="An RSS, Atom or JSON feed. We fetch it once before you save."
      />
      <SelectField name="category" label="Section" options={SECTION_OPTIONS} />
      {url === feed?.url && (
        <Button isSmall icon={FlaskConical} isBusy={trial.isPending} onClick={retestFeed}>
          Test feed
        </Button>
      )}
      {trialResult && <FeedTrialResult trial={trialResult} />}
    </FormDialog>
  );
}
