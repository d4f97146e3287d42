const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// In browsers, SQLite and the PDF renderer are WebAssembly.
config.resolver.assetExts.push('wasm');

// pdf-lib's tslib has an entry for ES modules that only Node can load. This is its build for bundlers.
const tslib = dirname(require.resolve('tslib', { paths: [require.resolve('pdf-lib')] }));
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'tslib' && context.originModulePath.includes('pdf-lib')
    ? { type: 'sourceFile', filePath: join(tslib, 'tslib.es6.js') }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './app/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
