import { formatPlan } from '../../format/formatPlan';
import type { Checkout } from '../../hooks/useCheckout';
import type { Plan } from '../../platform/billing';
import { openSubscriptionSettings } from '../account/openSubscriptionSettings';
import { Button } from '../ui/Button';

interface CheckoutButtonProps {
  checkout: Checkout;
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined;
  /** Present when loading the plans failed. */
  onReloadPlans?: () => void;
}

/** The Paywall's main action. While a purchase is open, it offers a check instead of a second purchase. */
export function CheckoutButton({ checkout, plan, onReloadPlans }: CheckoutButtonProps) {
  switch (checkout.status) {
    case 'purchasing':
    case 'subscribed':
      return <Button label="Waiting for the store…" isLoading />;
    case 'restoring':
      return <Button label="Restoring…" isLoading />;
    case 'checking':
      return <Button label="Checking…" isLoading />;
    case 'slow':
      return <Button label="Try again" onPress={checkout.retry} />;
    case 'pending':
    case 'unconfirmed':
      return <Button label="Check again" onPress={checkout.recheck} />;
    case 'suspended':
      return <Button label="Manage subscription" onPress={openSubscriptionSettings} />;
    default:
      if (plan) return <Button label={formatPlan(plan).action} onPress={() => checkout.purchase(plan.id)} />;
      return onReloadPlans ? (
        <Button label="Try again" onPress={onReloadPlans} />
      ) : (
        <Button label="Subscribe" disabled />
      );
  }
}
