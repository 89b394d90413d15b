import { randomUUID } from 'node:crypto';
import { typedTimeZone } from '../../../server/src/operator/timeZone';
import { ok } from '../support/client';
import { addOwner, addPartner } from '../support/rows';
import { useServer } from '../support/server';
import { operatorOf } from './operator';

const server = useServer();
const operator = operatorOf(server);

test('partners add takes negative coordinates, and owners find the partner', async () => {
  const partner = await operator.json(
    ...['partners', 'add', '--name', ' Kiosco  $1 '],
    ...['--city', 'Montevideo', '--address', 'Sarandí 500'],
    ...['--lat', '−34.9075,', '--lng', '-56.2034', '--hours', '24/7'],
    ...['--time-zone', 'america/montevideo', '--capacity', '12'],
  );
  expect(partner).toEqual({
    id: expect.any(String),
    name: 'Kiosco $1',
    city: 'Montevideo',
    address: 'Sarandí 500',
    lat: -34.9075,
    lng: -56.2034,
    hours: '24/7',
    timeZone: 'America/Montevideo',
    active: true,
    capacity: 12,
    freeSlots: 12,
  });
  const owner = await addOwner(server);
  expect(await ok(owner.searchPartners({ city: 'monte' }))).toEqual({
    partners: [partner],
  });
});

test('partners update changes what is named, and no more', async () => {
  const { id, name, hours } = await addPartner({ held: 5 });
  const update = ['partners', 'update', id.toUpperCase()];
  expect(
    await operator.json(...update, '--active', 'false', '--capacity', '3'),
  ).toMatchObject({
    id,
    name,
    hours,
    active: false,
    capacity: 3,
    freeSlots: 0,
  });

  const table = await operator.text(
    ...update,
    '--active',
    'true',
    '--city',
    'Évora',
  );
  expect(table).toMatch(/Free slots +0 of 3/);
  const owner = await addOwner(server);
  expect(await ok(owner.searchPartners({ city: 'evora' }))).toMatchObject({
    partners: [{ id }],
  });
});

test('partners update refuses an unknown id', async () => {
  const id = randomUUID();
  expect(
    await operator.mistake('partners', 'update', id, '--capacity', '3'),
  ).toContain(`No partner has the id ${id}`);
});

test('partners list has every partner, inactive ones too', async () => {
  const { id } = await addPartner({ city: 'Aachen', active: false });
  for (let count = 0; count < 110; count++) await addPartner();

  const partners = await operator.json('partners', 'list');
  expect(partners.length).toBeGreaterThan(110);
  expect(partners[0]).toMatchObject({ id, active: false });

  const table = await operator.text('partners', 'list');
  expect(table.match(/[\da-f-]{36}/g)).toEqual(
    partners.map((partner) => partner.id),
  );
  expect(table).toMatch(new RegExp(`${id}.*Aachen.*inactive`));
});

test.each([
  ['EUROPE/LISBON', 'Europe/Lisbon'],
  [' america/new york ', 'America/New_York'],
  ['america/port-au-prince', 'America/Port-au-Prince'],
  ['america/argentina/buenos_aires', 'America/Argentina/Buenos_Aires'],
  ['europe/kyiv', 'Europe/Kyiv'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the time zone %j is stored as %s', (typed, stored) => {
  expect(typedTimeZone.parse(typed)).toBe(stored);
});
