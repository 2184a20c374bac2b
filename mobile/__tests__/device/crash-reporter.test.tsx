import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createCrashReporter } from '@/services/device/crash-reporter';

test("Crashlytics gets the user's id, errors, and the rejections that Hermes finds unhandled", async () => {
  const native = { setUserId: jest.fn(), recordErrorPromise: jest.fn() };
  NativeModules.NativeRNFBTurboCrashlytics = { ...native, isCrashlyticsCollectionEnabled: true };
  NativeModules.NativeRNFBTurboApp.NATIVE_FIREBASE_APPS.push({
    appConfig: { name: '[DEFAULT]' },
    options: {},
  });
  const track = jest.fn();
  global.HermesInternal = { enablePromiseRejectionTracker: track };

  const reporter = createCrashReporter();
  reporter.identify('user-1');
  reporter.report(new Error('Caught'));
  const [[{ onUnhandled }]] = track.mock.calls;
  onUnhandled(1, new Error('Unable to open URL: tel:+393331234567'));
  onUnhandled(2, 'Not an error');
  reporter.identify(null);

  expect(native.setUserId.mock.calls.flat()).toEqual(['user-1', '']);
  await waitFor(() =>
    expect(native.recordErrorPromise.mock.calls.map(([{ message }]) => message)).toEqual([
      'Caught',
      'Unable to open URL: tel:…',
      'Not an error',
    ]),
  );
  expect(JSON.stringify(native.recordErrorPromise.mock.calls)).not.toContain('3331234567');
});
