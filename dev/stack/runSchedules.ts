import { MINUTE_MS } from '@elsesaid/domain';
import type { StackAddress } from './stackAddress';

const SCHEDULE_INTERVAL_MS = 10 * MINUTE_MS;
const SCHEDULE_NAMES = ['scheduleFeedPolls', 'resumeDueAnalyses', 'countTopicStories', 'publishWidgetFeed'];

/** The emulator fires no schedule by itself, but runs one on a POST to its name with the suffix "-0". */
export async function triggerSchedule({ functionsUrl }: StackAddress, name: string): Promise<void> {
  const response = await fetch(`${functionsUrl}/${name}-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`Schedule ${name} failed: status=${response.status}`);
}

export function runSchedulesPeriodically(address: StackAddress): void {
  setInterval(() => {
    for (const name of SCHEDULE_NAMES)
      triggerSchedule(address, name).catch((error: Error) => console.error(error.message));
  }, SCHEDULE_INTERVAL_MS);
}
