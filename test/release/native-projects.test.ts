import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runTool } from './run-tool';
import * as catalogues from '../../mobile/i18n/catalogues';

const scratch = fs.mkdtempSync(join(tmpdir(), 'ospiva-'));
fs.symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

/** A copy of the app with none of a developer's own files, and these added. */
function copyOfApp(files = {}) {
  const root = fs.mkdtempSync(join(scratch, 'mobile-'));
  const filter = (path) => !/^mobile\/(\.|node_modules|dist|ios|android)/.test(path);
  fs.cpSync('mobile', root, { recursive: true, filter });
  for (const [path, text] of Object.entries(files)) {
    fs.mkdirSync(dirname(join(root, path)), { recursive: true });
    fs.writeFileSync(join(root, path), text, { mode: 0o755 });
  }
  return {
    root,
    read: (path) => fs.readFileSync(join(root, path), 'utf8'),
    run: (command) => runTool(command, root),
  };
}

function prebuilt(files?) {
  const app = copyOfApp(files);
  app.run('expo prebuild --no-install');
  return app;
}

function firebaseIn({ read, run }) {
  const linked = JSON.parse(run('expo-modules-autolinking react-native-config -p ios --json'));
  const { scriptPhases } = linked.dependencies['@react-native-firebase/crashlytics'].platforms.ios;
  return {
    ios: read('ios/Ospiva/AppDelegate.swift').includes('FirebaseApp.configure()'),
    iosSymbolUpload: scriptPhases.length > 0,
    android: read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
  };
}

describe('the generated projects', () => {
  let app;
  beforeAll(() => void (app = prebuilt({ '.env.local': 'BUILD_NUMBER=7' })));

  test('start iOS in a scene, as Xcode 27 demands', () => {
    expect(app.read('ios/Ospiva/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
    );
    expect(app.read('ios/Ospiva/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('carry the build number', () => {
    expect(app.read('ios/Ospiva/Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>7</);
    expect(app.read('android/app/build.gradle')).toContain('versionCode 7');
  });

  test('have a text for each protected API that iOS finds linked, in every language', () => {
    expect(app.read('ios/Ospiva/Info.plist').match(/\w+(?=UsageDescription<)/g)).toEqual([
      'NSCamera',
      // The development client's, which its own build step strips from a release.
      'NSLocalNetwork',
      'NSLocationWhenInUse',
      'NSMotion',
      'NSPhotoLibrary',
    ]);
    for (const [language, { permissions }] of Object.entries(catalogues)) {
      const strings = app.read(`ios/Ospiva/Supporting/${language}.lproj/InfoPlist.strings`);
      for (const text of Object.values(permissions)) expect(strings).toContain(text);
      expect(app.read('android/app/src/main/res/xml/locales_config.xml')).toContain(
        `"${language}"`,
      );
    }
  });

  test('ask Android for the camera and location, and nothing more', () => {
    const manifest = app.read('android/app/src/main/AndroidManifest.xml');
    // The last two are granted at install, with no prompt.
    expect(manifest.match(/(?<=android\.permission\.)\w+(?="(?!.*"remove"))/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('leave Firebase out when it has no files', () => {
    expect(firebaseIn(app)).toEqual({ ios: false, iosSymbolUpload: false, android: false });
  });
});

test("Android's Firebase file alone sets up Android alone", () => {
  const app = prebuilt({ '.env.local': 'GOOGLE_SERVICES_JSON=given.json', 'given.json': '{}' });
  expect(firebaseIn(app)).toEqual({ ios: false, iosSymbolUpload: false, android: true });
});

test("iOS's file alone sets up iOS alone, and Crashlytics' build step finds it", () => {
  const plist = '<plist version="1.0"><dict><key>PROJECT_ID</key><string>x</string></dict></plist>';
  const app = prebuilt({
    '.env.local': 'GOOGLE_SERVICES_PLIST=given.plist',
    'given.plist': plist,
    // In place of Firebase's uploader, this prints the file that the step hands it.
    'SourcePackages/checkouts/firebase-ios-sdk/Crashlytics/upload-symbols': '#!/bin/sh\ncat "$2"',
  });
  expect(firebaseIn(app)).toEqual({ ios: true, iosSymbolUpload: true, android: false });

  const step = 'node_modules/@react-native-firebase/crashlytics/ios_config.sh';
  const env = { ...process.env, PROJECT_DIR: `${app.root}/ios`, BUILD_DIR: `${app.root}/Build/` };
  expect(execFileSync('bash', [step], { env, encoding: 'utf8' })).toContain(plist);
});

test.each([
  ['', {}],
  ['http://ospiva.example', { '.env.local': 'EXPO_PUBLIC_API_URL=http://ospiva.example' }],
])('the bundling step of a release refuses the address "%s"', (address, files) => {
  const step = 'expo export:embed --platform ios --dev false --bundle-output main.jsbundle';
  expect(() => copyOfApp(files).run(step)).toThrow(`in a release build, not "${address}"`);
});

test('Reanimated keeps a settled sheet in place, and Expo does not ask for an older one', () => {
  const registry = 'Common/cpp/reanimated/Fabric/updates/AnimatedPropsRegistry.cpp';
  // Before the fix, a value was forgotten after two seconds whether or not React had been given it.
  expect(fs.readFileSync(`node_modules/react-native-reanimated/${registry}`, 'utf8')).toContain(
    'syncedTags_',
  );
  expect(runTool('expo install --check', 'mobile', { CI: '1' })).toContain('up to date');
});
