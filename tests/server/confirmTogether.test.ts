import { attemptFrom } from '../../server/src/counter/attempt';
import { confirmTogether } from '../../server/src/counter/confirmTogether';
import { withOwnerLock } from '../../server/src/db/locks';
import { Partner, User } from '../../server/src/db/models';
import { ok } from './support/client';
import { addFob, addPartner, addStaff } from './support/rows';
import { useServer } from './support/server';
import { keyAtShop, keyWithOwner, tally, times } from './support/stage';
import { homedKey, inHours, issue, shown } from './support/steps';

const server = useServer();

async function withCode(stage, type = 'deposit', terms = {}) {
  const { owner, staff, key } = await stage;
  return { owner, staff, key, code: await issue(owner, key, type, terms) };
}

/** Starts them all in one tick, so that they do share a transaction. */
function pressAtOnce(visits) {
  const confirm = confirmTogether(server.context);
  return visits.map(({ staff, key, code, press }) =>
    confirm(
      attemptFrom(server.context.hasher, 'confirm', {
        caller: { userId: staff.id, partnerId: staff.partner.id },
        input: shown(key, code),
        idempotencyKey: press,
      }),
    ).then(
      ({ action }) => action,
      (error) => error.refusal?.error ?? error.message,
    ),
  );
}

const outcomesOf = (visits) => Promise.all(pressAtOnce(visits));

test('each Confirm gets its own outcome, and the good ones share a transaction', async () => {
  const deposit = await withCode(keyWithOwner(server));
  const pickup = await withCode(keyAtShop(server), 'pickup', {
    allowReturn: true,
  });
  const [wrongFob, guess, paused] = await times(3, () =>
    withCode(keyWithOwner(server)),
  );
  await User.update(
    { counterPausedUntil: inHours(1) },
    { where: { id: paused.staff.id } },
  );

  expect(
    await outcomesOf([
      { ...guess, code: { code: '22222222' } },
      deposit,
      { ...wrongFob, key: deposit.key },
      paused,
      pickup,
    ]),
  ).toEqual([
    'code_unknown',
    'deposit',
    'fob_mismatch',
    'rate_limited',
    'pickup',
  ]);

  const keys = await Promise.all(
    [guess, deposit, wrongFob, paused, pickup].map(({ owner, key }) =>
      ok(owner.getKey({ id: key.id })),
    ),
  );
  expect(
    keys.map(({ state, codes: [code] }) => [
      state,
      code.type,
      code.status,
      code.failedAttempts,
    ]),
  ).toEqual([
    ['with_owner', 'deposit', 'active', 1],
    ['at_partner', 'deposit', 'used', 0],
    ['with_owner', 'deposit', 'active', 1],
    ['with_owner', 'deposit', 'active', 0],
    ['with_recipient', 'return', 'active', 0],
  ]);

  const [transactions] = await server.context.db.query(
    'SELECT DISTINCT xmin::text FROM movements WHERE code_id = ANY ($1)',
    { bind: [[deposit.code.id, pickup.code.id]] },
  );
  expect(transactions).toHaveLength(1);
});

test('one code at several shops moves the key once', async () => {
  const visit = await withCode(keyWithOwner(server));
  const visits = await times(4, async () => ({
    ...visit,
    staff: await addStaff(server),
  }));
  expect(tally(await outcomesOf(visits))).toEqual({ deposit: 1, code_used: 3 });
});

test('one press several times over succeeds each time, and counts once', async () => {
  const visit = { ...(await withCode(keyWithOwner(server))), press: 'one' };
  expect(tally(await outcomesOf([visit, visit, visit]))).toEqual({
    deposit: 3,
  });
  expect((await ok(visit.owner.getPlan())).transactionsUsed).toBe(1);
});

test('a shop’s last two slots go to two deposits', async () => {
  const partner = await addPartner({ capacity: 2 });
  const visits = await times(4, async () =>
    withCode(keyWithOwner(server, await addStaff(server, partner))),
  );
  expect(tally(await outcomesOf(visits))).toEqual({
    deposit: 2,
    partner_full: 2,
  });
});

test('two keys of one owner are two transactions of the plan', async () => {
  const first = await withCode(keyWithOwner(server));
  const { owner } = first;
  const staff = await addStaff(server);
  const second = await withCode({
    owner,
    staff,
    key: await homedKey(owner, staff, await addFob()),
  });

  expect(await outcomesOf([first, second])).toEqual(['deposit', 'deposit']);
  expect((await ok(owner.getPlan())).transactionsUsed).toBe(2);
});

test('an owner whose lock is taken holds up nobody else', async () => {
  const [busy, free] = await times(2, () => withCode(keyWithOwner(server)));
  let outcomes;
  await withOwnerLock(server.context.db, busy.owner.id, async () => {
    outcomes = pressAtOnce([busy, free]);
    expect(await outcomes[1]).toBe('deposit');
  });
  expect(await outcomes[0]).toBe('deposit');
});

test('a Confirm that breaks a constraint fails alone', async () => {
  const broken = await withCode(keyAtShop(server), 'pickup');
  const sound = await withCode(keyWithOwner(server));
  await Partner.update({ held: 0 }, { where: { id: broken.staff.partner.id } });

  expect(await outcomesOf([broken, sound])).toEqual([
    expect.stringContaining('partners_held_check'),
    'deposit',
  ]);
});
