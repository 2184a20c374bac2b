import haversine from 'haversine-distance';

import type { Position } from '@/services/location';

export type Located<Place> = Place & { metres?: number };

/** Places without a position come last. Ties keep the order they came in. */
export function nearestFirst<Place extends { lat: number | null; lng: number | null }>(
  places: Place[],
  from: Position,
): Located<Place>[] {
  return places
    .map((place): Located<Place> => {
      const { lat, lng } = place;
      return lat === null || lng === null
        ? place
        : { ...place, metres: haversine(from, { lat, lng }) };
    })
    .sort((a, b) => (a.metres ?? Number.MAX_VALUE) - (b.metres ?? Number.MAX_VALUE));
}
