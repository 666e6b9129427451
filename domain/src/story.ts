import { z } from 'zod';
import { categorySchema, HOUR_MS, httpUrlSchema, idSchema, timestampSchema } from './common';
import { outletLabelSchema } from './outlet';

export const STORY_SPAN_MS = 48 * HOUR_MS;
export const MIN_LISTED_SOURCE_COUNT = 2;
export const MIN_ANALYSIS_SOURCE_COUNT = 3;
export const REANALYSIS_SOURCE_COUNT = 3;
export const MAX_CARD_OUTLET_COUNT = 4;
export const COVERAGE_BUCKET_COUNT = 10;

/** `stories/{storyId}`: free data only, and small, because a Feed page holds many. */
export const storySchema = z.object({
  id: idSchema,
  headline: z.string(),
  category: categorySchema,
  sourceCount: z.number().int().nonnegative(),
  /** Like `sourceCount`, but copies of one wire report count once. */
  independentReportCount: z.number().int().nonnegative(),
  firstSeenAt: timestampSchema,
  /** The publication time of the newest article. */
  updatedAt: timestampSchema,
  status: z.enum(['clustering', 'analysed', 'flagged', 'hidden']),
  /** True when the story has enough sources and is neither hidden nor merged. Rules require it of every list query. */
  isListed: z.boolean(),
  /** The Feed's sort key, descending. It changes only when the story does. */
  rankScore: z.number(),
  mergedIntoId: idSchema.nullable(),
  imageUrl: httpUrlSchema.nullable(),
  topicIds: z.array(idSchema),
  /** The first outlets to report, earliest first. */
  cardOutlets: z.array(outletLabelSchema).max(MAX_CARD_OUTLET_COUNT),
  firstPublishedAt: timestampSchema,
  /** Article counts in `COVERAGE_BUCKET_COUNT` equal intervals from `firstPublishedAt` to `updatedAt`. */
  coverageCounts: z.array(z.number().int().nonnegative()),
  /** When an editor last corrected the story or its analysis. */
  correctedAt: timestampSchema.nullable(),
});
export type Story = z.infer<typeof storySchema>;

export const storyOutletSchema = outletLabelSchema.extend({ articleUrl: httpUrlSchema, publishedAt: timestampSchema });
export type StoryOutlet = z.infer<typeof storyOutletSchema>;

/** `storyOutlets/{storyId}`: the free list of every outlet, earliest first. */
export const storyOutletsSchema = z.object({ outlets: z.array(storyOutletSchema) });
