import { useLibrarySync } from '../../hooks/useLibrarySync';
import { useReviewPrompt } from '../../hooks/useReviewPrompt';

/** Mounted while a user is signed in. */
export function LibrarySync() {
  useLibrarySync();
  useReviewPrompt();
  return null;
}
