const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads a WebAssembly build of SQLite in the browser preview.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
