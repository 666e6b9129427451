import { usePushSync } from '../../hooks/usePushSync';

/** Mounted also while no user is signed in, to finish removing the last user's token. */
export function PushSync() {
  usePushSync();
  return null;
}
