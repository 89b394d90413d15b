import type { Point } from '../../core/geo';
import type { LocationService } from '../../src/services/location';
import type { Permission } from '../../src/services/permission';
import { CITY_CENTRES } from '../cities';
import { createCell, type Cell } from './signals';

export interface StandInLocation {
  service: LocationService;
  /** What asking comes to. Anything but `granted` is a denial. */
  permission: Cell<Permission>;
  /** Null while the phone's location is switched off. */
  position: Cell<Point | null>;
}

export function createLocation(): StandInLocation {
  const permission = createCell<Permission>('granted');
  const position = createCell<Point | null>(CITY_CENTRES.Lisboa);
  return {
    permission,
    position,
    service: {
      locate() {
        if (permission.get() !== 'granted') {
          return Promise.resolve({ outcome: 'denied' });
        }
        const point = position.get();
        return Promise.resolve(
          point ? { outcome: 'found', point } : { outcome: 'unavailable' },
        );
      },
    },
  };
}
