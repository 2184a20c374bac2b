import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/palette';
import { de, en, it } from './i18n/catalogues';
import { version } from './package.json';
import { readApiUrl } from './services/api/address';

const { BUILD_NUMBER = '1', GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;
const APP_ID = 'app.ospiva.mobile';

// Stops the build, which is better than stopping the app at its launch.
if (process.env.NODE_ENV === 'production') readApiUrl(process.env.EXPO_PUBLIC_API_URL, true);
if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) throw new Error('BUILD_NUMBER must be a whole number from 1');

function permissionTexts({ permissions }: Pick<typeof en, 'permissions'>): {
  ios: Record<string, string>;
} {
  return {
    ios: {
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
      NSLocationWhenInUseUsageDescription: permissions.location,
      NSMotionUsageDescription: permissions.motion,
    },
  };
}

const locales = { en: permissionTexts(en), it: permissionTexts(it), de: permissionTexts(de) };

const config: ExpoConfig = {
  name: 'Ospiva',
  slug: 'ospiva',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The cache holds the guest's codes, which should not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.primary,
    },
    // Libraries and Expo's template ask for these. The system's photo picker needs none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.page },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: en.permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-image-picker', { photosPermission: en.permissions.photos, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the library links the motion API, and Apple refuses that with no text.
        motionUsagePermission: en.permissions.motion,
      },
    ],
    [
      'expo-build-properties',
      {
        ios: {
          // Firebase's iOS libraries are linked whether or not its files are given.
          useFrameworks: 'dynamic',
          // Without scenes, an app built with Xcode 27 stops at launch.
          enableSceneSupport: true,
        },
      },
    ],
    './plugins/with-firebase.ts',
  ],
};

export default config;
