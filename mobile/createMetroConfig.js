const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // React Native's own import transform makes a smaller Hermes bundle than Expo's, which adds a getter per export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    // Makes one Tailwind spacing step 4 points; NativeWind's default of 14 makes it 3.5.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
