import { queryOptions } from '@tanstack/react-query';
import { registerPushDevice, unregisterPushDevice } from '../api/account';
import { fetchUser } from '../api/users';
import { getServices } from '../platform/services';
import { createSerialRunner } from '../store/createSerialRunner';
import { useAlertChoiceStore, usePushRegistrationStore } from '../store/pushStores';
import { queryClient } from '../store/queryClient';
import { useSessionStore } from '../store/sessionStore';
import { getActiveUserId } from '../store/userStorage';
import { saveUserSettings } from './saveUserSettings';

export const PUSH_PERMISSION_QUERY = queryOptions({
  queryKey: ['pushPermission'],
  queryFn: () => getServices().push.getPermission(),
  // The user may change it in the system settings whenever the app is in the background.
  staleTime: 0,
  meta: { isPersisted: false },
});

const runSerially = createSerialRunner();

async function removeRegistrationOfOtherUser(userId: string | null): Promise<void> {
  await usePushRegistrationStore.persist.rehydrate();
  const { registration } = usePushRegistrationStore.getState();
  if (!registration || registration.userId === userId) return;
  // Either step alone stops the alerts: iOS unregisters offline, and the server's removal is retried.
  await getServices()
    .push.unregister()
    .catch(() => undefined);
  await unregisterPushDevice(registration);
  usePushRegistrationStore.setState({ registration: null });
}

async function sendPendingChoice(userId: string): Promise<void> {
  const { pendingChoice } = useAlertChoiceStore.getState();
  if (pendingChoice === null || getActiveUserId() !== userId) return;
  await saveUserSettings(userId, { notifyFollowed: pendingChoice });
  if (getActiveUserId() === userId && useAlertChoiceStore.getState().pendingChoice === pendingChoice) {
    useAlertChoiceStore.setState({ pendingChoice: null });
  }
}

async function registerDevice(userId: string): Promise<void> {
  const { push } = getServices();
  if ((await push.getPermission()) !== 'granted' || getActiveUserId() !== userId) return;
  // The cached user may predate a change of `notifyFollowed` or `pushToken`.
  const user = await fetchUser(userId);
  const token = user.notifyFollowed ? await push.register() : null;
  if (token === null || getActiveUserId() !== userId) return;

  usePushRegistrationStore.setState({ registration: { userId, token } });
  if (token !== user.pushToken) await registerPushDevice({ token, platform: push.platform });
}

/** Makes the server's push state match this device. It never prompts and never rejects; the next call retries. */
export function syncPush(): Promise<void> {
  return runSerially(async () => {
    const { isRestored, userId } = useSessionStore.getState();
    if (!isRestored) return;
    await removeRegistrationOfOtherUser(userId);
    if (userId === null) return;
    await sendPendingChoice(userId);
    await registerDevice(userId);
  }).catch(() => undefined);
}

/** Switching alerts on shows the system prompt, unless the user has already answered it. */
export async function setAlertsEnabled(isEnabled: boolean): Promise<void> {
  const { push } = getServices();
  useAlertChoiceStore.setState({ hasChosen: true, pendingChoice: isEnabled });
  if (isEnabled && (await push.getPermission()) === 'undetermined') {
    await push.register();
    await queryClient.invalidateQueries(PUSH_PERMISSION_QUERY);
  }
  await syncPush();
}
