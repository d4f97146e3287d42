import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Textbook',
  slug: 'student-teacher-textbook',
  version: '0.1.0',
  scheme: 'textbook',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.studentteacher.textbook', supportsTablet: true },
  android: { package: 'org.studentteacher.textbook' },
  web: { output: 'single' },
  // The server keeps its root for the API. Phones find their assets without a prefix.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
