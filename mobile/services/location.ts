import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Indoors a fix may never come, and expo-location would wait for ever. */
const TIMEOUT_MS = 10_000;

export interface Position {
  lat: number;
  lng: number;
}

export type PositionFailure = 'denied' | 'notFound';

export interface PositionResult {
  position?: Position;
  failure?: PositionFailure;
}

/** The phone's position, or why there is none. Only `ask` may prompt. */
export async function findPosition(mode: 'ask' | 'ifAllowed'): Promise<PositionResult> {
  const ask = mode === 'ask';
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await (ask
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!granted) return { failure: 'denied' };
    const { coords } = await Promise.race([
      getCurrentPositionAsync({
        accuracy: ask ? Accuracy.High : Accuracy.Balanced,
        mayShowUserSettingsDialog: ask,
      }),
      new Promise<never>((_resolve, reject) => {
        timer = setTimeout(reject, TIMEOUT_MS);
      }),
    ]);
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { failure: 'notFound' };
  } finally {
    clearTimeout(timer);
  }
}
