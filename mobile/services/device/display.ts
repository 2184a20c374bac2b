import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { Display } from './types';

const AWAKE_TAG = 'qr';

let holders = 0;
let usersBrightness = 0.5;
let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, or full brightness could be remembered as the user's own level. */
function enqueue(change: () => Promise<unknown>): void {
  // The QR is still there to be scanned if the system refuses.
  lastChange = lastChange.then(change).catch(() => undefined);
}

async function brighten(): Promise<void> {
  // Android needs no level to go back to, and reading one can throw there.
  if (Platform.OS === 'ios') usersBrightness = await getBrightnessAsync();
  await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(AWAKE_TAG)]);
}

async function restore(): Promise<void> {
  // Android overrides the level for this app's window alone; iOS changes it for the whole phone.
  const dimming =
    Platform.OS === 'android'
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(usersBrightness);
  await Promise.all([dimming, deactivateKeepAwake(AWAKE_TAG)]);
}

export const display: Display = {
  spotlight() {
    if (++holders === 1) enqueue(brighten);
    return () => {
      if (--holders === 0) enqueue(restore);
    };
  },
};
