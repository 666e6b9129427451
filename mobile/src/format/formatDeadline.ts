import { type Campaign, DAY_MS, HOUR_MS, isCampaignOpen } from '@elsesaid/domain';
import { formatCount } from './formatCount';
import { formatShortDate } from './formatTime';

const CLOSING_SOON_MS = 4 * DAY_MS;

type Deadline = Pick<Campaign, 'state' | 'deadline' | 'closesAt'>;

/** Returns local noon on a YYYY-MM-DD date, which formats as that date in every time zone. */
export function parseCalendarDate(date: string): number {
  return new Date(`${date}T12:00:00`).getTime();
}

/** "Closes 24 Jan" or "Closed 5 Jan" */
export function formatDeadline(campaign: Deadline, now: number): string {
  const deadlineTime = parseCalendarDate(campaign.deadline);
  if (isCampaignOpen(campaign, now)) return `Closes ${formatShortDate(deadlineTime, now)}`;
  return `Closed ${formatShortDate(Math.min(deadlineTime, campaign.closesAt), now)}`;
}

/** "2 days left" or "5 hours left"; null unless the campaign is open and closes soon. */
export function formatTimeLeft(campaign: Deadline, now: number): string | null {
  const remainingMs = campaign.closesAt - now;
  if (!isCampaignOpen(campaign, now) || remainingMs >= CLOSING_SOON_MS) return null;
  if (remainingMs < HOUR_MS) return 'Last hour';
  if (remainingMs < DAY_MS) return `${formatCount(Math.floor(remainingMs / HOUR_MS), 'hour')} left`;
  return `${formatCount(Math.floor(remainingMs / DAY_MS), 'day')} left`;
}
