import { z } from 'zod';
import { categorySchema, httpUrlSchema, idSchema, timestampSchema } from './common';

const FEED_ERROR_CODES = [
  'unsupportedUrl',
  'privateAddress',
  'unreachable',
  'timeout',
  'tooLarge',
  'tooManyRedirects',
  'httpStatus',
  'notAFeed',
  'malformedFeed',
  'foreignLinks',
] as const;
export type FeedErrorCode = (typeof FEED_ERROR_CODES)[number];

export const FEED_ERROR_LABELS: Record<FeedErrorCode, string> = {
  unsupportedUrl: 'Not a web address',
  privateAddress: 'Points to a private network',
  unreachable: 'Could not connect',
  timeout: 'Took too long to answer',
  tooLarge: 'Larger than 10 MB',
  tooManyRedirects: 'Redirects too many times',
  httpStatus: 'The server answered with an error',
  notAFeed: 'Not an RSS, Atom or JSON feed',
  malformedFeed: 'The feed is broken or cut off',
  foreignLinks: "No item links to the outlet's domains",
};

const feedErrorSchema = z.object({ code: z.enum(FEED_ERROR_CODES), message: z.string(), occurredAt: timestampSchema });

const feedHealthSchema = z.object({
  lastSuccessAt: timestampSchema.nullable(),
  newestItemAt: timestampSchema.nullable(),
  isStale: z.boolean(),
  consecutiveErrorCount: z.number().int().nonnegative(),
  /** Kept after the feed recovers. */
  lastError: feedErrorSchema.nullable(),
  /** A failing feed is not polled before this instant. */
  retryAt: timestampSchema.nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** What an editor sets; `id` is null for a new feed. */
export const feedInputSchema = z.object({
  id: idSchema.nullable(),
  outletId: idSchema,
  url: z.string().trim().pipe(httpUrlSchema),
  /** Null for a general feed. */
  category: categorySchema.nullable(),
  isPaused: z.boolean(),
});
export type FeedInput = z.infer<typeof feedInputSchema>;

/** `feeds/{feedId}`, without the poller's own state. */
export const feedSchema = feedInputSchema.extend({ id: idSchema, health: feedHealthSchema });
export type Feed = z.infer<typeof feedSchema>;

export type FeedStatus = 'paused' | 'failing' | 'stale' | 'new' | 'healthy';

export function getFeedStatus({ isPaused, health }: Pick<Feed, 'isPaused' | 'health'>): FeedStatus {
  if (isPaused) return 'paused';
  if (health.consecutiveErrorCount > 0) return 'failing';
  if (health.isStale) return 'stale';
  return health.lastSuccessAt === null ? 'new' : 'healthy';
}

export const feedTrialInputSchema = feedInputSchema.pick({ outletId: true, url: true });
export type FeedTrialInput = z.infer<typeof feedTrialInputSchema>;

/** The outcome of fetching a feed without storing anything. */
export type FeedTrial =
  | { status: 'failed'; code: FeedErrorCode; message: string }
  | {
      status: 'ok';
      itemCount: number;
      isStale: boolean;
      firstItems: { title: string; url: string; publishedAt: number | null }[];
    };
