import type { Point } from '../core/geo';

/** Where the seed has partners, and so where a stand-in phone may be. */
export const CITY_CENTRES = {
  Lisboa: { lat: 38.7139, lng: -9.1394 },
  Praha: { lat: 50.0835, lng: 14.4241 },
  Tromsø: { lat: 69.6496, lng: 18.956 },
  Montreal: { lat: 45.5152, lng: -73.5747 },
} satisfies Record<string, Point>;
