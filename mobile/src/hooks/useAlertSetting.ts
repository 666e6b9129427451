import { useQuery } from '@tanstack/react-query';
import { getServices } from '../platform/services';
import { useAlertChoiceStore } from '../store/pushStores';
import { PUSH_PERMISSION_QUERY, setAlertsEnabled } from './pushSync';
import { useCurrentUser } from './useCurrentUser';

/** Alerts then start as soon as the user returns with the permission granted. */
function enableInSettings(): void {
  void setAlertsEnabled(true);
  void getServices().device.openSettings();
}

export function useAlertSetting() {
  const { data: permission } = useQuery(PUSH_PERMISSION_QUERY);
  const { data: user } = useCurrentUser();
  const pendingChoice = useAlertChoiceStore((state) => state.pendingChoice);
  return {
    isDenied: permission === 'denied',
    isEnabled: permission === 'granted' && (pendingChoice ?? user?.notifyFollowed ?? false),
    setEnabled: setAlertsEnabled,
    enableInSettings,
  };
}
