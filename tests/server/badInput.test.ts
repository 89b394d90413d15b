import { ROUTES } from '../../core/api/routes';
import { sampleCalls } from './support/samples';
import { useServer } from './support/server';

const server = useServer();
let stage;

beforeAll(async () => {
  stage = await sampleCalls(server);
});

const routesWhere = (wanted) =>
  Object.keys(ROUTES).filter((name) => wanted(ROUTES[name]));

/** The route's sample call, with some of it replaced. */
async function send(name, { fields, body, headers, ...replaced }) {
  const { method, path, access } = ROUTES[name];
  const { id, ...input } = { ...stage.samples[name], ...fields, ...replaced };
  const { token } = access === 'staff' ? stage.staff : stage.owner;
  const pairs = Object.entries(input).flatMap(([field, value]) =>
    [value ?? []].flat().map((each) => [field, each]),
  );
  const query = method === 'get' ? `?${new URLSearchParams(pairs)}` : '';

  const response = await fetch(
    server.baseURL + path.replace(':id', id) + query,
    {
      method: method.toUpperCase(),
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body: method === 'get' ? undefined : (body ?? JSON.stringify(input)),
    },
  );
  return { status: response.status, ...(await response.json()) };
}

const invalid = (field) => ({
  status: 400,
  error: 'invalid',
  reason: expect.stringMatching(`^${field}[.\\w]*: \\w`),
});

describe.each(routesWhere(({ method }) => method !== 'get'))(
  'the body of %s',
  (name) => {
    test('may not be broken JSON, or JSON of another shape', async () => {
      for (const body of ['{"code": "T7MK', '[]', '"text"', 'null', '\0']) {
        expect(await send(name, { body })).toEqual(invalid('body'));
      }
    });

    test('may not be in an encoding that can’t be read', async () => {
      for (const headers of [
        { 'Content-Encoding': 'gzip' },
        { 'Content-Type': 'application/json; charset=ebcdic' },
      ]) {
        expect(await send(name, { headers })).toEqual(invalid('body'));
      }
    });

    test('may not be over the limit', async () => {
      expect(
        await send(name, { fields: { padding: 'x'.repeat(17_000) } }),
      ).toEqual({
        status: 413,
        error: 'too_large',
        reason: 'The request is larger than 16 kB',
      });
    });
  },
);

const takesInput = routesWhere(({ input }) => input !== ROUTES.health.input);

test.each(takesInput)('%s names a field of the wrong type', async (name) => {
  const wrong =
    ROUTES[name].method === 'get' ? [['1', '2']] : [7, ['x'], { $gt: '' }];
  const fields = Object.keys(stage.samples[name]).filter(
    (field) => field !== 'id',
  );
  expect(fields).not.toEqual([]);
  for (const field of fields) {
    for (const value of wrong) {
      expect(await send(name, { fields: { [field]: value } })).toEqual(
        invalid(field),
      );
    }
  }
});

test('NUL, half an emoji and overlong text are refused by name in every field', async () => {
  for (const name of takesInput) {
    // Passwords and tokens are only ever hashed, so they may hold anything.
    const fields = Object.keys(stage.samples[name]).filter(
      (field) => !/^id$|password|token/i.test(field),
    );
    const values = [
      'a\0b',
      'x'.repeat(13_000),
      ...(ROUTES[name].method === 'get' ? [] : ['\ud83d']),
    ];
    for (const field of fields) {
      for (const value of values) {
        expect(await send(name, { fields: { [field]: value } })).toEqual(
          invalid(field),
        );
      }
    }
  }
});

test.each(routesWhere(({ path }) => path.includes(':id')))(
  '%s finds nothing under a bad id',
  async (name) => {
    for (const id of [
      '1',
      '%00',
      '%E0%A4%A',
      "' OR 1=1 --",
      crypto.randomUUID(),
    ]) {
      expect(await send(name, { id })).toMatchObject({
        status: 404,
        error: 'not_found',
      });
    }
  },
);

test.each([
  ['listMovements', 'cursor', 'nonsense'],
  ['listMovements', 'cursor', '2027-01-08T15:00:00.000Z_1'],
  [
    'listMovements',
    'cursor',
    `0000-01-01T00:00:00.000Z_${crypto.randomUUID()}`,
  ],
  ['listMovements', 'limit', ''],
  ['listMovements', 'limit', '201'],
  ['listMovements', 'limit', '1.5'],
  ['listMovements', 'from', '2027-02-30T00:00:00Z'],
  ['searchPartners', 'lat', ''],
  ['searchPartners', 'lat', '91'],
  ['searchPartners', 'lng', undefined],
  ['searchPartners', 'radius', '101'],
  ['searchPartners', 'city', ' '],
  ['issueCode', 'expiresAt', '2027-01-08T15:00:00'],
  ['issueCode', 'validFrom', '0000-01-01T00:00:00+14:00'],
  ['issueCode', 'type', 'return'],
])('%s refuses the %s %j', async (name, field, value) => {
  expect(await send(name, { fields: { [field]: value } })).toEqual(
    invalid(field),
  );
});

test('a missing body names the first missing field', async () => {
  expect(await send('addKey', { body: '' })).toEqual(invalid('label'));
});

test('people’s text stays text', async () => {
  const label = `'; -- $1 $label :x ? \\ "<b>" 🔑`;
  expect(await send('updateKey', { fields: { label } })).toMatchObject({
    label,
  });
  expect((await send('confirmCode', {})).status).toBe(200);
  const { notifications } = await send('listNotifications', {});
  expect(notifications[0].title).toBe(`${label} picked up`);
});
