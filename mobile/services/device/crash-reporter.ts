import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** Linking's errors quote the link, which may be a guest's phone number. */
function withoutLinks(reason: unknown): Error {
  const { message, stack } = reason instanceof Error ? reason : new Error(String(reason));
  return Object.assign(new Error(message.replace(/\b(tel|geo|https?):\S+/g, '$1:…')), { stack });
}

/** Reports nothing in a build made without Firebase files, which has no Firebase app. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) return { identify: () => undefined, report: () => undefined };

  // Getting the instance also installs its handler for uncaught errors.
  const crashlytics = getCrashlytics();
  const report = (reason: unknown): void => recordError(crashlytics, withoutLinks(reason));
  // Its handler for rejections watches a polyfill that Hermes does not use. Collection is off in a
  // development build, which so keeps React Native's own handler.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => report(reason),
    });
  }
  return { identify: (userId) => void setUserId(crashlytics, userId ?? ''), report };
}
