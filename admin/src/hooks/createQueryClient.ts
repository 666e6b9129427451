import { SECOND_MS } from '@elsesaid/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../errors/ApiError';
import { endSessionOnRefusal } from './useSession';

const STALE_TIME_MS = 5 * SECOND_MS;

export function createQueryClient(): QueryClient {
  const onError = (error: Error) => endSessionOnRefusal(queryClient, error);
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // Offline, a request fails and says so, instead of waiting for a connection.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'network'),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
