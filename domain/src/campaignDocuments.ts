import { z } from 'zod';
import { HOUR_MS, httpUrlSchema, idSchema, timestampSchema } from './common';

/** How long after `closesAt` the server accepts an answer that a phone stored while offline. */
export const LATE_ACTIVITY_WINDOW_MS = 72 * HOUR_MS;
export const MAX_RESPONSES_PER_CAMPAIGN = 20;

export const CAMPAIGN_METHODS = ['email', 'form'] as const;
export const CAMPAIGN_STATES = ['draft', 'active', 'closed'] as const;
export type CampaignState = (typeof CAMPAIGN_STATES)[number];

export const RESPONSE_OUTCOMES = ['corrected', 'clarified', 'rejected', 'acknowledged'] as const;
export type ResponseOutcome = (typeof RESPONSE_OUTCOMES)[number];

export const RESPONSE_OUTCOME_LABELS: Record<ResponseOutcome, string> = {
  corrected: 'Corrected',
  clarified: 'Clarified',
  rejected: 'Rejected',
  acknowledged: 'Acknowledged',
};

/** `campaigns/{campaignId}` */
export const campaignSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The name of the organisation that receives the messages. */
  target: z.string(),
  evidence: z.array(z.object({ text: z.string(), url: httpUrlSchema, sourceName: z.string() })),
  instructions: z.array(z.string()),
  method: z.enum(CAMPAIGN_METHODS),
  recipient: z.string().nullable(),
  formUrl: httpUrlSchema.nullable(),
  subjectTemplate: z.string(),
  bodyTemplate: z.string(),
  /** The last open calendar date in `timeZone`, as YYYY-MM-DD. */
  deadline: z.iso.date(),
  timeZone: z.string(),
  /** The first instant at which the campaign is closed: the end of `deadline`, or when an editor closed it. */
  closesAt: timestampSchema,
  state: z.enum(CAMPAIGN_STATES),
  participantCount: z.number().int(),
  responseCount: z.number().int().nonnegative(),
  /** The outcome of the newest response. */
  outcome: z.enum(RESPONSE_OUTCOMES).nullable(),
  storyId: idSchema.nullable(),
  outletId: idSchema.nullable(),
  /** The missing fact of `storyId` that the campaign asks `outletId` to add. */
  factId: idSchema.nullable(),
  /** Incremented by each edit and state change, so that a stale edit is refused. */
  revision: z.number().int().positive(),
  createdAt: timestampSchema,
});
export type Campaign = z.infer<typeof campaignSchema>;

/** Does not depend on the job that stores the `closed` state. */
export function isCampaignOpen(campaign: Pick<Campaign, 'state' | 'closesAt'>, now: number): boolean {
  return campaign.state === 'active' && now < campaign.closesAt;
}

/** `users/{userId}/activities/{campaignId}`; the state `sent` is final. */
export const activitySchema = z.object({
  id: idSchema,
  userId: idSchema,
  campaignId: idSchema,
  subject: z.string(),
  body: z.string(),
  state: z.enum(['drafted', 'sent', 'abandoned']),
  updatedAt: timestampSchema,
});
export type Activity = z.infer<typeof activitySchema>;
export type ActivityState = Activity['state'];

/** `responses/{responseId}` */
export const campaignResponseSchema = z.object({
  id: idSchema,
  campaignId: idSchema,
  /** The campaign's title when the response was published. */
  campaignTitle: z.string(),
  from: z.string(),
  /** The calendar date of the response, as YYYY-MM-DD. */
  publishedAt: z.iso.date(),
  summary: z.string(),
  outcome: z.enum(RESPONSE_OUTCOMES),
  documentUrl: httpUrlSchema,
  createdAt: timestampSchema,
});
export type CampaignResponse = z.infer<typeof campaignResponseSchema>;
