import type { Business } from '@ospiva/contract';
import { Platform } from 'react-native';

/** A link that the phone's own maps app opens. It names the destination and no starting point. */
export function directionsUrl({
  address,
  city,
  lat,
  lng,
}: Pick<Business, 'address' | 'city' | 'lat' | 'lng'>): string {
  const destination =
    typeof lat === 'number' ? `${lat},${lng}` : encodeURIComponent(`${address}, ${city}`);
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
