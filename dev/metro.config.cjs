const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, SQLite, Skia and Lottie are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
