import { formatCountdown, formatDayAndTime, formatMoment, formatRelativeTime } from './formatTime';

const parseLocalTime = (text) => new Date(text).getTime();
const NOW = parseLocalTime('2027-01-10T00:30');

it.each([
  { input: '2027-01-10T00:05', expected: '00:05' },
  { input: '2027-01-09T23:59', expected: '9 Jan, 23:59' },
  { input: '2026-01-10T00:05', expected: '10 Jan 2026, 00:05' },
])('formatDayAndTime gives $expected', ({ input, expected }) => {
  expect(formatDayAndTime(parseLocalTime(input), NOW)).toBe(expected);
});

it.each([
  { input: '2027-01-10T00:05', expected: 'at 00:05' },
  { input: '2027-01-09T00:05', expected: 'yesterday at 00:05' },
  { input: '2027-01-08T23:59', expected: 'on 8 Jan at 23:59' },
])('formatMoment gives $expected', ({ input, expected }) => {
  expect(formatMoment(parseLocalTime(input), NOW)).toBe(expected);
});

it.each([
  { input: '2027-01-10T00:35', expected: 'just now' },
  { input: '2027-01-09T23:31', expected: '59 min ago' },
  { input: '2027-01-09T23:30', expected: '1 h ago' },
  { input: '2027-01-09T00:30', expected: '9 Jan' },
])('formatRelativeTime gives $expected for $input', ({ input, expected }) => {
  expect(formatRelativeTime(parseLocalTime(input), NOW)).toBe(expected);
});

it.each([
  { input: 1, expected: '0:01' },
  { input: 599_001, expected: '10:00' },
  { input: 3_665_000, expected: '1:01:05' },
])('formatCountdown gives $expected for $input ms', ({ input, expected }) => {
  expect(formatCountdown(input)).toBe(expected);
});
