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
