import { CATEGORY_LABELS, type Topic, topicInputSchema } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { createListSchema } from '../../forms/createListSchema';
import { selectEditedFields } from '../../forms/selectEditedFields';
import { useSaveTopic } from '../../hooks/useCatalogue';
import { SelectField, TextAreaField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

const formSchema = topicInputSchema.extend({ aliases: createListSchema(topicInputSchema.shape.aliases) });
const NEW_TOPIC: z.input<typeof formSchema> = { id: null, name: '', category: 'world', aliases: '' };

export function TopicDialog({ topic, onClose }: { topic: Topic | null; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: topic ? { ...topic, aliases: topic.aliases.join(', ') } : NEW_TOPIC,
  });
  const { dirtyFields } = form.formState;
  const saveTopic = useSaveTopic();
  return (
    <FormDialog
      title={topic ? 'Edit topic' : 'Add topic'}
      submitLabel="Save"
      form={form}
      onSubmit={(input) =>
        saveTopic.mutateAsync(topic ? { id: topic.id, ...selectEditedFields(input, dirtyFields) } : input)
      }
      onClose={onClose}
    >
      <div className="flex gap-4">
        <TextField name="name" label="Name" />
        <SelectField name="category" label="Category" options={CATEGORY_LABELS} />
      </div>
      <TextAreaField
        name="aliases"
        label="Aliases"
        rows={5}
        hint="Separate them with commas. They match whole words, and one in capitals matches only capitals. A story picks up the change with its next article."
      />
    </FormDialog>
  );
}
