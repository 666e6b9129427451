import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isOfflineError } from '../api/apiError';

const subscribeToConnectivity = (listener: () => void) => onlineManager.subscribe(listener);

/** True when the device has no connection, or when `error` comes from a request that got no answer. */
export function useIsOffline(error?: unknown): boolean {
  const isConnected = useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
  return !isConnected || isOfflineError(error);
}
