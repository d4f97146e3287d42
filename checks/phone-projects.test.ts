import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { appFolder, expo } from '../tools/expo';

const FIREBASE_FILES = {
  'google-services.json': '{ "project_info": { "project_id": "dummy" }, "client": [] }',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
};
const NOT_COPIED = ['node_modules', 'dist', 'android', 'ios', ...Object.keys(FIREBASE_FILES)];

describe.each([
  { firebase: false, title: 'without' },
  { firebase: true, title: 'with' },
])('the native projects, $title Firebase files', ({ firebase }) => {
  const root = mkdtempSync(join(tmpdir(), 'textbook-prebuild-'));
  const app = join(root, 'app');
  const read = (path: string) => readFileSync(join(app, path), 'utf8');
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const infoPlist = () => read('ios/Textbook/Info.plist').replace(/>\s+</g, '><');

  beforeAll(async () => {
    cpSync(appFolder, app, {
      recursive: true,
      filter: (path) => !NOT_COPIED.includes(basename(path)),
    });
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
    for (const [name, text] of firebase ? Object.entries(FIREBASE_FILES) : []) {
      writeFileSync(join(app, name), text);
    }
    await expo(['prebuild', '--no-install'], { cwd: app, env: { CI: '1' } });
  });

  afterAll(() => rmSync(root, { recursive: true }));

  test('ask for nothing that the app does not use', () => {
    const tags = manifest().match(/<uses-permission [^>]*>/g)!;
    const names = (removed: boolean) =>
      tags
        .filter((tag) => tag.includes('tools:node="remove"') === removed)
        .map((tag) => /permission\.(\w+)/.exec(tag)![1]);
    expect(names(false)).toEqual(['INTERNET', 'VIBRATE']);
    expect(names(true)).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE']),
    );
    expect(
      infoPlist()
        .match(/NS\w+UsageDescription/g)!
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('open textbook:// links', () => {
    expect(manifest()).toContain('<data android:scheme="textbook"/>');
    expect(infoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>textbook</string>');
  });

  test("can reach a server on the school's own network", () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="true"');
    expect(infoPlist()).toContain('<key>NSAllowsLocalNetworking</key><true/>');
    expect(infoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });

  test('keep books out of cloud backup', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction');
    expect(read('ios/Textbook/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('register with no push vendor', () => {
    expect(read('ios/Textbook/Textbook.entitlements')).not.toContain('aps-environment');
    expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
  });

  test('draw behind the system bars, and leave the back button to the app', () => {
    expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
    expect(manifest()).toContain('android:enableOnBackInvokedCallback="false"');
  });

  test("find react-native-pdf's Android viewer", () => {
    expect(read('android/build.gradle')).toContain('jitpack.io');
    expect(read('android/gradle.properties')).toContain('pickFirsts=**/libc++_shared.so');
  });

  test("outlive the PDF viewer's drawing thread", () => {
    const application = read(
      'android/app/src/main/java/org/studentteacher/textbook/MainApplication.kt',
    );
    expect(application).toMatch(
      /super\.onCreate\(\)[^]+thread\.name != "PDF renderer"[^]+loadReactNative\(this\)/,
    );
  });

  test('may check for messages in the background', () => {
    expect(infoPlist()).toMatch(
      /<key>UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>processing/,
    );
    expect(infoPlist()).toContain('BGTaskSchedulerPermittedIdentifiers');
    expect(manifest()).toContain('@drawable/notification_icon');
  });

  test('make room for the keyboard, and speak both languages', () => {
    expect(manifest()).toContain('android:windowSoftInputMode="adjustResize"');
    expect(infoPlist()).toContain(
      '<key>CFBundleLocalizations</key><array><string>en</string><string>es</string>',
    );
    expect(read('ios/Textbook/Supporting/es.lproj/InfoPlist.strings')).toContain(
      'NSLocalNetworkUsageDescription',
    );
  });

  test('are never mirrored', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/_supportsRTL".*>false</);
    expect(infoPlist()).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  });

  test('set up Crashlytics only when they can', () => {
    expect(read('android/app/build.gradle').includes('com.google.firebase.crashlytics')).toBe(
      firebase,
    );
    expect(read('ios/Textbook/AppDelegate.swift').includes('FirebaseApp.configure()')).toBe(
      firebase,
    );
    expect(existsSync(join(app, 'android/app/google-services.json'))).toBe(firebase);
    expect(existsSync(join(app, 'ios/Textbook/GoogleService-Info.plist'))).toBe(firebase);
  });

  test.each(['ios', 'android'])('link the right native modules on %s', (platform) => {
    const command = [
      resolve('node_modules/expo/bin/autolinking'),
      'react-native-config',
      '--json',
      '--platform',
      platform,
    ];
    const linked = Object.keys(
      JSON.parse(execFileSync(process.execPath, command, { cwd: app, encoding: 'utf8' }))
        .dependencies,
    );
    expect(linked).toEqual(expect.arrayContaining(['react-native-pdf', 'react-native-blob-util']));
    expect(linked.filter((name) => name.includes('firebase'))).toHaveLength(firebase ? 2 : 0);
  });
});
