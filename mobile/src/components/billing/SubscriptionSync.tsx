import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getSubscriptionQuery } from '../../hooks/subscriptionQueries';
import { useCurrentUser, useHasProAccess } from '../../hooks/useCurrentUser';
import { useRefreshSubscription } from '../../hooks/useRefreshSubscription';
import { getServices } from '../../platform/services';
import { useUserId } from '../../store/sessionStore';

/** Verifies the subscription on launch, when the store reports a change, and when the paid period runs out. */
export function SubscriptionSync() {
  const { isFetched } = useQuery(getSubscriptionQuery(useUserId()));
  const refreshSubscription = useRefreshSubscription();

  useEffect(() => getServices().billing.onPurchaseUpdate(() => void refreshSubscription()), [refreshSubscription]);

  const tier = useCurrentUser().data?.tier;
  const hasProAccess = useHasProAccess();
  const isRenewalDue = isFetched && tier === 'pro' && !hasProAccess;
  useEffect(() => {
    if (isRenewalDue) void refreshSubscription();
  }, [isRenewalDue, refreshSubscription]);

  return null;
}
