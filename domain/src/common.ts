import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_URL_LENGTH = 2000;

/** Every instant is milliseconds since the Unix epoch: in Firestore, in JSON and on the device. */
export const timestampSchema = z.number().int().nonnegative();

/** An id that is safe as a Firestore document id and as a URL path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Not a valid id');

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Enter a full link that starts with https://' })
  .max(MAX_URL_LENGTH);

export const CATEGORIES = ['world', 'politics', 'science', 'technology', 'business', 'health'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  world: 'World',
  politics: 'Politics',
  science: 'Science',
  technology: 'Technology',
  business: 'Business',
  health: 'Health',
};

/** UTF-16 offsets into the text beside it; `end` is exclusive. */
export const textRangeSchema = z.object({ start: z.number().int().nonnegative(), end: z.number().int().positive() });
export type TextRange = z.infer<typeof textRangeSchema>;

/** Lower-cases `text`, removes diacritics and splits it into words. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
