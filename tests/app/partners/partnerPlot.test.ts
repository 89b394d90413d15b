import fc from 'fast-check';
import { distanceKm } from '../../../core/geo';
import { circleAround, flatten } from '../../../src/components/partners/globe';
import { layOutPlot } from '../../../src/components/partners/plotLayout';

const BOX = { width: 358, height: 240 };
const LISBOA = { lat: 38.71, lng: -9.14 };

const partnersAt = (points) =>
  points.map((point, index) => ({ ...point, id: String(index) }));

test('a shop just over the date line lies a short way east', () => {
  const { x, y } = flatten({ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 });
  expect(x).toBeCloseTo(2.22, 2);
  expect(y).toBeCloseTo(0);
});

test('north is up', () => {
  expect(flatten(LISBOA, { ...LISBOA, lat: 38.72 }).y).toBeCloseTo(-1.11, 2);
});

test('a city on the date line has its middle there', () => {
  const { centre, radiusKm } = circleAround([
    { lat: 0, lng: 179.98 },
    { lat: 0, lng: -179.96 },
  ]);
  expect(centre.lng).toBeCloseTo(-179.99);
  expect(radiusKm).toBeCloseTo(3.34, 2);
});

test('a single shop right where the user stands still gets a scale', () => {
  const { pins, centre, step } = layOutPlot(
    { centre: LISBOA, partners: partnersAt([LISBOA]) },
    BOX,
  );
  expect(pins.map(({ tip }) => tip)).toEqual([centre]);
  expect(step.km).toBe(0.2);
});

test('three shops at one address get a pin each', () => {
  const partners = partnersAt([LISBOA, LISBOA, LISBOA]);
  expect(layOutPlot({ centre: LISBOA, partners }, BOX).pins).toHaveLength(3);
});

test('anywhere on Earth, every partner is drawn to scale under a pin that can be tapped', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const offsets = fc.array(fc.tuple(degrees(0.2), degrees(0.2)), {
    minLength: 1,
    maxLength: 100,
    size: 'max',
  });
  const centres = fc.record({
    lat: degrees(89),
    lng: fc.oneof(degrees(180), fc.constant(180)),
  });
  const boxes = fc.constantFrom(BOX, { width: 288, height: 168 });

  fc.assert(
    fc.property(centres, offsets, boxes, (centre, around, box) => {
      const partners = partnersAt(
        around.map(([north, east]) => ({
          lat: centre.lat + north,
          lng: ((centre.lng + east + 540) % 360) - 180,
        })),
      );
      const plot = layOutPlot({ centre, partners }, box);

      const places = plot.pins.flatMap((pin) => pin.places);
      expect(places.map(({ partner }) => partner.id).sort()).toEqual(
        partners.map(({ id }) => id).sort(),
      );
      for (const { x, y, partner } of places) {
        const steps =
          Math.hypot(x - plot.centre.x, y - plot.centre.y) / plot.step.length;
        expect(steps * plot.step.km).toBeCloseTo(distanceKm(centre, partner));
      }

      const tips = plot.pins.map(({ tip }) => tip);
      for (const { x, y } of tips) {
        expect(
          Math.min(x - 22, box.width - 22 - x, y - 44, box.height - y),
        ).toBeGreaterThanOrEqual(0);
        expect(
          tips.filter(
            (tip) => Math.abs(tip.x - x) < 44 && Math.abs(tip.y - y) < 44,
          ),
        ).toHaveLength(1);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
