const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidWidgets = {
  fonts: [
    require.resolve('@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf'),
    require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'),
  ],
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

/** The parts of the Expo config that add the home-screen widgets to the app `appId`. */
exports.createWidgetConfig = (appId) => ({
  plugins: [['react-native-android-widget', androidWidgets], '@bacons/apple-targets'],
  iosEntitlements: { 'com.apple.security.application-groups': [`group.${appId}`] },
});
