import { Timestamp } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getCollection } from '../getCollection';

type ScheduleServices = Pick<ServerServices, 'firestore' | 'getCurrentTime'>;

/** `hostSchedules/{host}`: no instance requests a page of the host before `expiresAt`. */
const getHostSchedule = ({ firestore }: ScheduleServices, url: string) =>
  getCollection<{ expiresAt: Timestamp }>(firestore, 'hostSchedules').doc(new URL(url).hostname);

/** Reserves the host's next request and returns the wait until then, or null when that is after `deadline`. */
export async function reserveHostRequest(
  services: ScheduleServices,
  url: string,
  { intervalMs, deadline }: { intervalMs: number; deadline: number },
): Promise<number | null> {
  if (intervalMs === 0) return 0;
  const reference = getHostSchedule(services, url);
  return services.firestore.runTransaction(async (transaction) => {
    const schedule = (await transaction.get(reference)).data();
    const now = services.getCurrentTime();
    const requestAt = Math.max(now, schedule?.expiresAt.toMillis() ?? now);
    if (requestAt > deadline) return null;
    transaction.set(reference, { expiresAt: Timestamp.fromMillis(requestAt + intervalMs) });
    return requestAt - now;
  });
}

export async function suspendHostRequests(services: ScheduleServices, url: string, resumeAt: number): Promise<void> {
  await getHostSchedule(services, url).set({ expiresAt: Timestamp.fromMillis(resumeAt) });
}
