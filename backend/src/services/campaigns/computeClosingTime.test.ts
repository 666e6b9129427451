import { expect, it } from 'vitest';
import { computeClosingTime } from './computeClosingTime';

it.each([
  { deadline: '2027-01-12', timeZone: 'Europe/London', expected: '2027-01-13T00:00:00Z' },
  { deadline: '2027-12-31', timeZone: 'Pacific/Auckland', expected: '2027-12-31T11:00:00Z' },
  // Daylight saving time starts on the deadline date.
  { deadline: '2027-03-14', timeZone: 'America/Los_Angeles', expected: '2027-03-15T07:00:00Z' },
  // The next day has no 00:00.
  { deadline: '2027-03-13', timeZone: 'America/Havana', expected: '2027-03-14T05:00:00Z' },
])('closes at the end of $deadline in $timeZone', ({ deadline, timeZone, expected }) => {
  expect(computeClosingTime({ deadline, timeZone })).toBe(Date.parse(expected));
});
