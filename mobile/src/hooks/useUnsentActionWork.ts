import { listPendingAnswers, useActivityStore } from '../store/activityStore';
import { syncPendingAnswers } from './syncPendingAnswers';

/** What signing out would erase from this device. */
export function useUnsentActionWork() {
  const draftCount = useActivityStore(({ drafts }) => Object.keys(drafts).length);
  const pendingAnswerCount = useActivityStore(({ answers }) => listPendingAnswers(answers).length);
  return { draftCount, pendingAnswerCount, syncPendingAnswers };
}
