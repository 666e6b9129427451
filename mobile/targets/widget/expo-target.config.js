const { light, dark } = require('../../src/theme/colors.json');

const COLOR_NAMES = ['card', 'border', 'heading', 'secondary', 'link', 'accent', 'accent-tint'];

const getColor = (name) => ({ light: light[name], dark: dark[name] });

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'HeadlinesWidget',
  displayName: config.name,
  // WidgetStorage.swift derives the App Group from this suffix.
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: getColor('link'),
    $widgetBackground: getColor('card'),
    ...Object.fromEntries(COLOR_NAMES.map((name) => [`theme-${name}`, getColor(name)])),
  },
});
