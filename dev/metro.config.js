const path = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '..'));
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
