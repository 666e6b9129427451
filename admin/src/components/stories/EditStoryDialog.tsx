import { CATEGORY_LABELS, type Story, type StoryCorrection, storyCorrectionSchema } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { selectEditedFields } from '../../forms/selectEditedFields';
import { useCorrectStory } from '../../hooks/useStories';
import { SelectField, TextAreaField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

export function EditStoryDialog({ story, onClose }: { story: Story; onClose: () => void }) {
  const defaultValues: StoryCorrection = { headline: story.headline, category: story.category };
  const form = useForm({ resolver: zodResolver(storyCorrectionSchema), defaultValues });
  const { dirtyFields, isDirty } = form.formState;
  const correctStory = useCorrectStory(story.id);

  async function saveCorrection(correction: StoryCorrection) {
    if (isDirty) await correctStory.mutateAsync(selectEditedFields(correction, dirtyFields));
  }

  return (
    <FormDialog title="Edit story" submitLabel="Save" form={form} onSubmit={saveCorrection} onClose={onClose}>
      <TextAreaField
        name="headline"
        label="Headline"
        rows={3}
        hint="New articles won’t replace it. Readers see “Corrected” with the time."
      />
      <SelectField name="category" label="Category" options={CATEGORY_LABELS} />
    </FormDialog>
  );
}
