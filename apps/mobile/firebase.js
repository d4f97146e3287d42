const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Crash reports are built in only where the files of a Firebase project have been put here. */
module.exports = {
  enabled: Object.values(files).some((file) => existsSync(join(__dirname, file))),
  files,
  packages: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
};
