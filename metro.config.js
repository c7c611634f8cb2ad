const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// CanvasKit's WebAssembly is served from the app's own files.
config.resolver.assetExts.push('wasm');

module.exports = config;
