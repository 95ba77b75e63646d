const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [productionConfig.projectRoot];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.resolver.blockList = productionConfig.resolver.blockList;
// In the browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
