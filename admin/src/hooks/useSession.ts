import type { Editor } from '@elsesaid/domain';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchEditor, requestCode, signOut, verifyCode } from '../api/session';
import { ApiError, hasErrorCode } from '../errors/ApiError';

/** An expired session keeps its editor, so that the page and its unsaved edits stay while they sign in again. */
type Session = { status: 'active' | 'expired'; editor: Editor } | { status: 'signedOut' | 'revoked'; editor: null };

const SESSION_KEY = ['session'];

// A wrong sign-in code is refused with the same code, and carries a count of attempts.
const isRoleRefusal = (error: unknown) =>
  error instanceof ApiError && error.code === 'permission-denied' && error.details.remainingAttemptCount === undefined;

async function fetchSession(): Promise<Session> {
  try {
    return { status: 'active', editor: await fetchEditor() };
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) return { status: 'signedOut', editor: null };
    if (isRoleRefusal(error)) return { status: 'revoked', editor: null };
    throw error;
  }
}

export function endSessionOnRefusal(queryClient: QueryClient, error: Error): void {
  queryClient.setQueryData<Session>(SESSION_KEY, (session) => {
    if (session?.status !== 'active') return session;
    if (hasErrorCode(error, 'unauthenticated')) return { ...session, status: 'expired' };
    return isRoleRefusal(error) ? { status: 'revoked', editor: null } : session;
  });
}

export const useSession = () => useQuery({ queryKey: SESSION_KEY, queryFn: fetchSession, staleTime: 'static' });

export const useRequestCode = () => useMutation({ mutationFn: requestCode });

export function useVerifyCode() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: verifyCode,
    onSuccess: (editor) => {
      queryClient.setQueryData<Session>(SESSION_KEY, { status: 'active', editor });
      void queryClient.invalidateQueries();
    },
  });
}

/** Reloads the page, which leaves none of the editor's data in memory. */
export const useSignOut = () =>
  useMutation({ mutationFn: signOut, onSuccess: () => location.assign(document.baseURI) });
