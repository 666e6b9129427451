import { type PlanId, SECOND_MS } from '@elsesaid/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useUserId } from '../store/sessionStore';
import { type CheckoutOutcome, purchasePlan, recheckPurchase, restorePurchases } from './checkout';

export const SLOW_CHECKOUT_MS = 20 * SECOND_MS;

export type CheckoutStatus = CheckoutOutcome | 'idle' | 'purchasing' | 'restoring' | 'checking' | 'slow';

interface CheckoutStep {
  status: 'purchasing' | 'restoring' | 'checking';
  run: () => Promise<CheckoutOutcome>;
}

/** A slow step is not abandoned, since the user may still be in the store's sheet: it only allows another attempt. */
export function useCheckout() {
  const userId = useUserId();
  const {
    mutate,
    isPending,
    variables: step,
    data: outcome,
  } = useMutation({ mutationFn: ({ run }: CheckoutStep) => run() });

  const [slowStep, setSlowStep] = useState<CheckoutStep | null>(null);
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setSlowStep(step), SLOW_CHECKOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending, step]);

  let status: CheckoutStatus = outcome ?? 'idle';
  if (isPending) status = step === slowStep ? 'slow' : step.status;

  return {
    status,
    isBusy: isPending && status !== 'slow',
    /** True while the main action concerns a purchase that has already started. */
    isPlanLocked: isPending || status === 'pending' || status === 'unconfirmed',
    purchase: (planId: PlanId) => mutate({ status: 'purchasing', run: () => purchasePlan(userId, planId) }),
    restore: () => mutate({ status: 'restoring', run: () => restorePurchases(userId) }),
    recheck: () => mutate({ status: 'checking', run: () => recheckPurchase(userId, outcome ?? 'unconfirmed') }),
    retry: () => step && mutate({ ...step }),
  };
}
export type Checkout = ReturnType<typeof useCheckout>;
