import type { ExpoConfig } from 'expo/config';
import { dark, light } from './src/theme/colors.json';
import { createWidgetConfig } from './widgetConfig';

const appId = process.env.APP_ID ?? 'app.elsesaid';
const widgetConfig = createWidgetConfig(appId);

const config: ExpoConfig = {
  name: 'Elsesaid',
  slug: 'elsesaid',
  scheme: 'elsesaid',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: widgetConfig.iosEntitlements,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: light.primary },
    // The file that Firebase Cloud Messaging needs for push tokens.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the sign-in token and the user's drafts off the device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    ...widgetConfig.plugins,
  ],
};

export default config;
