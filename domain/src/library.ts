import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

// firestore.rules enforces the same two limits.
export const MAX_SAVED_STORY_COUNT = 500;
export const MAX_FOLLOW_COUNT = 50;

/** `users/{userId}/savedStories/{storyId}` */
export const savedStorySchema = z.object({
  userId: idSchema,
  storyId: idSchema,
  headline: z.string(),
  sourceCount: z.number().int().nonnegative(),
  savedAt: timestampSchema,
  snapshotAt: timestampSchema,
});
export type SavedStory = z.infer<typeof savedStorySchema>;

/** `users/{userId}/follows/{topicId}` */
export const followSchema = z.object({ userId: idSchema, topicId: idSchema, createdAt: timestampSchema });
export type Follow = z.infer<typeof followSchema>;

/** A user's saved stories by story id, and follows by topic id; each key is the name of its collection. */
export interface Library {
  savedStories: Record<string, SavedStory>;
  follows: Record<string, Follow>;
}

export const LIBRARY_LIMITS = { savedStories: MAX_SAVED_STORY_COUNT, follows: MAX_FOLLOW_COUNT };

/** Adds `document` under `id`, or removes that id when `document` is null. */
export const libraryChangeSchema = z.discriminatedUnion('collection', [
  z.object({ collection: z.literal('savedStories'), id: idSchema, document: savedStorySchema.nullable() }),
  z.object({ collection: z.literal('follows'), id: idSchema, document: followSchema.nullable() }),
]);
export type LibraryChange = z.infer<typeof libraryChangeSchema>;

/** `users/{userId}/counters/{collection}`, through which the rules enforce `LIBRARY_LIMITS`. */
export const libraryCounterSchema = z.object({ count: z.number().int(), lastChangedId: idSchema });

// Firestore indexes the first 1,500 bytes of a value, and the server looks accounts up by token.
const MAX_PUSH_TOKEN_LENGTH = 1024;

/** Input of the `registerPushDevice` callable: an APNs token on iOS, an FCM token on Android. */
export const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** Input of the `unregisterPushDevice` callable. */
export const pushRegistrationSchema = z.object({ userId: idSchema, token: pushDeviceSchema.shape.token });
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const ANDROID_ALERT_CHANNEL_ID = 'alerts';

/** A push notification as the reader sees it; a tap opens `url`. */
export const pushAlertSchema = z.object({
  title: z.string(),
  body: z.string(),
  url: z.string().startsWith('elsesaid://'),
});
export type PushAlert = z.infer<typeof pushAlertSchema>;

export const DELETION_CONFIRMATION = 'DELETE';

/** Input of the `deleteAccount` callable. */
export const accountDeletionInputSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.literal(DELETION_CONFIRMATION, `Type ${DELETION_CONFIRMATION} to confirm`)),
});
