import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

/** Reports nothing in a build made without Firebase files, which has no Firebase app. */
export function createCrashReporter(): CrashReporter {
  // Getting the instance also installs its handler for uncaught errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    identify(userId) {
      if (crashlytics) void setUserId(crashlytics, userId ?? '');
    },
    report(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}
