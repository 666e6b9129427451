const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'src/theme/global.css'),
    // Makes one Tailwind spacing step 4 points; NativeWind's default of 14 makes it 3.5.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
