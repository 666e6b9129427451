import { afterEach, expect, it, vi } from 'vitest';
import { parseFeedDate } from './parseFeedDate';

afterEach(() => vi.unstubAllEnvs());

it.each([
  'Tue, 05 Jan 2027 14:30:00 GMT',
  'Tue, 05 Jan 2027 06:30:00 PST',
  'Tue, 05 Jan 2027 15:30:00 BST',
  'Tue, 05 Jan 2027 15:30 CET',
  'Wed, 06 Jan 2027 01:30:00 AEDT',
  'Tue, 05 Jan 2027 20:00:00 +0530',
  'Tue, 05 Jan 2027 11:00:00 -03:30',
  'Tue, 05 Jan 2027 16:30:00 GMT+2',
  'Tue, 5 Jan 27 14:30:00 Z',
  'Tue Jan 05 2027 09:30:00 GMT-0500 (Eastern Standard Time)',
  'Tue Jan 5 09:30:00 EST 2027',
  'January 5th, 2027 at 9:30 am EST',
  'Tuesday, January 5, 2027 - 14:30',
  '2027-01-05T14:30:00.000Z',
  '2027-01-05T09:30:00-05:00',
  '2027-01-05 15:30:00 +0100',
])('reads %s', (input) => {
  expect(parseFeedDate(input)).toBe(Date.parse('2027-01-05T14:30:00Z'));
});

it.each([
  { input: 'Tue, 05 Jan 2027 14:30:00', expected: '2027-01-05T14:30:00Z' },
  { input: 'Tue, Jan 5 2027 02:30:00 PM', expected: '2027-01-05T14:30:00Z' },
  { input: '2027-01-05T14:30:00', expected: '2027-01-05T14:30:00Z' },
  { input: '2027-01-05', expected: '2027-01-05T00:00:00Z' },
])('reads $input as UTC in any local zone', ({ input, expected }) => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  expect(parseFeedDate(input)).toBe(Date.parse(expected));
});

it.each([
  undefined,
  'yesterday',
  'Issue 5',
  '01/02/2027',
  '5 Jan 14:30',
  'Tue, 05 Jan 2027 14:30:00 XYZ',
  '2027-13-45T00:00:00Z',
  'Thu, 01 Jan 1970 00:00:00 GMT',
  '0001-01-01T00:00:00Z',
])('returns null for %s', (input) => {
  expect(parseFeedDate(input)).toBeNull();
});
