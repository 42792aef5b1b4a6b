const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's Lottie player loads a WebAssembly module, which ships as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
