import type { Plan } from '../platform/billing';
import { formatCount } from './formatCount';

const PLAN_WORDS = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

/** The Paywall's wording for `plan`. It mentions a trial only when the store offers this account one. */
export function formatPlan({ id, displayPrice, trial }: Plan) {
  const { name, period } = PLAN_WORDS[id];
  const price = `${displayPrice} a ${period}`;
  if (!trial) {
    return {
      name,
      billing: `Billed ${id}`,
      action: `Subscribe for ${price}`,
      terms: `Renews automatically at ${price} until you cancel in the store.`,
    };
  }
  return {
    name,
    billing: `${formatCount(trial.count, trial.unit)} free, then billed ${id}`,
    action: `Start ${trial.count}-${trial.unit} free trial`,
    terms: `Then ${price}, renewing automatically until you cancel in the store.`,
  };
}

/** "Save 33%" against twelve monthly payments, rounded down; null when the yearly plan saves nothing. */
export function formatYearlySaving(plans: Plan[]): string | null {
  const yearly = plans.find(({ id }) => id === 'yearly');
  const monthly = plans.find(({ id }) => id === 'monthly');
  if (!yearly || !monthly) return null;
  const fullPriceMicros = 12 * monthly.priceMicros;
  const savingPercent = Math.floor((100 * (fullPriceMicros - yearly.priceMicros)) / fullPriceMicros);
  return savingPercent > 0 ? `Save ${savingPercent}%` : null;
}
