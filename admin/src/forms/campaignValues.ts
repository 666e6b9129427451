import {
  type Campaign,
  CAMPAIGN_FIELD_LABELS,
  type CampaignFormValues,
  campaignInputSchema,
  campaignRevisionSchema,
} from '@elsesaid/domain';
import { getLocalDate } from '../format/formatTime';

const DEFAULT_DURATION_DAYS = 14;

/** `revision` is that of the campaign on which the edits are based. */
export type CampaignValues = CampaignFormValues & { revision: number };
export const campaignFormSchema = campaignInputSchema.and(campaignRevisionSchema);

type EditableField = keyof typeof CAMPAIGN_FIELD_LABELS;

export function createBlankValues(): CampaignValues {
  return {
    title: '',
    target: '',
    evidence: [{ text: '', url: '', sourceName: '' }],
    instructions: [''],
    method: 'email',
    recipient: '',
    formUrl: '',
    subjectTemplate: '',
    bodyTemplate: '',
    deadline: getLocalDate(DEFAULT_DURATION_DAYS),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    storyId: null,
    outletId: null,
    factId: null,
    revision: 1,
  };
}

export function convertToValues(campaign: Campaign): CampaignValues {
  const { id, closesAt, state, participantCount, responseCount, outcome, createdAt, ...fields } = campaign;
  return {
    ...fields,
    // A fixed key order lets `listChangedFields` compare the serialised values.
    evidence: fields.evidence.map(({ text, url, sourceName }) => ({ text, url, sourceName })),
    recipient: fields.recipient ?? '',
    formUrl: fields.formUrl ?? '',
  };
}

export function listChangedFields(base: CampaignValues, values: CampaignValues): EditableField[] {
  const fields = Object.keys(CAMPAIGN_FIELD_LABELS) as EditableField[];
  return fields.filter((field) => JSON.stringify(base[field]) !== JSON.stringify(values[field]));
}

/** Returns `latest` with the fields that `edited` changed from `base`. */
export function mergeEdits(base: CampaignValues, edited: CampaignValues, latest: CampaignValues): CampaignValues {
  return { ...latest, ...Object.fromEntries(listChangedFields(base, edited).map((field) => [field, edited[field]])) };
}
