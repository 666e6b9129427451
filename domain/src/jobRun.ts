import { z } from 'zod';
import { timestampSchema } from './common';

/** `jobRuns/{name}`: the last run of one job. */
export const jobRunSchema = z.object({
  name: z.string(),
  startedAt: timestampSchema,
  durationMs: z.number(),
  error: z.string().nullable(),
});
export type JobRun = z.infer<typeof jobRunSchema>;
