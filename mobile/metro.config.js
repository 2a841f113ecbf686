const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
