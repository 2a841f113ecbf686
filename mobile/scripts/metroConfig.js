const { getDefaultConfig } = require('expo/metro-config');

/** How the app is bundled, by whichever Expo project holds its entry point. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder and fonts ship with the app.
  config.resolver.assetExts.push('wasm', 'woff2');
  // A module runs when it is first used, so a start pays only for the screen that it shows.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
