import { getServices } from '../../platform/services';
import { showToast } from '../../store/toastStore';

/** Opens the store's own page, the only one on which a subscription can be changed or cancelled. */
export function openSubscriptionSettings(): void {
  const { device, billing } = getServices();
  device.openUrl(billing.manageSubscriptionUrl).catch(() => showToast({ message: 'Couldn’t open the store' }));
}
