import fc from 'fast-check';
import { distanceKm } from '../../core/geo';
import { Partner } from '../../server/src/db/models';
import { ok } from './support/client';
import { addOwner, addPartner } from './support/rows';
import { useServer } from './support/server';

const server = useServer();
let owner;

beforeAll(async () => {
  owner = await addOwner(server);
});
beforeEach(() => Partner.destroy({ where: {} }));

const search = async (query) =>
  (await ok(owner.searchPartners(query))).partners;
const names = async (query) => (await search(query)).map(({ name }) => name);

async function addPartners(all) {
  for (const values of all) await addPartner(values);
}

describe('around a point', () => {
  test('lists active partners within 5 km, nearest first', async () => {
    await addPartners([
      { name: 'At the edge', lat: 0.0449, lng: 0 },
      { name: 'Here', lat: 0, lng: 0, capacity: 5, held: 2 },
      { name: 'Just beyond', lat: 0.045, lng: 0 },
      { name: 'In the box’s corner', lat: 0.04, lng: 0.04 },
      { name: 'Shut', lat: 0, lng: 0, active: false },
    ]);
    expect(await search({ lat: 0, lng: 0 })).toMatchObject([
      { name: 'Here', distanceKm: 0, freeSlots: 3 },
      { name: 'At the edge', distanceKm: expect.closeTo(4.99) },
    ]);
  });

  test.each([
    ['eastwards over the date line', [-16.8, 179.99], [-16.8, -179.99]],
    ['westwards over the date line', [-16.8, -180], [-16.8, 179.98]],
    ['over the North Pole', [89.99, 10], [89.99, -170]],
    ['from the South Pole', [-90, 0], [-89.98, 139]],
  ])('reaches %s', async (_, from, [lat, lng]) => {
    await addPartner({ name: 'Across', lat, lng });
    expect(await names({ lat: from[0], lng: from[1] })).toEqual(['Across']);
  });

  test('gives the hundred nearest, as measuring every partner would', async () => {
    const steps = fc.noBias(fc.integer({ min: 0, max: 1_000_000 }));
    const partners = fc
      .sample(fc.tuple(steps, steps), { seed: 1, numRuns: 200 })
      .map(([north, east], index) => ({
        name: `Shop ${index}`,
        lat: 69 + north / 1e6,
        lng: 18 + east / 1e6,
      }));
    await addPartners(partners);

    const from = { lat: 69.4, lng: 18.6 };
    for (const radius of [10, 25, 100]) {
      const expected = partners
        .filter((partner) => distanceKm(from, partner) <= radius)
        .sort((a, b) => distanceKm(from, a) - distanceKm(from, b))
        .slice(0, 100);
      expect(await search({ ...from, radius })).toMatchObject(expected);
    }
  });
});

describe('by city', () => {
  test.each([
    ['Tromsø', 'tromso'],
    ['Montreal', 'MONTRÉAL'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['Gießen', 'giessen'],
    ['Hà Nội', 'ha noi'],
    ['Saint-Étienne', 'saint etienne'],
    ['L’Aquila', "l'aquila"],
    ['Москва', 'МОСКВА'],
    ['Θεσσαλονίκη', 'ΘΕΣΣΑΛΟΝΙΚΗ'],
  ])('%s and %s find each other, whole or begun', async (one, other) => {
    await addPartners([{ city: one }, { city: other }, { city: 'Porto' }]);
    for (const city of [one, other, one.slice(0, 3), other.slice(0, 3)]) {
      const cities = (await search({ city })).map((partner) => partner.city);
      expect(cities.sort()).toEqual([one, other].sort());
    }
  });

  test.each([
    '%',
    '％',
    '_isboa',
    'L%a',
    '\\',
    "' OR true --",
    '$1',
    'isboa',
    '\u0301',
  ])('%s does not find Lisboa', async (city) => {
    await addPartner({ city: 'Lisboa' });
    expect(await search({ city })).toEqual([]);
  });

  test('% and _ find themselves', async () => {
    await addPartners([
      { name: 'Odd', city: '5%_\\ town' },
      { city: '500 town' },
    ]);
    expect(await names({ city: '5%_\\' })).toEqual(['Odd']);
  });

  test('lists the first hundred active partners by name', async () => {
    await addPartners([
      ...Array.from({ length: 100 }, (_, index) => ({ name: `Shop ${index}` })),
      { name: 'Évora Wines' },
      { name: 'bica' },
      { name: 'Adega', active: false },
    ]);
    const found = await names({ city: ' lisboa ' });
    expect(found).toHaveLength(100);
    expect(found.slice(0, 3)).toEqual(['bica', 'Évora Wines', 'Shop 0']);
  });
});

test('the indexes can be built with no search_path, as a restore does', async () => {
  const { db } = server.context;
  await addPartner();
  await db.query(`
    SET LOCAL search_path = '';
    UPDATE public.partners SET city = 'Tromsø', lat = 69;
    REINDEX TABLE public.partners`);
  expect(await search({ city: 'tromso' })).toHaveLength(1);
});
