const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads its engine from a .wasm asset in the development preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
