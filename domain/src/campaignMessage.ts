import { z } from 'zod';
import { activitySchema, type Campaign } from './campaignDocuments';
import { idSchema } from './common';

const MAX_SUBJECT_LENGTH = 200;
const MIN_BODY_LENGTH = 20;
export const MAX_BODY_LENGTH = 5000;

// Words in square brackets, such as [Your name]; [sic] belongs to a quotation.
const PLACEHOLDER_PATTERN = /\[(?!sic\])\p{L}[^[\]\n]*\]/gu;

/** Counts code points without outer whitespace, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export const subjectSchema = z
  .string()
  .trim()
  .min(1, 'Add a subject')
  .refine((text) => countCharacters(text) <= MAX_SUBJECT_LENGTH, 'Keep the subject to 200 characters or fewer');

export const bodySchema = z
  .string()
  .trim()
  .refine((text) => countCharacters(text) >= MIN_BODY_LENGTH, 'Write at least 20 characters')
  .refine((text) => countCharacters(text) <= MAX_BODY_LENGTH, 'Keep the message to 5,000 characters or fewer');

const messageSchema = z.object({ subject: subjectSchema, body: bodySchema });
export type Message = z.infer<typeof messageSchema>;
export type MessageErrors = Record<keyof Message, string | null>;
type MessageTemplates = Pick<Campaign, 'subjectTemplate' | 'bodyTemplate'>;

/** Returns the placeholders of `template` that `text` still holds; brackets that the author typed are not among them. */
export function findUnfilledPlaceholders(text: string, template: string): string[] {
  return [...new Set(template.match(PLACEHOLDER_PATTERN))].filter((placeholder) => text.includes(placeholder));
}

function findFieldError(schema: z.ZodString, text: string, template: string): string | null {
  const [issue] = schema.safeParse(text).error?.issues ?? [];
  if (issue) return issue.message;
  const placeholders = findUnfilledPlaceholders(text, template);
  return placeholders.length > 0 ? `Replace ${placeholders.join(' and ')} with your own words` : null;
}

/** Returns the error to show beside each field, or null for a valid field. */
export function validateMessage(message: Message, templates: MessageTemplates): MessageErrors {
  return {
    subject: findFieldError(subjectSchema, message.subject, templates.subjectTemplate),
    body: findFieldError(bodySchema, message.body, templates.bodyTemplate),
  };
}

/** Input of the `recordActivity` callable. Placeholders are not checked, because an editor may have changed them. */
export const activityInputSchema = z.object({
  campaignId: idSchema,
  state: activitySchema.shape.state,
  /** Null for a discarded draft, and for an official form that the user opened without preparing any text. */
  message: messageSchema.nullable(),
});
export type ActivityInput = z.infer<typeof activityInputSchema>;

export const recordActivityResultSchema = z.object({ activity: activitySchema });
