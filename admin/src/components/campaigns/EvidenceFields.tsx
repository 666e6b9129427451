import { MAX_EVIDENCE_COUNT } from '@elsesaid/domain';
import { Plus, Trash2 } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';
import type { CampaignValues } from '../../forms/campaignValues';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextAreaField, TextField } from '../ui/Fields';

export function EvidenceFields() {
  const { fields, append, remove } = useFieldArray<CampaignValues, 'evidence'>({ name: 'evidence' });
  const addButton = (
    <Button
      isSmall
      icon={Plus}
      disabled={fields.length >= MAX_EVIDENCE_COUNT}
      onClick={() => append({ text: '', url: '', sourceName: '' })}
    >
      Add evidence
    </Button>
  );
  return (
    <Card isFlush title="Evidence" actions={addButton}>
      {fields.map(({ id }, index) => (
        <div key={id} role="group" aria-label={`Evidence ${index + 1}`} className="relative space-y-4 p-6">
          <TextAreaField name={`evidence.${index}.text`} label="What it shows" rows={3} />
          <div className="flex gap-4">
            <TextField name={`evidence.${index}.sourceName`} label="Source" />
            <TextField name={`evidence.${index}.url`} label="Link" type="url" />
          </div>
          {fields.length > 1 && (
            <IconButton
              label={`Remove evidence ${index + 1}`}
              icon={Trash2}
              onClick={() => remove(index)}
              className="absolute right-6 top-0"
            />
          )}
        </div>
      ))}
    </Card>
  );
}
