import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '../../../core/api/partners';

const RADII_KM = [1, DEFAULT_RADIUS_KM, 10, 25, MAX_RADIUS_KM];

/** Four fit on a line, so the widest is offered only once it was needed. */
export function radiiAround(km: number): number[] {
  return km === MAX_RADIUS_KM ? RADII_KM.slice(1) : RADII_KM.slice(0, -1);
}

export function widerThan(km: number): number | undefined {
  return RADII_KM.find((each) => each > km);
}
