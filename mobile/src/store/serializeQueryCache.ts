import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read back a value over 2 MB, and a UTF-16 code unit takes at most three bytes.
export const MAX_CACHE_LENGTH = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function compareByRetention(first: PersistedQuery, second: PersistedQuery): number {
  const pinnedOrder = Number(second.meta?.isPinned === true) - Number(first.meta?.isPinned === true);
  return pinnedOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps pinned queries first and then the most recently fetched, up to `MAX_CACHE_LENGTH`. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of [...client.clientState.queries].sort(compareByRetention)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    // An error does not survive JSON, and the data from before it is still worth showing.
    queries.push({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } });
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
