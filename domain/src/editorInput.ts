import { z } from 'zod';
import { framingSchema } from './analysis';
import { campaignInputSchema } from './campaignInput';
import { categorySchema, idSchema, splitSearchWords } from './common';

export const MAX_OPEN_REPORT_COUNT = 200;
const MAX_HEADLINE_LENGTH = 200;
const MAX_TOPIC_NAME_LENGTH = 60;
const MAX_ALIAS_COUNT = 100;

const createLineSchema = (blankMessage: string, maxLength: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .refine((text) => splitSearchWords(text).length > 0, blankMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);

/** A field that is absent keeps its value. */
export const storyCorrectionSchema = z
  .object({ headline: createLineSchema('Enter a headline', MAX_HEADLINE_LENGTH), category: categorySchema })
  .partial();
export type StoryCorrection = z.infer<typeof storyCorrectionSchema>;

export const framingCorrectionSchema = z.object({
  framing: framingSchema,
  /** The words of the headline that earn the label; ignored for neutral. */
  phrase: z.string().trim().max(MAX_HEADLINE_LENGTH, `Use ${MAX_HEADLINE_LENGTH} characters or fewer`),
});
export type FramingCorrection = z.infer<typeof framingCorrectionSchema>;

export const reportResolutionSchema = z.object({ reportIds: z.array(idSchema).min(1).max(MAX_OPEN_REPORT_COUNT) });

/** The revision of the campaign that the editor last saw. */
export const campaignRevisionSchema = z.object({ revision: z.number().int().positive() });
export const campaignUpdateSchema = campaignRevisionSchema.extend({ input: campaignInputSchema });

/** What an editor sets; `id` is null for a new topic. */
export const topicInputSchema = z.object({
  id: idSchema.nullable(),
  name: createLineSchema('Enter a name', MAX_TOPIC_NAME_LENGTH),
  category: categorySchema,
  aliases: z
    .array(createLineSchema('Each alias needs a letter or a digit', MAX_TOPIC_NAME_LENGTH))
    .overwrite((aliases) => [...new Set(aliases)])
    .min(1, 'Enter at least one alias')
    .max(MAX_ALIAS_COUNT, `Use ${MAX_ALIAS_COUNT} aliases or fewer`),
});
export type TopicInput = z.infer<typeof topicInputSchema>;

export const CAMPAIGN_FIELD_LABELS = {
  title: 'Title',
  target: 'Organisation',
  deadline: 'Deadline',
  timeZone: 'Time zone',
  evidence: 'Evidence',
  instructions: 'Instructions',
  method: 'Method',
  recipient: 'Recipient',
  formUrl: 'Form link',
  subjectTemplate: 'Subject',
  bodyTemplate: 'Message',
};
