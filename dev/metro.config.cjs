const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The default watches only the workspaces, and the app's source is in the root package.
config.watchFolders.push(
  ...['app', 'assets', 'src', 'test/fakes'].map((directory) =>
    path.join(__dirname, '..', directory),
  ),
);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
