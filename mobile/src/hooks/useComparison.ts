import { type Comparison, MIN_ANALYSIS_SOURCE_COUNT, SECOND_MS, type Story } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../api/apiError';
import { fetchComparison } from '../api/stories';
import { getComparisonQuery } from './storyQueries';
import { useCurrentUser, useHasProAccess } from './useCurrentUser';
import { useRefreshSubscription } from './useRefreshSubscription';

const PENDING_ANALYSIS_POLL_INTERVAL_MS = 20 * SECOND_MS;

export type ComparisonState =
  | { status: 'flagged' | 'locked' | 'loading' }
  | { status: 'error'; error: Error; retry: () => void }
  | { status: 'ready'; comparison: Comparison };

function isAnalysisPending(comparison: Comparison | undefined): boolean {
  return comparison?.analysis === null && comparison.headlines.length >= MIN_ANALYSIS_SOURCE_COUNT;
}

/** The paid content of `story`, or the reason why there is none to show. */
export function useComparison(story: Story): ComparisonState {
  const userQuery = useCurrentUser();
  const hasAccess = useHasProAccess();
  const refreshSubscription = useRefreshSubscription();
  const { data, error, refetch } = useQuery({
    ...getComparisonQuery(story.id),
    queryFn: () =>
      fetchComparison(story.id).catch(async (fetchError: unknown) => {
        // The store may have renewed the subscription before the server heard of it.
        const isRenewed = hasErrorCode(fetchError, 'payment-required') && (await refreshSubscription());
        if (!isRenewed) throw fetchError;
        return fetchComparison(story.id);
      }),
    enabled: hasAccess && story.status !== 'flagged',
    refetchInterval: (query) => isAnalysisPending(query.state.data) && PENDING_ANALYSIS_POLL_INTERVAL_MS,
  });

  if (story.status === 'flagged') return { status: 'flagged' };
  if (!userQuery.data) {
    return userQuery.error
      ? { status: 'error', error: userQuery.error, retry: userQuery.refetch }
      : { status: 'loading' };
  }
  const isPaymentRequired: boolean = hasErrorCode(error, 'payment-required');
  if (!hasAccess || isPaymentRequired) return { status: 'locked' };
  if (data) return { status: 'ready', comparison: data };
  return error ? { status: 'error', error, retry: refetch } : { status: 'loading' };
}
