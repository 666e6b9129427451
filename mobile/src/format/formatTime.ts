import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@elsesaid/domain';

const LOCALE = 'en-GB';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');
const isSameDay = (first: number, second: number) => new Date(first).toDateString() === new Date(second).toDateString();

/** "09:05" */
function formatClockTime(time: number): string {
  const date = new Date(time);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** "10 Jan", with the year when it is not the year of `now`. */
export function formatShortDate(time: number, now: number): string {
  const year = new Date(time).getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return new Date(time).toLocaleDateString(LOCALE, { day: 'numeric', month: 'short', year });
}

/** "10 January 2028" */
export function formatLongDate(time: number): string {
  return new Date(time).toLocaleDateString(LOCALE, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** "Sunday 10 January", or "Sun 10 Jan" */
export function formatWeekdayDate(time: number, length: 'long' | 'short'): string {
  return new Date(time).toLocaleDateString(LOCALE, { weekday: length, day: 'numeric', month: length });
}

/** "09:05" on the day of `now`, otherwise "9 Jan, 09:05". */
export function formatDayAndTime(time: number, now: number): string {
  return isSameDay(time, now) ? formatClockTime(time) : `${formatShortDate(time, now)}, ${formatClockTime(time)}`;
}

/** "just now", "12 min ago", "2 h ago", and the date after 24 hours. */
export function formatRelativeTime(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatShortDate(time, now);
}

/** "9:58", or "3:00:00" from one hour; rounded up to the second. */
export function formatCountdown(durationMs: number): string {
  const roundedMs = Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
  const hours = Math.floor(roundedMs / HOUR_MS);
  const minutes = Math.floor((roundedMs % HOUR_MS) / MINUTE_MS);
  const seconds = padTwoDigits((roundedMs % MINUTE_MS) / SECOND_MS);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** For use inside a sentence: "at 09:05" on the day of `now`, "yesterday at 09:05", or "on 8 Jan at 09:05". */
export function formatMoment(time: number, now: number): string {
  const clockTime = `at ${formatClockTime(time)}`;
  if (isSameDay(time, now)) return clockTime;
  const yesterday = new Date(now).setDate(new Date(now).getDate() - 1);
  return isSameDay(time, yesterday) ? `yesterday ${clockTime}` : `on ${formatShortDate(time, now)} ${clockTime}`;
}
