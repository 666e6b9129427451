import { CAMPAIGN_FIELD_LABELS as LABELS } from '@elsesaid/domain';
import { useWatch } from 'react-hook-form';
import type { CampaignValues } from '../../forms/campaignValues';
import { Card } from '../ui/Card';
import { SelectField, TextAreaField, TextField } from '../ui/Fields';
import { TextLink } from '../ui/Links';
import { EvidenceFields } from './EvidenceFields';
import { InstructionFields } from './InstructionFields';

const METHOD_OPTIONS = { email: 'E-mail', form: 'Official form' };
const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

export function CampaignFields() {
  const [method, timeZone, storyId] = useWatch<CampaignValues, ['method', 'timeZone', 'storyId']>({
    name: ['method', 'timeZone', 'storyId'],
  });
  // Another browser may have stored a zone under a name that this one does not list.
  const timeZoneOptions = Object.fromEntries(
    [...TIME_ZONES, timeZone].map((zone) => [zone, zone.replaceAll('_', ' ')]),
  );
  return (
    <>
      <Card title="Details" actions={storyId && <TextLink to={`/stories/${storyId}`}>Open its story</TextLink>}>
        <TextField name="title" label={LABELS.title} />
        <TextField name="target" label={LABELS.target} hint="Who receives the messages." />
        <div className="flex gap-4">
          <TextField name="deadline" label={LABELS.deadline} type="date" hint="Open until the end of this day." />
          <SelectField name="timeZone" label={LABELS.timeZone} options={timeZoneOptions} />
        </div>
      </Card>
      <EvidenceFields />
      <Card title="Prepared message" description="Readers edit it and send it themselves.">
        <div className="flex gap-4">
          <SelectField name="method" label={LABELS.method} options={METHOD_OPTIONS} />
          {method === 'email' ? (
            <TextField key="recipient" name="recipient" label={LABELS.recipient} type="email" />
          ) : (
            <TextField key="formUrl" name="formUrl" label={LABELS.formUrl} type="url" />
          )}
        </div>
        <TextField name="subjectTemplate" label={LABELS.subjectTemplate} />
        <TextAreaField
          name="bodyTemplate"
          label={LABELS.bodyTemplate}
          rows={12}
          hint="Readers must replace words in square brackets, like [Your name]."
        />
      </Card>
      <InstructionFields />
    </>
  );
}
