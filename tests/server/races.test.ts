import { setTimeout as sleep } from 'node:timers/promises';
import { withConnection } from '../../dev/database';
import { expireCodes } from '../../server/src/codes/expire';
import { withOwnerLock } from '../../server/src/db/locks';
import { AccessCode, Movement, Notification } from '../../server/src/db/models';
import { ok, outcome } from './support/client';
import { createTestDatabase, dropDatabase } from './support/database';
import { useDeployment } from './support/deployment';
import { eventually } from './support/eventually';
import { waitingForLocks, whileShut } from './support/locks';
import { spawnServer } from './support/processes';
import { addFob, addOwner, addPartner, addStaff } from './support/rows';
import {
  expireIn,
  keyAtShop,
  keyWithOwner,
  tally,
  times,
  via,
} from './support/stage';
import { homedKey, inHours, issue, shown } from './support/steps';

const deployment = useDeployment();
let servers, first;

beforeAll(async () => {
  servers = await times(2, () => spawnServer(deployment.environment));
  [first] = servers;
});

/** Spreads a race's callers over the two processes. */
const on = (index, person) => via(servers[index % 2], person);

/**
 * Leaves nothing to timing: the table that the calls must write to stays shut
 * until several are waiting, so they overlap unless a lock keeps them apart.
 * Resolves to their outcomes, in order.
 */
async function race(table, calls) {
  const running = [];
  await whileShut(deployment.db, table, async () => {
    running.push(outcome(calls[0]()));
    await waitingForLocks(deployment.db, 1);
    running.push(...calls.slice(1).map((call) => outcome(call())));
    await waitingForLocks(deployment.db, Math.min(calls.length, 8));
  });
  return Promise.all(running);
}

const crowd = async (table, count, call) =>
  tally(await race(table, await times(count, (index) => () => call(index))));

const movementsBy = (code) => Movement.count({ where: { codeId: code.id } });

test('50 confirms of one code: one movement, and 49 times "Code already used"', async () => {
  const { owner, key } = await keyWithOwner(first);
  const code = await issue(owner, key, 'deposit');
  const shops = await times(10, () => addStaff(first));

  expect(
    await crowd('movements', 50, (n) =>
      on(n, shops[n % 10]).confirmCode({
        ...shown(key, code),
        press: `press ${n}`,
      }),
    ),
  ).toEqual({ ok: 1, code_used: 49 });
  expect(await movementsBy(code)).toBe(1);
  expect((await ok(owner.getPlan())).transactionsUsed).toBe(1);
});

test('one press sent 20 times: 20 successes, one movement', async () => {
  const { owner, staff, key } = await keyAtShop(first);
  const code = await issue(owner, key, 'pickup');

  expect(
    await crowd('movements', 20, (n) =>
      on(n, staff).confirmCode({ ...shown(key, code), press: 'the one press' }),
    ),
  ).toEqual({ ok: 20 });
  expect(await movementsBy(code)).toBe(1);
});

test('several pickup codes for one key: one wins', async () => {
  const { owner, staff, key } = await keyAtShop(first);
  const codes = await times(10, () => issue(owner, key, 'pickup'));

  expect(
    await crowd('movements', 10, (n) =>
      on(n, staff).confirmCode(shown(key, codes[n])),
    ),
  ).toEqual({ ok: 1, key_not_here: 9 });
});

test('deposits racing for a shop’s last slot: one wins', async () => {
  const partner = await addPartner({ capacity: 1 });
  const visits = await times(10, async () => {
    const { owner, staff, key } = await keyWithOwner(
      first,
      await addStaff(first, partner),
    );
    return { staff, entered: shown(key, await issue(owner, key, 'deposit')) };
  });

  expect(
    await crowd('movements', 10, (n) =>
      on(n, visits[n].staff).confirmCode(visits[n].entered),
    ),
  ).toEqual({ ok: 1, partner_full: 9 });
  expect((await ok(visits[0].staff.listHeldFobs())).fobs).toHaveLength(1);
});

describe.each([
  [
    'wrong fobs',
    (_key, { code }) => ({ fobCode: 'KG-2222-2222', code }),
    { fob_mismatch: 5, code_revoked: 15 },
  ],
  [
    'different guesses',
    ({ fobCode }, _code, n) => ({
      fobCode,
      code: `2222222${'ABCDEFGHJKMNPQRSTUVW'[n]}`,
    }),
    { code_unknown: 20 },
  ],
])('20 %s at once', (_what, entered, outcomes) => {
  test('five counted, one revocation, one notification', async () => {
    const { owner, key } = await keyWithOwner(first);
    const code = await issue(owner, key, 'deposit');
    const shops = await times(20, () => addStaff(first));

    expect(
      await crowd('access_codes', 20, (n) =>
        on(n, shops[n]).validateCode(entered(key, code, n)),
      ),
    ).toEqual(outcomes);
    expect((await ok(owner.getKey({ id: key.id }))).codes).toMatchObject([
      { status: 'revoked', failedAttempts: 5 },
    ]);
    expect((await ok(owner.listNotifications())).notifications).toMatchObject([
      { event: 'failed_attempts' },
    ]);
  });
});

test('40 guesses at once from one staff account: 30 are answered', async () => {
  const staff = await addStaff(first);
  const guess = { fobCode: 'KG-2222-2222', code: '22222222' };
  expect(
    await crowd('counter_presses', 40, (n) => on(n, staff).validateCode(guess)),
  ).toEqual({ code_unknown: 30, rate_limited: 10 });
});

