import { useEffect } from 'react';
import { queryClient } from '../store/queryClient';
import { COMPARISON_QUERY_KEY } from './storyQueries';
import { useHasProAccess } from './useCurrentUser';

/** Removes cached analysis from memory and device storage once the user has no Pro access. */
export function useComparisonExpiry(): void {
  const hasAccess = useHasProAccess();
  useEffect(() => {
    if (!hasAccess) queryClient.removeQueries({ queryKey: COMPARISON_QUERY_KEY });
  }, [hasAccess]);
}
