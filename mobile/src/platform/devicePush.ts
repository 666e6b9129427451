import { ANDROID_ALERT_CHANNEL_ID, type PushAlert, pushAlertSchema, SECOND_MS } from '@elsesaid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push, PushPermission } from './push';

const WAS_PROMPTED_KEY = 'device/push/wasPrompted';
// APNs does not answer a registration while the device is offline.
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

function parseAlert({ request: { content } }: Notifications.Notification): PushAlert | undefined {
  return pushAlertSchema.safeParse({ title: content.title, body: content.body, url: content.data?.url }).data;
}

// A tap on an alert that Android displayed by itself carries the data without the title and body.
function parseUrl(response: Notifications.NotificationResponse | null): string | null {
  return pushAlertSchema.shape.url.safeParse(response?.notification.request.content.data?.url).data ?? null;
}

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports `denied` both before the first prompt and after it, with `canAskAgain` true.
  return canAskAgain && !(await AsyncStorage.getItem(WAS_PROMPTED_KEY)) ? 'undetermined' : 'denied';
}

async function requestToken(): Promise<string | null> {
  // Android shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(ANDROID_ALERT_CHANNEL_ID, {
    name: 'Topics and campaigns',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  if ((await getPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(WAS_PROMPTED_KEY, 'true');
  }
  if ((await getPermission()) !== 'granted') return null;
  return Promise.race([
    Notifications.getDevicePushTokenAsync().then(({ data }) => String(data)),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS)),
  ]);
}

export function createDevicePush(): Push {
  // The app shows its own message for an alert that arrives while it is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getPermission,
    register: () => requestToken().catch(() => null),
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const alert = parseAlert(notification);
        if (alert) handler(alert);
      });
      return () => subscription.remove();
    },
    onOpen(handler) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        const url = parseUrl(response);
        if (url) handler(url);
      });
      return () => subscription.remove();
    },
    consumeLaunchUrl() {
      const url = parseUrl(Notifications.getLastNotificationResponse());
      Notifications.clearLastNotificationResponse();
      return url;
    },
  };
}
