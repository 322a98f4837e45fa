const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '..'));
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
