const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { getTransformOptions } = require('../metro.transform');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;
// expo-sqlite loads SQLite from such a file in a browser.
config.resolver.assetExts.push('wasm');

module.exports = { ...config, watchFolders: [path.dirname(__dirname)] };
