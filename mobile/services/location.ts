import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

/** The phone's position, or null if it is not allowed or not to be had. Only `ask` may prompt. */
export async function findPosition(mode: 'ask' | 'ifAllowed'): Promise<Position | null> {
  const ask = mode === 'ask';
  try {
    const { granted } = await (ask
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } = await getCurrentPositionAsync({
      accuracy: ask ? Accuracy.High : Accuracy.Balanced,
      mayShowUserSettingsDialog: ask,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
