import fc from 'fast-check';
import { expireCodes } from '../../server/src/codes/expire';
import { ok } from './support/client';
import { addFob, addOwner, addPartner, addStaff } from './support/rows';
import { useServer } from './support/server';
import { expireIn, tally, times } from './support/stage';
import { homedKey, inHours } from './support/steps';

const server = useServer();

const LABEL = 'Private label';
const NICKNAME = 'Private nickname';

/** The spec's allowed moves, written apart from core so as to check it. */
const MOVES = {
  deposit: { from: ['with_owner', 'with_recipient'], to: 'at_partner' },
  pickup: { from: ['at_partner'], to: 'with_recipient' },
  return: { from: ['with_recipient'], to: 'at_partner' },
  reclaimKey: { from: ['with_recipient'], to: 'with_owner' },
  archiveKey: { from: ['with_owner'], to: 'archived' },
};

const movesSeen = [];

function move(key, name, shop = null) {
  expect(MOVES[name].from).toContain(key.state);
  key.state = MOVES[name].to;
  key.shop = key.state === 'at_partner' ? shop : null;
  key.returnCode = null;
  movesSeen.push(name);
}

function remember(key, { status, body }) {
  if (status !== 201) return null;
  const back = body.returnCode && {
    id: body.returnCodeId,
    code: body.returnCode,
  };
  const code = { ...body, back };
  key.codes.unshift(...(back ? [code, back] : [code]));
  return code;
}

async function issueFor({ owner, key }, type, allowReturn) {
  const terms = { type, expiresAt: inHours(1), recipientNickname: NICKNAME };
  allowReturn &&= type === 'pickup';
  return remember(
    key,
    await owner.issueCode({ id: key.id, ...terms, allowReturn }),
  );
}

async function atCounter(
  { shop, key, toStaff },
  button,
  code,
  fobCode = key.fobCode,
) {
  const reply = await shop[button]({ fobCode, code: code?.code ?? '22222222' });
  toStaff.push(reply.body);
  expect([200, 409]).toContain(reply.status);
  if (reply.status !== 200) return;

  expect(code.over).toBeUndefined();
  expect(fobCode).toBe(key.fobCode);
  const { action } = reply.body;
  if (action === 'pickup') expect(key.shop).toBe(shop);
  if (action === 'return') expect(key.returnCode).toBe(code);
  if (button === 'validateCode') return;

  move(key, action, shop);
  code.over = true;
  key.returnCode = code.back;
  key.history.unshift(action);
}

async function ownerMove({ owner, key }, name) {
  const { status } = await owner[name]({ id: key.id });
  expect(status).toBe(MOVES[name].from.includes(key.state) ? 200 : 409);
  if (status === 200) move(key, name);
}

const ACTIONS = {
  /** What would usually come next, so that sequences reach the deep states. */
  proceed: async (turn) => {
    const { key, flag } = turn;
    const type = key.state === 'at_partner' ? 'pickup' : 'deposit';
    const code = (flag && key.returnCode) || (await issueFor(turn, type, true));
    await atCounter(turn, 'confirmCode', code);
  },
  issueDeposit: (turn) => issueFor(turn, 'deposit', false),
  issuePickup: (turn) => issueFor(turn, 'pickup', turn.flag),
  validate: (turn) => atCounter(turn, 'validateCode', turn.code),
  confirm: (turn) => atCounter(turn, 'confirmCode', turn.code),
  wrongFobs: (turn) =>
    times(turn.flag ? 5 : 1, () =>
      atCounter(turn, 'confirmCode', turn.code, 'KG-2222-2222'),
    ),
  revoke: async ({ owner, code }) => {
    if ((await owner.revokeCode({ id: code?.id })).status === 200)
      code.over = true;
  },
  replace: async ({ owner, key, code }) => {
    const fresh = remember(key, await owner.replaceCode({ id: code?.id }));
    if (!fresh) return;
    expect(code.over).toBeUndefined();
    code.over = true;
    if (key.returnCode === code) key.returnCode = fresh;
  },
  expire: async ({ code, flag }) => {
    if (!code) return;
    await expireIn(-1, code);
    code.over = true;
    if (flag) await expireCodes(server.context.db);
  },
  reclaim: (turn) => ownerMove(turn, 'reclaimKey'),
  archive: (turn) => turn.flag && ownerMove(turn, 'archiveKey'),
};

const turns = fc.array(
  fc.record({
    action: fc.oneof(
      fc.constantFrom('proceed', 'proceed', 'confirm'),
      fc.constantFrom(...Object.keys(ACTIONS)),
    ),
    key: fc.nat(2),
    shop: fc.constantFrom(0, 0, 0, 1),
    code: fc.nat(3),
    flag: fc.boolean(),
  }),
  { maxLength: 50, size: 'max' },
);

async function checkAgreement({ owner, keys, shops, toStaff }) {
  for (const key of keys) {
    const { state, currentPartner } = await ok(owner.getKey({ id: key.id }));
    const { movements } = await ok(owner.listMovements({ keyId: key.id }));
    expect([state, currentPartner?.id]).toEqual([
      key.state,
      key.shop?.partner.id,
    ]);
    expect(movements.map(({ type }) => type)).toEqual(key.history);
  }

  const { transactionsUsed } = await ok(owner.getPlan());
  expect(transactionsUsed).toBe(keys.flatMap((key) => key.history).length);

  for (const shop of shops) {
    const there = keys
      .filter((key) => key.shop === shop)
      .map((key) => key.fobCode);
    const shelf = await ok(shop.listHeldFobs());
    const account = await ok(shop.getAccount());
    expect(shelf.fobs.map((fob) => fob.fobCode).sort()).toEqual(there.sort());
    expect(account.partner.freeSlots).toBe(Math.max(0, 2 - there.length));
    toStaff.push(shelf, account);
  }

  const ids = keys.flatMap((key) => [key, ...key.codes]).map(({ id }) => id);
  for (const secret of [owner.id, owner.email, LABEL, NICKNAME, ...ids]) {
    expect(JSON.stringify(toStaff)).not.toContain(secret);
  }
}

test('after any sequence of actions, keys, history, usage and counters agree', async () => {
  await fc.assert(
    fc.asyncProperty(turns, async (sequence) => {
      const owner = await addOwner(server);
      const shops = await times(2, async () =>
        addStaff(server, await addPartner({ capacity: 2 })),
      );
      const keys = await times(3, async () => ({
        ...(await homedKey(owner, shops[0], await addFob(), LABEL)),
        codes: [],
        history: [],
      }));
      const toStaff = [];

      for (const { action, flag, ...picks } of sequence) {
        const key = keys[picks.key];
        const turn = { owner, toStaff, flag, key, shop: shops[picks.shop] };
        await ACTIONS[action]({ ...turn, code: key.codes[picks.code] });
      }
      await checkAgreement({ owner, keys, shops, toStaff });
    }),
    { seed: 20270107, numRuns: 30 },
  );

  // The sequences did get somewhere.
  expect(Object.keys(tally(movesSeen)).sort()).toEqual(
    Object.keys(MOVES).sort(),
  );
}, 300_000);
