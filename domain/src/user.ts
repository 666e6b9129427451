import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

/** `users/{userId}` */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
  tier: z.enum(['free', 'pro']),
  proExpiresAt: timestampSchema.nullable(),
  proWillRenew: z.boolean(),
  /** A UUID that ties store purchases to this account; StoreKit accepts no other format. */
  purchaseAccountToken: z.string(),
  pushToken: z.string().nullable(),
  pushPlatform: z.enum(['ios', 'android']).nullable(),
  notifyFollowed: z.boolean(),
  lastReviewPromptAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export function hasProAccess(user: Pick<User, 'tier' | 'proExpiresAt'>, now: number): boolean {
  return user.tier === 'pro' && user.proExpiresAt !== null && user.proExpiresAt > now;
}
