import { MAX_INSTRUCTION_COUNT } from '@elsesaid/domain';
import { Plus, Trash2 } from 'lucide-react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { CampaignValues } from '../../forms/campaignValues';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/Fields';

// useFieldArray supports only arrays of objects, and the steps are strings.
export function InstructionFields() {
  const { control, getValues, reset } = useFormContext<CampaignValues>();
  const steps = useWatch({ control, name: 'instructions' });
  const setSteps = (instructions: string[]) => reset({ ...getValues(), instructions }, { keepDefaultValues: true });
  const addButton = (
    <Button
      isSmall
      icon={Plus}
      disabled={steps.length >= MAX_INSTRUCTION_COUNT}
      onClick={() => setSteps([...steps, ''])}
    >
      Add step
    </Button>
  );
  return (
    <Card title="Instructions" actions={addButton}>
      {steps.map((_, index) => (
        <div key={`${steps.length}-${index}`} className="flex gap-2">
          <TextField name={`instructions.${index}`} label={`Step ${index + 1}`} />
          {steps.length > 1 && (
            <IconButton
              label={`Remove step ${index + 1}`}
              icon={Trash2}
              onClick={() => setSteps(steps.toSpliced(index, 1))}
              className="mt-[1.875rem]"
            />
          )}
        </div>
      ))}
    </Card>
  );
}
