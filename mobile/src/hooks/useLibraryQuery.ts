import { MINUTE_MS } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { syncLibrary } from '../store/library/librarySync';
import { useUserId } from '../store/sessionStore';

const LIBRARY_STALE_TIME_MS = 5 * MINUTE_MS;

/** Schedules `syncLibrary` and reports its outcome. The saves and follows themselves are in the library store. */
export function useLibraryQuery() {
  const userId = useUserId();
  return useQuery({
    queryKey: ['librarySync'],
    queryFn: () => syncLibrary(userId).then(() => true),
    staleTime: LIBRARY_STALE_TIME_MS,
    refetchOnReconnect: 'always',
    meta: { isPinned: true },
  });
}
