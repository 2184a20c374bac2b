import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/palette';
import { en, it } from './i18n/catalogues';
import { version } from './package.json';
import { readApiUrl } from './services/api/address';

const { EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST, NODE_ENV } = process.env;
const APP_ID = 'app.ospiva.mobile';

// Stops the build, which is better than stopping the app at its launch.
if (EXPO_PUBLIC_API_URL) readApiUrl(EXPO_PUBLIC_API_URL, NODE_ENV === 'production');

const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

function permissionTexts({ permissions }: typeof en): { ios: Record<string, string> } {
  return {
    ios: {
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
      NSLocationWhenInUseUsageDescription: permissions.location,
    },
  };
}

const config: ExpoConfig = {
  name: 'Ospiva',
  slug: 'ospiva',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: permissionTexts(en), it: permissionTexts(it) },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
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
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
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
        motionUsagePermission: false,
      },
    ],
    // Firebase's iOS libraries are linked whether or not its files are given.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ...(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST ? firebasePlugins : []),
  ],
};

export default config;
