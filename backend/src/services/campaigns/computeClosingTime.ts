import { TZDate } from '@date-fns/tz';
import type { Campaign } from '@elsesaid/domain';

/** Returns the start of the calendar day after `deadline` in `timeZone`. */
export function computeClosingTime({ deadline, timeZone }: Pick<Campaign, 'deadline' | 'timeZone'>): number {
  const date = new Date(deadline);
  return new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + 1, timeZone).getTime();
}
