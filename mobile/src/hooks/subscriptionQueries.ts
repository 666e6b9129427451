import { MINUTE_MS, type Receipt, type Verification } from '@elsesaid/domain';
import { queryOptions } from '@tanstack/react-query';
import { fetchDeviceReceipts, fetchPlans, isOutcomeFinal, verifyReceipts } from '../api/subscription';
import { queryClient } from '../store/queryClient';
import { getUserQuery } from './useCurrentUser';

const SUBSCRIPTION_STALE_TIME_MS = 10 * MINUTE_MS;

/** Prices and trial eligibility belong to the store account of the moment, so no copy outlives the Paywall. */
export const PLANS_QUERY = queryOptions({
  queryKey: ['plans'],
  queryFn: fetchPlans,
  gcTime: 0,
  refetchOnWindowFocus: false,
  meta: { isPersisted: false },
});

/** Has the server verify `receipts`, and shows the resulting tier at once. */
export async function submitReceipts(userId: string, receipts: Receipt[]): Promise<Verification> {
  const verification = await verifyReceipts(receipts);
  const { entitlement } = verification;
  const userQuery = getUserQuery(userId);
  // A read that started before the verification would otherwise overwrite its result.
  if (queryClient.isFetching(userQuery)) await queryClient.prefetchQuery({ ...userQuery, staleTime: 0 });
  const previousTier = queryClient.getQueryData(userQuery.queryKey)?.tier;
  queryClient.setQueryData(userQuery.queryKey, (user) => user && { ...user, ...entitlement });
  // Responses can arrive out of order, so the user's document confirms a change of tier.
  if (previousTier !== entitlement.tier) void queryClient.invalidateQueries(userQuery);
  return verification;
}

export async function refreshSubscription(userId: string): Promise<Verification> {
  return submitReceipts(userId, await fetchDeviceReceipts());
}

/** Runs at each launch, and again on foreground or reconnection once stale or while a receipt is unresolved. */
export function getSubscriptionQuery(userId: string) {
  return queryOptions({
    queryKey: ['subscription', userId],
    queryFn: () => refreshSubscription(userId),
    staleTime: ({ state }) => (state.data?.outcomes.every(isOutcomeFinal) ? SUBSCRIPTION_STALE_TIME_MS : 0),
    meta: { isPersisted: false },
  });
}
