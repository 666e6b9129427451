import { SECOND_MS } from '@elsesaid/domain';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { getServices } from '../platform/services';
import { queryClient } from '../store/queryClient';
import { isReviewPromptDue, resetReviewPrompt, useReviewPromptStore } from '../store/reviewPromptStore';
import { useUserId } from '../store/sessionStore';
import { saveUserSettings } from './saveUserSettings';
import { getUserQuery } from './useCurrentUser';

const IDLE_DELAY_MS = 1.5 * SECOND_MS;
/** The screens on which no task is in progress. */
const IDLE_ROUTE_NAMES = ['Feed', 'Saved', 'Action'];

function isIdle(): boolean {
  const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  return focusManager.isFocused() && IDLE_ROUTE_NAMES.some((name) => name === routeName);
}

async function showPromptIfDue(userId: string): Promise<void> {
  const user = queryClient.getQueryData(getUserQuery(userId).queryKey);
  const now = Date.now();
  if (!user || !isIdle() || !isReviewPromptDue(useReviewPromptStore.getState(), user.lastReviewPromptAt, now)) return;
  resetReviewPrompt();
  // The time is stored first, so that a failure can skip a prompt but never repeat one.
  await saveUserSettings(userId, { lastReviewPromptAt: now });
  if (isIdle()) await getServices().device.requestReview();
}

/** Shows a due review prompt once the user has paused on a tab. */
export function useReviewPrompt(): void {
  const userId = useUserId();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeListener = navigationRef.addListener('state', () => {
      clearTimeout(timer);
      timer = setTimeout(() => showPromptIfDue(userId).catch(() => undefined), IDLE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [userId]);
}
