import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { formatCount } from '../format/formatCount';
import { listPendingAnswers, useActivityStore } from '../store/activityStore';
import { useLibraryStore } from '../store/library/libraryStore';
import { flushLibrary } from '../store/library/librarySync';
import { signOut } from '../store/sessionStore';
import { syncPendingAnswers } from './syncPendingAnswers';

/** `requestSignOut` syncs, then signs out unless something would be lost; `losses` then describes it. */
export function useSignOut() {
  const draftCount = useActivityStore(({ drafts }) => Object.keys(drafts).length);
  const pendingAnswerCount = useActivityStore(({ answers }) => listPendingAnswers(answers).length);
  const changeCount = useLibraryStore((state) => state.pendingChanges.length);
  const sync = useMutation({ mutationFn: () => Promise.all([flushLibrary(), syncPendingAnswers()]) });
  const losses = [
    changeCount > 0 && `${formatCount(changeCount, 'change')} to your saved stories and topics`,
    pendingAnswerCount > 0 && `${formatCount(pendingAnswerCount, 'answer')} to “Did you send it?”`,
    draftCount > 0 && formatCount(draftCount, 'draft message'),
  ].filter((loss) => loss !== false);

  const canSignOut = sync.isSuccess && losses.length === 0;
  useEffect(() => {
    if (canSignOut) void signOut();
  }, [canSignOut]);

  return {
    requestSignOut: () => sync.mutate(),
    isSyncing: sync.isPending,
    losses: sync.isSuccess ? losses : [],
    cancel: sync.reset,
    confirm: signOut,
  };
}
