const { withDangerousMod } = require('expo/config-plugins');
const { copyFileSync } = require('node:fs');
const path = require('node:path');

const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const FONT_PATHS = [
  require.resolve('@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf'),
  require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'),
];

const androidWidgets = {
  fonts: FONT_PATHS,
  widgets: [
    {
      name: 'Headlines',
      label: 'Top stories',
      description: 'The most widely reported stories, and how many sources cover each.',
      previewImage: './assets/widget-preview.png',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: UPDATE_PERIOD_MS,
    },
  ],
};

/** The iOS extension is a bundle of its own, and Xcode adds every file of its directory to it. */
function withIosWidgetFonts(config) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const targetDirectory = path.join(modConfig.modRequest.projectRoot, 'targets/widget');
      for (const fontPath of FONT_PATHS) copyFileSync(fontPath, path.join(targetDirectory, path.basename(fontPath)));
      return modConfig;
    },
  ]);
}

/**
 * The parts of the Expo config that add the home-screen widgets to the app `appId`.
 * @param {string} appId
 * @returns {{ plugins: NonNullable<import('expo/config').ExpoConfig['plugins']>, iosEntitlements: object }}
 */
exports.createWidgetConfig = (appId) => ({
  plugins: [['react-native-android-widget', androidWidgets], '@bacons/apple-targets', withIosWidgetFonts],
  iosEntitlements: { 'com.apple.security.application-groups': [`group.${appId}`] },
});
