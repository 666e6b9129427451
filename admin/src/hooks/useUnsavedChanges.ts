import { useCallback, useEffect, useId } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

// React Router allows one blocker, so the forms of a page register here and share it.
const dirtyFormIds = new Set<string>();

/** Guards a form's edits against navigation. The returned function lifts the guard at once, after a save. */
export function useUnsavedChanges(isDirty: boolean): () => void {
  const formId = useId();
  useEffect(() => {
    if (isDirty) dirtyFormIds.add(formId);
    return () => void dirtyFormIds.delete(formId);
  }, [formId, isDirty]);
  return () => dirtyFormIds.delete(formId);
}

export function useNavigationGuard() {
  useBeforeUnload(
    useCallback((event: BeforeUnloadEvent) => {
      if (dirtyFormIds.size > 0) event.preventDefault();
    }, []),
  );
  return useBlocker(() => dirtyFormIds.size > 0);
}
