import { hasProAccess } from '@elsesaid/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchUser } from '../api/users';
import { useUserId } from '../store/sessionStore';
import { useNow } from './useNow';

export function getUserQuery(userId: string) {
  return queryOptions({ queryKey: ['user', userId], queryFn: () => fetchUser(userId), meta: { isPinned: true } });
}

export function useCurrentUser() {
  return useQuery(getUserQuery(useUserId()));
}

/** False until the user's document has loaded, and from the minute in which `proExpiresAt` passes. */
export function useHasProAccess(): boolean {
  const { data: user } = useCurrentUser();
  const now = useNow();
  return user !== undefined && hasProAccess(user, now);
}
