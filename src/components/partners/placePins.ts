import type { Partner } from '../../../core/api/partners';
import { size } from '../../theme';
import type { Spot } from './globe';
import { PIN } from './PartnerPin';

export interface Box {
  width: number;
  height: number;
}

export interface Place extends Spot {
  partner: Partner;
}

export interface Pin {
  /** At its first place, or a little aside if another pin is in the way. */
  tip: Spot;
  /** More than one where there was no room for a pin each. */
  places: [Place, ...Place[]];
}

/** With more places than this, pins that step aside would hide the whole map. */
const CROWD = 12;

const between = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y);

const ON_THE_SPOT = { x: 0, y: 0 };

/** Shortest first, and never down: a pin would stand on its own place. */
const STEPS_ASIDE = [0, -8, -16, -24]
  .flatMap((y) =>
    [0, 11, -11, 22, -22, 33, -33, 45, -45].map((x) => ({ x, y })),
  )
  .sort((a, b) => between(a, ON_THE_SPOT) - between(b, ON_THE_SPOT));

const hides = (tip: Spot, spot: Spot) =>
  between({ x: tip.x, y: tip.y - PIN.height + PIN.width / 2 }, spot) <
  PIN.width * 0.75;

/**
 * Gives pins to the earlier places first. No two pins' touch targets overlap,
 * and only the first pin may hide the user's dot.
 */
export function placePins(places: Place[], box: Box, user: Spot | null): Pin[] {
  const steps = places.length > CROWD ? [ON_THE_SPOT] : STEPS_ASIDE;
  const pins: Pin[] = [];
  const isFree = ({ x, y }: Spot) =>
    y >= PIN.height &&
    Math.min(x, box.width - x) >= size.target / 2 &&
    !(user && pins.length > 0 && hides({ x, y }, user)) &&
    pins.every(
      ({ tip }) =>
        Math.max(Math.abs(tip.x - x), Math.abs(tip.y - y)) >= size.target,
    );

  const crowdedOut: Place[] = [];
  for (const place of places) {
    const tip = steps
      .map(({ x, y }) => ({ x: place.x + x, y: place.y + y }))
      .find(isFree);
    if (tip) pins.push({ tip, places: [place] });
    else crowdedOut.push(place);
  }

  for (const place of crowdedOut) {
    const [nearest] = [...pins].sort(
      (a, b) => between(a.tip, place) - between(b.tip, place),
    );
    nearest?.places.push(place);
  }
  return pins;
}
