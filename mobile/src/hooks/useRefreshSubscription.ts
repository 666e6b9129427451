import { useCallback } from 'react';
import { useUserId } from '../store/sessionStore';
import { refreshSubscription } from './subscriptionQueries';

/** The returned function verifies the subscription again and resolves to whether the server grants Pro. It never rejects. */
export function useRefreshSubscription(): () => Promise<boolean> {
  const userId = useUserId();
  return useCallback(async () => {
    const verification = await refreshSubscription(userId).catch(() => null);
    return verification?.entitlement.tier === 'pro';
  }, [userId]);
}
