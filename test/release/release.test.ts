import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { en } from '../../mobile/i18n/catalogues';

// Metro's cache would keep the address below for a later, real build, so this one has its own.
const TMPDIR = resolve('mobile/.expo/release-test');
mkdirSync(TMPDIR, { recursive: true });

const RELEASE = {
  TMPDIR,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://ospiva.example',
};

function expo(args, settings = {}) {
  const env = { ...process.env, ...RELEASE, ...settings };
  return execFileSync('npx', ['expo', ...args.split(' ')], {
    cwd: 'mobile',
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function expectOnlyProductCode(sourceMap, ownFile) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const own = sources
    .map((path) => path.replace(process.cwd(), ''))
    .filter((path) => !path.includes('node_modules'));
  expect(own.map((path) => basename(path))).toContain(ownFile);
  expect(own.filter((path) => /(^|\/)(dev|test|bench|__tests__)\//.test(path))).toEqual([]);
  expect(sources.filter((path) => /react-native-web\/|zxing/.test(path))).toEqual([]);
}

test('the built server holds nothing from dev/ or test/', () => {
  expectOnlyProductCode('server/dist/main.js.map', 'smtp.ts');
  expectOnlyProductCode('server/dist/admin.js.map', 'admin.ts');
});

describe('the phone bundles', () => {
  // Hermes's compiler has no build for Linux on Arm.
  const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
  beforeAll(
    () => void expo(`export -p ios -p android --source-maps${compiles ? '' : ' --no-bytecode'}`),
    900_000,
  );

  test.each(['ios', 'android'])(
    '%s holds nothing from dev/ or test/, and is under 6.5 MB',
    (platform) => {
      const folder = `mobile/dist/_expo/static/js/${platform}`;
      const bundle = readdirSync(folder).find((name) => name.endsWith(compiles ? '.hbc' : '.js'));
      expectOnlyProductCode(`${folder}/${bundle}.map`, 'crash-reporter.ts');
      expect(statSync(`${folder}/${bundle}`).size).toBeLessThan(6_500_000);
    },
  );
});

describe("Expo's resolved configuration", () => {
  const resolved = (settings?) => JSON.parse(expo('config --type introspect --json', settings));

  test('asks for the camera, photos and location while in use, and nothing more', () => {
    const { ios, android } = resolved()._internal.modResults;
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      // The development client's, which its own build step strips from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSCameraUsageDescription: en.permissions.camera,
      NSPhotoLibraryUsageDescription: en.permissions.photos,
      NSLocationWhenInUseUsageDescription: en.permissions.location,
    });

    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    // The last two are granted at install, with no prompt.
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('takes Firebase only when its files are given', () => {
    expect(resolved().plugins).not.toContain('@react-native-firebase/crashlytics');
    expect(resolved({ GOOGLE_SERVICES_JSON: 'google-services.json' }).plugins).toContain(
      '@react-native-firebase/crashlytics',
    );
  });

  test('refuses a release whose server is not HTTPS', () => {
    expect(() =>
      expo('export -p ios --output-dir dist/refused', {
        EXPO_PUBLIC_API_URL: 'http://ospiva.example',
      }),
    ).toThrow('HTTPS');
  });
});
