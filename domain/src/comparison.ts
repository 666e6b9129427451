import { z } from 'zod';
import { analysisSchema } from './analysis';
import { httpUrlSchema, idSchema, timestampSchema } from './common';

/** One edit of a headline, as a word diff from the earlier text to the later. */
export const headlineEditSchema = z.object({
  changedAt: timestampSchema,
  parts: z.array(z.object({ text: z.string(), change: z.enum(['kept', 'added', 'removed']) })),
});
export type HeadlineEdit = z.infer<typeof headlineEditSchema>;

/** An outlet's current headline. Every outlet of a story has one, analysed or not. */
export const outletHeadlineSchema = z.object({
  outletId: idSchema,
  outlet: z.string(),
  headline: z.string(),
  articleUrl: httpUrlSchema,
  publishedAt: timestampSchema,
  /** Oldest first. */
  edits: z.array(headlineEditSchema),
});
export type OutletHeadline = z.infer<typeof outletHeadlineSchema>;

/** The body of `GET /stories/:storyId/analysis`. */
export const comparisonSchema = z.object({
  /** Differs from the requested id when that story was merged. */
  storyId: idSchema,
  /** Earliest first. */
  headlines: z.array(outletHeadlineSchema),
  /** Null before the first analysis, and while the story is flagged. */
  analysis: analysisSchema.nullable(),
});
export type Comparison = z.infer<typeof comparisonSchema>;
