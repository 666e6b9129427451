import { z } from 'zod';

/** Reads a text area as a list whose entries are separated by line breaks or commas. */
export function createListSchema(listSchema: z.ZodType<string[], string[]>) {
  return z
    .string()
    .transform((text) => text.split(/[\n,]/).filter((entry) => entry.trim() !== ''))
    .pipe(listSchema);
}
