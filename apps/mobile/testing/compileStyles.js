const { execFile } = require('node:child_process');
const { join } = require('node:path');
const { promisify } = require('node:util');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** The app's class names as native styles, made as Metro makes them. */
module.exports = async function compileStyles() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'app/global.css'],
    { cwd: join(__dirname, '..'), env: { ...process.env, NATIVEWIND_OS: 'ios' } },
  );
  return cssToReactNativeRuntime(stdout, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
};
