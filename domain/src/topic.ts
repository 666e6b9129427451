import { z } from 'zod';
import { categorySchema, idSchema, timestampSchema } from './common';

/** `topics/{topicId}` */
export const topicSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  category: categorySchema,
  /** Words and phrases that assign a story to the topic. */
  aliases: z.array(z.string()),
  /** Listed stories on the topic that were updated in the 24 hours before `countedAt`. */
  recentStoryCount: z.number().int().nonnegative(),
  countedAt: timestampSchema,
});
export type Topic = z.infer<typeof topicSchema>;
