import { useEffect } from 'react';
import { queryClient } from '../store/queryClient';
import { COMPARISON_QUERY_KEY } from './storyQueries';
import { useCurrentUser, useHasProAccess } from './useCurrentUser';

/** Removes cached analysis when Pro access ends, and retries refused requests when the subscription is extended. */
export function useComparisonExpiry(): void {
  const hasAccess = useHasProAccess();
  const proExpiresAt = useCurrentUser().data?.proExpiresAt;
  useEffect(() => {
    if (!hasAccess) return queryClient.removeQueries({ queryKey: COMPARISON_QUERY_KEY });
    void queryClient.invalidateQueries({
      queryKey: COMPARISON_QUERY_KEY,
      predicate: (query) => query.state.status === 'error',
    });
  }, [hasAccess, proExpiresAt]);
}
