import type { Partner } from '../../../core/api/partners';
import type { PartnerMapProps } from '../../services/map';
import { size } from '../../theme';
import { flatten, middleOf, type Spot } from './globe';

export interface Box {
  width: number;
  height: number;
}

export interface Place extends Spot {
  partner: Partner;
}

/** Places too close together for a pin each. The first is first in the list. */
export type Cluster = [Place, ...Place[]];

export interface PlotLayout {
  centre: Spot;
  clusters: Cluster[];
  /** A round distance for rings and grid lines, and its length as drawn. */
  step: { km: number; length: number };
}

/** A pin stands above its place, so the top needs more room. */
const MARGIN = { side: 36, top: 56, bottom: 24 };
/** The plot never zooms in further than to show this much. */
const LEAST_SPAN_KM = 0.4;
const LEAST_STEP_LENGTH = 48;
/** With more partners than this, pins keep further apart, or they would hide the map. */
const CROWD = 20;

const spanOf = (values: number[]) =>
  Math.max(LEAST_SPAN_KM, Math.max(...values) - Math.min(...values));

/** The next of 1, 2, 5, 10, 20, 50 and so on. */
function roundUp(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([1, 2, 5].find((factor) => factor * power >= value) ?? 10);
}

function gather(places: Place[]): Cluster[] {
  const gap = size.target * (places.length > CROWD ? 1.5 : 1);
  const clusters: Cluster[] = [];
  for (const place of places) {
    const near = clusters.find(
      ([{ x, y }]) =>
        Math.abs(x - place.x) < gap && Math.abs(y - place.y) < gap,
    );
    if (near) near.push(place);
    else clusters.push([place]);
  }
  return clusters;
}

/** Zooms in as far as it can with the centre and every pin inside `box`. */
export function layOutPlot(
  { centre, partners }: Pick<PartnerMapProps, 'centre' | 'partners'>,
  box: Box,
): PlotLayout {
  const flat = partners.map((partner) => ({
    partner,
    ...flatten(centre, partner),
  }));
  const xs = [0, ...flat.map(({ x }) => x)];
  const ys = [0, ...flat.map(({ y }) => y)];

  const width = Math.max(1, box.width - 2 * MARGIN.side);
  const height = Math.max(1, box.height - MARGIN.top - MARGIN.bottom);
  const perKm = Math.min(width / spanOf(xs), height / spanOf(ys));
  const origin = {
    x: MARGIN.side + width / 2 - middleOf(xs) * perKm,
    y: MARGIN.top + height / 2 - middleOf(ys) * perKm,
  };

  const km = roundUp(LEAST_STEP_LENGTH / perKm);
  return {
    centre: origin,
    step: { km, length: km * perKm },
    clusters: gather(
      flat.map(({ partner, x, y }) => ({
        partner,
        x: origin.x + x * perKm,
        y: origin.y + y * perKm,
      })),
    ),
  };
}
