import type { PlanId } from '@elsesaid/domain';
import type { PricingPhase, StoreOffer } from '../../modules/store-billing';
import type { Plan, TrialPeriod } from './billing';

const PLAN_PERIODS: [PlanId, string][] = [
  ['yearly', 'P1Y'],
  ['monthly', 'P1M'],
];

const PERIOD_UNITS: Record<string, TrialPeriod> = {
  D: { count: 1, unit: 'day' },
  W: { count: 7, unit: 'day' },
  M: { count: 1, unit: 'month' },
  Y: { count: 1, unit: 'year' },
};

export interface PlanOffer {
  plan: Plan;
  offer: StoreOffer;
}

function parseTrial({ priceMicros, period, cycleCount }: PricingPhase): TrialPeriod | null {
  const [, digits, designator = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const periodUnit = PERIOD_UNITS[designator];
  if (priceMicros !== 0 || !periodUnit) return null;
  return { count: Number(digits) * periodUnit.count * Math.max(cycleCount, 1), unit: periodUnit.unit };
}

/** Returns null for an offer with terms that the Paywall cannot state, such as a paid introductory phase. */
function convertOffer(offer: StoreOffer): PlanOffer | null {
  const recurringPhase = offer.phases.at(-1);
  const [introductoryPhase, ...otherPhases] = offer.phases.slice(0, -1);
  const [planId] = PLAN_PERIODS.find(([, period]) => period === recurringPhase?.period) ?? [];
  if (!recurringPhase || !planId || otherPhases.length > 0) return null;

  const trial = introductoryPhase ? parseTrial(introductoryPhase) : null;
  if (introductoryPhase && !trial) return null;
  const { displayPrice, priceMicros } = recurringPhase;
  return { offer, plan: { id: planId, displayPrice, priceMicros, trial } };
}

/** One offer per plan, yearly first: its free trial if the store lists one, otherwise its regular price. */
export function selectPlanOffers(offers: StoreOffer[]): PlanOffer[] {
  const planOffers = offers.flatMap((offer) => convertOffer(offer) ?? []);
  return PLAN_PERIODS.flatMap(([planId]) => {
    const candidates = planOffers.filter(({ plan }) => plan.id === planId);
    return candidates.find(({ plan }) => plan.trial !== null) ?? candidates[0] ?? [];
  });
}
