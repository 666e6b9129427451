import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import type { GetServices, ServerServices } from '../serverServices';
import { recordJobRun } from '../services/jobRuns/jobRuns';
import { type TaskName, type TaskPayload, taskSchemas } from '../tasks';

const DEFAULT_RETRY_CONFIG = { maxAttempts: 5, minBackoffSeconds: 10 };

/** The returned function must be exported as `name`, which is also the name of its queue. */
export function defineTask<Name extends TaskName>(
  getServices: GetServices,
  name: Name,
  runTask: (services: ServerServices, payload: TaskPayload<Name>) => Promise<unknown>,
  options: TaskQueueOptions = {},
) {
  return onTaskDispatched({ retryConfig: DEFAULT_RETRY_CONFIG, ...options }, async ({ data }) => {
    await runTask(getServices(), taskSchemas[name].parse(data) as TaskPayload<Name>);
  });
}

/** Stores the outcome of each run under `name`, for the editor console. */
export function defineSchedule(
  getServices: GetServices,
  name: string,
  runJob: (services: ServerServices) => Promise<unknown>,
  options: ScheduleOptions,
) {
  return onSchedule(options, () => recordJobRun(getServices(), name, () => runJob(getServices())));
}
