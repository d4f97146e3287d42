const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// In browsers, SQLite and the PDF renderer are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: './app/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
