import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** Reports nothing in a build made without Firebase files, which has no Firebase app. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) return { identify: () => undefined, report: () => undefined };

  // Getting the instance also installs its handler for uncaught errors.
  const crashlytics = getCrashlytics();
  const report = (error: Error): void => recordError(crashlytics, error);
  // Its handler for rejections watches a polyfill that Hermes does not use. Collection is off in a
  // development build, which so keeps React Native's own handler.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) =>
        report(reason instanceof Error ? reason : new Error(String(reason))),
    });
  }
  return { identify: (userId) => void setUserId(crashlytics, userId ?? ''), report };
}
