import { randomUUID } from 'node:crypto';
import { addStaff as employ } from '../../../server/src/accounts/staff';
import { User } from '../../../server/src/db/models';
import { clientFor, ok, outcome } from '../support/client';
import {
  addFob,
  addOwner,
  addPartner,
  addStaff,
  newEmail,
} from '../support/rows';
import { useServer } from '../support/server';
import { inTurn, outcomeOfWork } from './inTurn';
import { operatorOf } from './operator';

const server = useServer();
const operator = operatorOf(server);
let shop;

beforeAll(async () => {
  shop = await addPartner({ name: 'Lavandaria Norte' });
});

const add = (email, partnerId = shop.id) => [
  'staff',
  'add',
  email,
  '--partner',
  partnerId,
];

describe('staff add', () => {
  test('creates the account of a new address, and may be repeated', async () => {
    expect(await operator.json(...add(' Norte@Example.test '))).toMatchObject({
      email: 'norte@example.test',
      role: 'partner_staff',
      partner: { id: shop.id },
      hasPassword: false,
    });
    expect(await operator.text(...add('norte@example.test'))).toContain(
      'staff of Lavandaria Norte',
    );
  });

  test('shuts out whoever signed up with the address without proving it', async () => {
    const { baseURL } = server;
    const login = { email: newEmail(), password: 'a squatter’s long password' };
    const { token } = await ok(clientFor({ baseURL }).signUp(login));
    await operator.json(...add(login.email));
    expect(await outcome(clientFor({ baseURL }, token).listHeldFobs())).toBe(
      'unauthenticated',
    );
    expect(await outcome(clientFor({ baseURL }).signIn(login))).toBe(
      'bad_credentials',
    );
  });

  test('refuses an owner until their keys are archived', async () => {
    const owner = await addOwner(server);
    const { id } = await ok(
      owner.addKey({ label: 'Flat', fobCode: await addFob() }),
    );
    expect(await operator.mistake(...add(owner.email))).toContain(
      'keys that aren’t archived',
    );

    await ok(owner.archiveKey({ id }));
    await operator.json(...add(owner.email));
    expect(await outcome(owner.listHeldFobs())).toBe('ok');
  });

  test.each([
    ['key', 'job', 'wrong_state'],
    ['job', 'key', 'forbidden'],
  ])(
    'a new %s that races ahead of a new %s rules it out',
    async (first, second, expected) => {
      const [owner, fobCode] = [await addOwner(server), await addFob()];
      const rivals = {
        key: () => outcome(owner.addKey({ label: 'Flat', fobCode })),
        job: () =>
          outcomeOfWork(employ(server.context.db, owner.email, shop.id)),
      };
      expect(
        await inTurn(server, owner, rivals[first], rivals[second]),
      ).toEqual(['ok', expected]);
    },
  );

  test('refuses another partner’s staff', async () => {
    const { email } = await addStaff(server);
    expect(await operator.mistake(...add(email))).toContain(
      'works for Café Aurora',
    );
  });

  test('makes no account for an unknown partner', async () => {
    const email = newEmail();
    expect(await operator.mistake(...add(email, randomUUID()))).toContain(
      'No partner',
    );
    expect(await User.count({ where: { email } })).toBe(0);
  });
});

describe('staff remove', () => {
  test('closes the counter on a phone that is signed in', async () => {
    const staff = await addStaff(server);
    expect(
      await operator.json('staff', 'remove', staff.email.toUpperCase()),
    ).toMatchObject({ id: staff.id, role: 'owner', partner: null });
    expect(await outcome(staff.listHeldFobs())).toBe('forbidden');
  });

  test('refuses someone who is not staff', async () => {
    const { email } = await addOwner(server);
    expect(await operator.mistake('staff', 'remove', email)).toContain(
      `${email} is not staff`,
    );
  });
});
