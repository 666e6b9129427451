import { MINUTE_MS } from '@elsesaid/domain';
import { useEffect } from 'react';
import { syncPendingAnswers } from '../../hooks/syncPendingAnswers';
import { useIsOffline } from '../../hooks/useIsOffline';
import { listPendingAnswers, useActivityStore } from '../../store/activityStore';
import { SendConfirmationSheet } from './SendConfirmationSheet';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Asks "Did you send it?" on any screen, and delivers the answers whenever the device is online. */
export function ActivitySync() {
  const answers = useActivityStore((state) => state.answers);
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline || listPendingAnswers(answers).length === 0) return;
    void syncPendingAnswers();
    const timer = setInterval(syncPendingAnswers, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [answers, isOffline]);

  return <SendConfirmationSheet />;
}
