import { z } from 'zod';
import { CAMPAIGN_METHODS, RESPONSE_OUTCOMES } from './campaignDocuments';
import { bodySchema, subjectSchema } from './campaignMessage';
import { httpUrlSchema, idSchema } from './common';
import { emailSchema } from './signIn';

const MAX_CAMPAIGN_TITLE_LENGTH = 120;
export const MAX_EVIDENCE_TEXT_LENGTH = 600;
export const MAX_EVIDENCE_COUNT = 10;
export const MAX_INSTRUCTION_COUNT = 8;
const MAX_NAME_LENGTH = 80;
const MAX_INSTRUCTION_LENGTH = 300;
const MAX_RESPONSE_SUMMARY_LENGTH = 1000;

function createTextSchema(blankMessage: string, maxLength: number) {
  return z.string().trim().min(1, blankMessage).max(maxLength, `Use ${maxLength} characters or fewer`);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const linkSchema = z.string().trim().pipe(httpUrlSchema);
/** A form submits an empty field as an empty string. */
const optionalTextSchema = z
  .string()
  .trim()
  .nullable()
  .transform((text) => text || null);
const optionalIdSchema = optionalTextSchema.pipe(idSchema.nullable());

const evidenceInputSchema = z.object({
  text: createTextSchema('Say what this source shows', MAX_EVIDENCE_TEXT_LENGTH),
  url: linkSchema,
  sourceName: createTextSchema('Name the source', MAX_NAME_LENGTH),
});

const DESTINATION_BY_METHOD = {
  email: { field: 'recipient', schema: emailSchema },
  form: { field: 'formUrl', schema: httpUrlSchema },
} as const;

/** What an editor enters for a campaign. The destination that `method` does not use becomes null. */
export const campaignInputSchema = z
  .object({
    title: createTextSchema('Add a title', MAX_CAMPAIGN_TITLE_LENGTH),
    target: createTextSchema('Name the organisation', MAX_NAME_LENGTH),
    evidence: z
      .array(evidenceInputSchema)
      .min(1, 'Add at least one piece of evidence')
      .max(MAX_EVIDENCE_COUNT, `Use ${MAX_EVIDENCE_COUNT} pieces of evidence or fewer`),
    instructions: z
      .array(createTextSchema('Describe this step', MAX_INSTRUCTION_LENGTH))
      .min(1, 'Add at least one step')
      .max(MAX_INSTRUCTION_COUNT, `Use ${MAX_INSTRUCTION_COUNT} steps or fewer`),
    method: z.enum(CAMPAIGN_METHODS, 'Choose e-mail or an official form'),
    recipient: optionalTextSchema,
    formUrl: optionalTextSchema,
    subjectTemplate: subjectSchema,
    bodyTemplate: bodySchema,
    deadline: z.iso.date('Choose a date'),
    timeZone: z.string().trim().refine(isTimeZone, 'Choose a time zone, like Europe/London'),
    storyId: optionalIdSchema,
    outletId: optionalIdSchema,
    factId: optionalIdSchema,
  })
  .superRefine((input, context) => {
    const { field, schema } = DESTINATION_BY_METHOD[input.method];
    const [issue] = schema.safeParse(input[field] ?? '').error?.issues ?? [];
    if (issue) context.addIssue({ code: 'custom', path: [field], message: issue.message });
  })
  .transform((input) => ({
    ...input,
    recipient: input.method === 'email' ? emailSchema.parse(input.recipient) : null,
    formUrl: input.method === 'form' ? input.formUrl : null,
  }));
export type CampaignFormValues = z.input<typeof campaignInputSchema>;
export type CampaignInput = z.output<typeof campaignInputSchema>;

/** What an editor enters for a response. */
export const responseInputSchema = z.object({
  campaignId: idSchema,
  from: createTextSchema('Say who responded', MAX_NAME_LENGTH),
  publishedAt: z.iso.date('Choose a date'),
  summary: createTextSchema('Summarise the response', MAX_RESPONSE_SUMMARY_LENGTH),
  outcome: z.enum(RESPONSE_OUTCOMES, 'Choose an outcome'),
  documentUrl: linkSchema,
});
export type ResponseInput = z.output<typeof responseInputSchema>;
