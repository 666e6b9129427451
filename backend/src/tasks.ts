import { idSchema } from '@elsesaid/domain';
import { z } from 'zod';

/** The payload of each task queue, by the name of the function that serves it. Delivery is at-least-once. */
export const taskSchemas = {
  pollFeed: z.object({ feedId: idSchema }),
  clusterArticles: z.object({}),
  fetchArticleText: z.object({ storyId: idSchema }),
  analyzeStory: z.object({ storyId: idSchema }),
  sendStoryAlerts: z.object({ storyId: idSchema, afterUserId: idSchema.nullable() }),
  sendResponseAlerts: z.object({ responseId: idSchema, afterUserId: idSchema.nullable() }),
};

export type TaskName = keyof typeof taskSchemas;
export type TaskPayload<Name extends TaskName> = z.infer<(typeof taskSchemas)[Name]>;

export interface TaskOptions {
  delayMs?: number;
  /** A second task with the same key within about an hour is dropped. */
  deduplicationKey?: string;
}

export interface TaskQueue {
  enqueue<Name extends TaskName>(name: Name, payload: TaskPayload<Name>, options?: TaskOptions): Promise<void>;
}
