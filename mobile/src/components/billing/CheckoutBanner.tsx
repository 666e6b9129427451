import type { ComponentProps } from 'react';
import type { CheckoutStatus } from '../../hooks/useCheckout';
import { Banner } from '../ui/Banner';

const BANNERS: Partial<Record<CheckoutStatus, ComponentProps<typeof Banner>>> = {
  slow: { icon: 'time-outline', message: 'The store is taking longer than usual. You won’t be charged twice.' },
  pending: {
    icon: 'hourglass-outline',
    tone: 'accent',
    message: 'Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.',
  },
  refused: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    message: 'The store didn’t complete the purchase. Check your payment method and try again.',
  },
  unconfirmed: {
    icon: 'cloud-offline-outline',
    message: 'We couldn’t confirm your purchase yet. There’s no need to buy again: Pro unlocks as soon as we can.',
  },
  otherAccount: {
    icon: 'person-outline',
    message: 'This subscription belongs to another Elsesaid account. Sign in with that e-mail address to use it.',
  },
  suspended: {
    icon: 'card-outline',
    message: 'You have a subscription that is paused or unpaid. Resume it in the store to unlock Pro.',
  },
  nothingToRestore: {
    icon: 'information-circle-outline',
    tone: 'accent',
    message: 'Nothing to restore. This store account has no active subscription.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    message: 'Couldn’t reach the store. Check your connection and try again.',
  },
};

export function CheckoutBanner({ status }: { status: CheckoutStatus }) {
  const banner = BANNERS[status];
  return banner ? <Banner {...banner} /> : null;
}
