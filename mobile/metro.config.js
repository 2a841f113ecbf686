const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder and fonts ship with the app.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
