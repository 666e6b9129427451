import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as StoreReview from 'expo-store-review';
import * as WebBrowser from 'expo-web-browser';
import { Appearance, Share } from 'react-native';

export type AppearancePreference = 'system' | 'light' | 'dark';
type Unsubscribe = () => void;

/** What the app asks of the operating system. */
export interface Device {
  /** Opens `url` in the in-app browser. */
  openBrowser(url: string): Promise<void>;
  /** Hands `url` to another app, and rejects when none accepts it. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  share(message: string): Promise<void>;
  requestReview(): Promise<void>;
  /** Applies to the system's own controls, such as the keyboard. */
  setAppearance(preference: AppearancePreference): void;
  /** Reports the link that launched the app, if any, and each later one. */
  onLink(listener: (url: string) => void): Unsubscribe;
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export function createDevice(): Device {
  // NetInfo's reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async openBrowser(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    async share(message) {
      await Share.share({ message });
    },
    requestReview: () => StoreReview.requestReview(),
    setAppearance: (preference) => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    onLink(listener) {
      void Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    onConnectivityChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
