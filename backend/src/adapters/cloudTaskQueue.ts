import { SECOND_MS } from '@elsesaid/domain';
import type { Functions } from 'firebase-admin/functions';
import { createHash } from 'node:crypto';
import type { TaskQueue } from '../tasks';
import { hasErrorCode } from '../errors';

// Cloud Tasks slows down on ids with a shared prefix, so the key is hashed.
const createTaskId = (key: string) => createHash('sha256').update(key).digest('hex');

export function createCloudTaskQueue(functions: Functions): TaskQueue {
  return {
    async enqueue(name, payload, { delayMs = 0, deduplicationKey } = {}) {
      try {
        await functions.taskQueue(name).enqueue(payload, {
          scheduleDelaySeconds: Math.ceil(delayMs / SECOND_MS),
          ...(deduplicationKey && { id: createTaskId(deduplicationKey) }),
        });
      } catch (error) {
        if (!hasErrorCode(error, 'functions/task-already-exists')) throw error;
      }
    },
  };
}
