import { formatPlan, formatYearlySaving } from './formatPlan';

const yearlyPlan = { id: 'yearly', displayPrice: '£39.99', priceMicros: 39_990_000, trial: null };
const monthlyPlan = { id: 'monthly', displayPrice: '£4.99', priceMicros: 4_990_000, trial: null };

it('states the trial and the price after it', () => {
  expect(formatPlan({ ...yearlyPlan, trial: { count: 7, unit: 'day' } })).toMatchObject({
    billing: '7 days free, then billed yearly',
    action: 'Start 7-day free trial',
    terms: expect.stringContaining('Then £39.99 a year'),
  });
});

it('mentions no trial to an account that is not eligible', () => {
  expect(Object.values(formatPlan(yearlyPlan)).join()).not.toMatch(/free|trial/);
});

it.each([
  { name: 'rounds the saving down', plans: [yearlyPlan, monthlyPlan], expected: 'Save 33%' },
  {
    name: 'claims none at equal cost',
    plans: [{ ...yearlyPlan, priceMicros: 59_880_000 }, monthlyPlan],
    expected: null,
  },
  { name: 'claims none without a monthly plan', plans: [yearlyPlan], expected: null },
])('$name', ({ plans, expected }) => {
  expect(formatYearlySaving(plans)).toBe(expected);
});
