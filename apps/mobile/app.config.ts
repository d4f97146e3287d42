import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { palettes } from './contexts/tokens';
import firebase from './firebase';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.studentteacher.textbook';

const image = (name: string): string => `./assets/images/${name}.png`;

const config: ExpoConfig = {
  name: 'Textbook',
  slug: 'student-teacher-textbook',
  version,
  scheme: 'textbook',
  icon: image('icon'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebase.enabled ? firebase.files.ios : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Textbook connects to your school's server on this network.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: image('adaptive-icon'),
      monochromeImage: image('adaptive-icon'),
      backgroundColor: palettes.dark.accent,
    },
    googleServicesFile: firebase.enabled ? firebase.files.android : undefined,
    // Libraries ask for these, but files come only from the system's picker and the app's own folder.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  locales: {
    es: {
      ios: {
        NSLocalNetworkUsageDescription: 'Textbook se conecta al servidor de tu centro en esta red.',
        NSCameraUsageDescription: 'Textbook hace las fotos que compartes con tu clase.',
        NSPhotoLibraryUsageDescription: 'Textbook comparte con tu clase las fotos que elijas.',
      },
    },
  },
  web: { output: 'single', favicon: image('favicon') },
  plugins: [
    './withoutCloudBackup',
    './withoutRemotePush',
    './withSafePdfClose',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: {
          // Android cannot allow plain HTTP to private addresses alone, so the app refuses the others.
          usesCleartextTraffic: true,
          // react-native-pdf ships its own copy of the C++ runtime.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
        ios: firebase.enabled ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Textbook takes the photos that you share with your class.',
        photosPermission: 'Textbook shares the photos that you choose with your class.',
        microphonePermission: false,
      },
    ],
    // A mirrored layout, on a phone set to Arabic, would also mirror the marks on a book's page.
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    ['expo-notifications', { icon: image('notification-icon'), color: palettes.light.accentInk }],
    // Its backup rules also keep files out of a phone-to-phone copy, which ignores `allowBackup`.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: image('splash'),
        imageWidth: 128,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    ...(firebase.enabled ? firebase.packages : []),
  ],
  extra: { crashReports: firebase.enabled },
  // The server keeps its root for the API. Phones find their assets without a prefix.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
