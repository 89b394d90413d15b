import type { PartnerMapProps } from '../../services/map';
import { flatten, middleOf, type Spot } from './globe';
import { placePins, type Box, type Pin } from './placePins';

export interface PlotLayout {
  centre: Spot;
  pins: Pin[];
  /** A round distance for rings and grid lines, and its length as drawn. */
  step: { km: number; length: number };
}

/** A pin stands above its place, so the top needs more room. */
const MARGIN = { side: 36, top: 54, bottom: 20 };
/** The plot never zooms in further than to show this much. */
const LEAST_SPAN_KM = 0.4;
const LEAST_STEP_LENGTH = 44;

const spanOf = (values: number[]) =>
  Math.max(LEAST_SPAN_KM, Math.max(...values) - Math.min(...values));

/** The next of 1, 2, 5, 10, 20, 50 and so on. */
function roundUp(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([1, 2, 5].find((factor) => factor * power >= value) ?? 10);
}

/** Zooms in as far as it can with the centre and every pin inside `box`. */
export function layOutPlot(
  {
    centre,
    centredOnUser,
    partners,
  }: Pick<PartnerMapProps, 'centre' | 'centredOnUser' | 'partners'>,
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
    pins: placePins(
      flat.map(({ partner, x, y }) => ({
        partner,
        x: origin.x + x * perKm,
        y: origin.y + y * perKm,
      })),
      box,
      centredOnUser ? origin : null,
    ),
  };
}
