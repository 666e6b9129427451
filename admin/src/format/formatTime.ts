import { DAY_MS, HOUR_MS, MINUTE_MS } from '@elsesaid/domain';

const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });
const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });
const CALENDAR_DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export const formatDateTime = (time: number) => DATE_TIME_FORMAT.format(time);
export const formatClockTime = (time: number) => CLOCK_FORMAT.format(time);

/** Formats a YYYY-MM-DD date, which no time zone shifts. */
export const formatCalendarDate = (date: string) => CALENDAR_DATE_FORMAT.format(new Date(`${date}T00:00Z`));

/** The local date `dayCount` days from now, as YYYY-MM-DD. */
export function getLocalDate(dayCount = 0): string {
  const offsetMs = new Date().getTimezoneOffset() * MINUTE_MS;
  return new Date(Date.now() + dayCount * DAY_MS - offsetMs).toISOString().slice(0, 10);
}

export function formatAge(time: number): string {
  const ageMs = Date.now() - time;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return ageMs < 2 * DAY_MS ? `${Math.floor(ageMs / HOUR_MS)} h ago` : `${Math.floor(ageMs / DAY_MS)} days ago`;
}
