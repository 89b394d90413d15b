import type { Point } from '../../core/geo';

export type LocationResult =
  | { outcome: 'found'; point: Point }
  | { outcome: 'denied' }
  | { outcome: 'unavailable' };

export interface LocationService {
  /** Asks for the permission if need be. Never rejects. */
  locate: () => Promise<LocationResult>;
}
