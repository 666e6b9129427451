import { SECOND_MS } from '@elsesaid/domain';
import { useEffect } from 'react';
import { hasErrorCode } from '../api/apiError';
import { useLibraryStore } from '../store/library/libraryStore';
import { flushLibrary } from '../store/library/librarySync';
import { syncSnapshots } from '../store/library/snapshotSync';
import { signOut, useUserId } from '../store/sessionStore';
import { useCurrentUser, useHasProAccess } from './useCurrentUser';
import { useLibraryQuery } from './useLibraryQuery';

// The device reports no reconnection when a weak signal recovers.
const RETRY_INTERVAL_MS = 20 * SECOND_MS;

/** Keeps saves, follows and the offline copies of saved stories in step with the server. */
export function useLibrarySync(): void {
  const userId = useUserId();
  const { dataUpdatedAt: syncedAt } = useLibraryQuery();

  useEffect(() => {
    void flushLibrary();
    const timer = setInterval(flushLibrary, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const { data: user, error: userError } = useCurrentUser();
  const isUserLoaded = user !== undefined;
  const hasProAccess = useHasProAccess();
  const savedStories = useLibraryStore((state) => state.confirmed.savedStories);
  useEffect(() => {
    // Until the user has loaded, `hasProAccess` is false and would discard a subscriber's comparisons.
    if (isUserLoaded) syncSnapshots(userId, hasProAccess).catch(() => undefined);
  }, [userId, isUserLoaded, hasProAccess, savedStories, syncedAt]);

  // The account may have been deleted on another device or on the web.
  const isAccountDeleted = hasErrorCode(userError, 'not-found');
  useEffect(() => {
    if (isAccountDeleted) void signOut();
  }, [isAccountDeleted]);
}
