import type { JobRun } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getCollection } from '../getCollection';

export const getJobRuns = (firestore: Firestore) => getCollection<JobRun>(firestore, 'jobRuns');

/** Runs `runJob` and stores its outcome as the last run of `name`; a failure is rethrown. */
export async function recordJobRun(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  name: string,
  runJob: () => Promise<unknown>,
): Promise<void> {
  const startedAt = getCurrentTime();
  const storeOutcome = (error: string | null) =>
    getJobRuns(firestore)
      .doc(name)
      .set({ name, startedAt, durationMs: getCurrentTime() - startedAt, error });
  try {
    await runJob();
  } catch (error) {
    await storeOutcome(String(error));
    throw error;
  }
  await storeOutcome(null);
}
