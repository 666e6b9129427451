import type { Activity } from '@elsesaid/domain';
import { recordActivity } from '../api/activities';
import { hasErrorCode, isOfflineError } from '../api/apiError';
import { listPendingAnswers, settleAnswer, useActivityStore } from '../store/activityStore';
import { createSerialRunner } from '../store/createSerialRunner';
import { queryClient } from '../store/queryClient';
import { getActiveUserId } from '../store/userStorage';
import { CAMPAIGNS_QUERY_KEY, getActivitiesQuery } from './campaignQueries';

/** After any other failure, such as a rate limit or an expired token, the answer stays pending. */
const FINAL_REFUSAL_CODES = ['invalid-argument', 'not-found', 'failed-precondition'];

function cacheActivity(activity: Activity): void {
  const { queryKey } = getActivitiesQuery(activity.userId);
  queryClient.setQueryData(queryKey, (activities = []) => [
    ...activities.filter(({ id }) => id !== activity.id),
    activity,
  ]);
  // A fetch that started before the write would bring back the earlier state.
  void queryClient
    .cancelQueries({ queryKey }, { revert: false })
    .then(() => queryClient.invalidateQueries({ queryKey }));
  if (activity.state === 'sent') void queryClient.invalidateQueries({ queryKey: CAMPAIGNS_QUERY_KEY });
}

async function sendPendingAnswers(): Promise<void> {
  const userId = getActiveUserId();
  for (const answer of listPendingAnswers(useActivityStore.getState().answers)) {
    if (getActiveUserId() !== userId) return;
    try {
      const activity = await recordActivity(answer.input);
      if (getActiveUserId() !== userId) return;
      cacheActivity(activity);
      settleAnswer(answer, 'stored');
    } catch (error) {
      if (isOfflineError(error)) return;
      if (FINAL_REFUSAL_CODES.some((code) => hasErrorCode(error, code))) settleAnswer(answer, 'refused');
    }
  }
}

const runSerially = createSerialRunner();

/** Sends each pending answer once, after any sync in progress, so that answers arrive in order. Never rejects. */
export function syncPendingAnswers(): Promise<void> {
  return runSerially(sendPendingAnswers);
}
