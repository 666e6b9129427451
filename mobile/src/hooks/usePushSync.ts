import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getServices } from '../platform/services';
import { receiveLink } from '../store/pendingLinkStore';
import { useSessionStore } from '../store/sessionStore';
import { showToast } from '../store/toastStore';
import { syncPush } from './pushSync';

/** Syncs push registration at launch, sign-in, sign-out, reconnection and return, and shows alerts that arrive. */
export function usePushSync(): void {
  const userId = useSessionStore((state) => state.userId);

  useEffect(() => {
    const syncIf = (isActive: boolean) => void (isActive && syncPush());
    const stopFunctions = [onlineManager.subscribe(syncIf), focusManager.subscribe(syncIf)];
    void syncPush();
    return () => stopFunctions.forEach((stop) => stop());
  }, [userId]);

  useEffect(() => {
    if (userId === null) return;
    return getServices().push.onReceive(({ body, url }) =>
      showToast({ message: body, action: { label: 'Open', onPress: () => receiveLink(url) } }),
    );
  }, [userId]);
}