test('codes created at once never pass the plan’s limit', async () => {
  const owner = await addOwner(first, { plan: 'free' });
  const { id } = await homedKey(owner, await addStaff(first), await addFob());
  const terms = { id, type: 'deposit', expiresAt: inHours(1) };

  expect(
    await crowd('access_codes', 12, (n) => on(n, owner).issueCode(terms)),
  ).toEqual({ ok: 4, transaction_limit: 8 });
});

test('keys created at once never pass the plan’s limit', async () => {
  const owner = await addOwner(first, { plan: 'flexible' });
  const fobs = await times(12, addFob);

  expect(
    await crowd('keys', 12, (n) =>
      on(n, owner).addKey({ label: 'Flat', fobCode: fobs[n] }),
    ),
  ).toEqual({ ok: 3, key_limit: 9 });
});

test('owners racing for one fob: one links it', async () => {
  const owners = await times(10, () => addOwner(first));
  const fobCode = await addFob();

  expect(
    await crowd('keys', 10, (n) =>
      on(n, owners[n]).addKey({ label: 'Flat', fobCode }),
    ),
  ).toEqual({ ok: 1, fob_linked: 9 });
});

describe.each([
  [
    'revoke',
    (owner, _key, code) => owner.revokeCode({ id: code.id }),
    'wrong_state',
    'code_revoked',
  ],
  [
    'replace',
    (owner, _key, code) => owner.replaceCode({ id: code.id }),
    'wrong_state',
    'code_revoked',
  ],
  [
    'archive',
    (owner, key) => owner.archiveKey({ id: key.id }),
    'wrong_state',
    'code_revoked',
  ],
  [
    'deletion',
    (owner) => owner.deleteAccount(),
    'keys_still_out',
    'code_unknown',
  ],
])('Confirm against %s', (_rival, act, tooLate, turnedAway) => {
  async function contest() {
    const { owner, staff, key } = await keyWithOwner(first);
    const code = await issue(owner, key, 'deposit');
    return {
      code,
      confirm: () => on(0, staff).confirmCode(shown(key, code)),
      rival: () => act(on(1, owner), key, code),
    };
  }

  test('the counter comes first and wins', async () => {
    const { code, confirm, rival } = await contest();
    expect(await race('access_codes', [confirm, rival])).toEqual([
      'ok',
      tooLate,
    ]);
    expect(await movementsBy(code)).toBe(1);
  });

  test('the owner comes first and wins', async () => {
    const { code, confirm, rival } = await contest();
    expect(await race('access_codes', [rival, confirm])).toEqual([
      'ok',
      turnedAway,
    ]);
    expect(await movementsBy(code)).toBe(0);
  });
});

test('an owner and a member of staff delete their accounts during a Confirm', async () => {
  const { owner, staff, key } = await keyAtShop(first);
  const code = await issue(owner, key, 'pickup');

  expect(
    await race('movements', [
      () => on(0, staff).confirmCode(shown(key, code)),
      () => on(1, owner).deleteAccount({ abandonKeys: true }),
      () => on(0, staff).deleteAccount(),
    ]),
  ).toEqual(['ok', 'ok', 'ok']);
  const anonymous = {
    partnerId: staff.partner.id,
    ownerId: null,
    staffUserId: null,
  };
  expect(await Movement.count({ where: anonymous })).toBe(2);
});

describe('Confirm against the expiry job', () => {
  const expiryNotices = (key) =>
    Notification.count({ where: { keyId: key.id, event: 'code_expired' } });

  test('a Confirm under way keeps its code', async () => {
    const { owner, staff, key } = await keyWithOwner(first);
    const code = await issue(owner, key, 'deposit');

    let confirming;
    await whileShut(deployment.db, 'movements', async () => {
      await expireIn(2500, code);
      confirming = outcome(staff.confirmCode(shown(key, code)));
      await sleep(2550);
      await expireCodes(deployment.db);
    });

    expect(await confirming).toBe('ok');
    expect((await AccessCode.findByPk(code.id)).status).toBe('used');
    expect(await expiryNotices(key)).toBe(0);
  });

  test('a code that runs out while Confirm waits is refused, and expired once', async () => {
    const { owner, staff, key } = await keyWithOwner(first);
    const code = await issue(owner, key, 'deposit');

    let confirming;
    await withOwnerLock(deployment.db, owner.id, async () => {
      await expireIn(1000, code);
      confirming = outcome(staff.confirmCode(shown(key, code)));
      await sleep(1050);
    });

    await eventually(async () => {
      await times(4, () => expireCodes(deployment.db));
      expect((await AccessCode.findByPk(code.id)).status).toBe('expired');
    });
    expect(await confirming).toBe('code_expired');
    expect(await expiryNotices(key)).toBe(1);
  });
});

test('two servers that start together migrate once', async () => {
  const DATABASE_URL = await createTestDatabase();
  const pair = await withConnection(DATABASE_URL, async (gate) => {
    // An uncommitted table of this name holds both at their first statement.
    await gate.query('BEGIN; CREATE TABLE migrations ()');
    const starting = times(2, () =>
      spawnServer({ ...deployment.environment, DATABASE_URL }),
    );
    await waitingForLocks(deployment.db, 2, gate.database);
    await gate.query('ROLLBACK');
    return starting;
  });

  const logs = await Promise.all(
    pair.map(async (server) => (await server.stop()).stdout),
  );
  await dropDatabase(DATABASE_URL);
  expect(logs.filter((log) => log.includes('"migrated"'))).toHaveLength(1);
});
