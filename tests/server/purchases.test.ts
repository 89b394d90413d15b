import { randomUUID } from 'node:crypto';
import { startSubscription } from '../../core/subscription';
import { devReceiptVerifier } from '../../dev/server/receiptVerifier';
import { readDevReceipt, writeDevReceipt } from '../../dev/standIns/receipts';
import { Subscription } from '../../server/src/db/models';
import { ok, outcome } from './support/client';
import { dumpDatabase } from './support/database';
import { addFob, addOwner, addStaff } from './support/rows';
import { useServer } from './support/server';
import { tally, times } from './support/stage';
import { handOver, homedKey, inHours, issue, shown } from './support/steps';

const verify = jest.fn(devReceiptVerifier.verify);
const server = useServer({ receipts: { verify } });

const daysAgo = (days) => new Date(inHours(-24 * days));
const purchase = (plan, purchasedAt = new Date()) => ({
  plan,
  receipt: writeDevReceipt({ plan, id: randomUUID(), purchasedAt }),
});
const freeOwner = () => addOwner(server, { plan: 'free' });

/** An owner who bought Host five days ago, and has deposited a key since. */
async function payingHost() {
  const [owner, staff] = [await freeOwner(), await addStaff(server)];
  const bought = purchase('host', daysAgo(5));
  await ok(owner.choosePlan(bought));
  const key = await homedKey(owner, staff, await addFob());
  await handOver(owner, staff, key, 'deposit');
  return { owner, staff, key, bought };
}

function endPeriod(owner) {
  const { periodAnchor, periodStart, periodEnd } = startSubscription(
    'host',
    daysAgo(35),
  );
  return Subscription.update(
    { periodAnchor, periodStart, periodEnd },
    { where: { ownerId: owner.id } },
  );
}

test('a purchase starts its plan from the time of payment', async () => {
  const owner = await addOwner(server, {
    ...startSubscription('free', daysAgo(9)),
    transactionsUsed: 4,
  });
  const paidAt = daysAgo(1);
  const plan = await ok(owner.choosePlan(purchase('host', paidAt)));
  expect(plan).toMatchObject({
    plan: 'host',
    status: 'active',
    periodStart: paidAt.toISOString(),
    keyLimit: 5,
    transactionsUsed: 0,
  });
  expect(await ok(owner.getPlan())).toEqual(plan);
});

test.each([
  ['the store does not vouch for', { plan: 'pro', receipt: 'forged' }],
  ['is for a cheaper plan', { ...purchase('flexible'), plan: 'pro' }],
  ['paid for a month that has passed', purchase('pro', daysAgo(32))],
  ['is older than the current plan', purchase('flexible', daysAgo(6))],
])('a receipt that %s changes nothing', async (_, choice) => {
  const { owner } = await payingHost();
  const before = await ok(owner.getPlan());
  expect(await outcome(owner.choosePlan(choice))).toBe('bad_receipt');
  expect(await outcome(owner.choosePlan(choice))).toBe('bad_receipt');
  expect(await ok(owner.getPlan())).toEqual(before);
});

test.each([
  ['while it runs', () => null, { plan: 'host', transactionsUsed: 1 }],
  [
    'after an upgrade',
    (owner) => owner.choosePlan(purchase('pro')),
    { plan: 'pro' },
  ],
  [
    'after canceling',
    (owner) => owner.choosePlan({ plan: 'free' }),
    { status: 'canceled' },
  ],
  ['after its month', endPeriod, { status: 'past_due' }],
])(
  '%s, a purchase restores nothing and serves nobody else',
  async (_, moveOn, expected) => {
    const { owner, bought } = await payingHost();
    await moveOn(owner);
    const before = await ok(owner.getPlan());
    expect(before).toMatchObject(expected);

    expect(await ok(owner.choosePlan(bought))).toEqual(before);
    const { body } = await (await freeOwner()).choosePlan(bought);
    expect(body).toEqual({
      error: 'bad_receipt',
      reason: 'This purchase belongs to another account',
    });
  },
);

test('of accounts that race with one receipt, one gets the plan', async () => {
  const owners = await times(6, freeOwner);
  const bought = purchase('pro');
  const outcomes = await Promise.all(
    [...owners, ...owners].map((owner) => outcome(owner.choosePlan(bought))),
  );
  expect(tally(outcomes)).toEqual({ ok: 2, bad_receipt: 10 });
  const plans = await Promise.all(owners.map((owner) => ok(owner.getPlan())));
  expect(plans.filter(({ plan }) => plan === 'pro')).toHaveLength(1);
});

test('past due blocks new codes, not issued ones, until the renewal', async () => {
  const { owner, staff, key } = await payingHost();
  const pickup = await issue(owner, key, 'pickup');
  await endPeriod(owner);

  await expect(issue(owner, key, 'deposit')).rejects.toThrow('past_due');
  expect(await outcome(staff.confirmCode(shown(key, pickup)))).toBe('ok');

  await ok(owner.choosePlan(purchase('host')));
  expect(await issue(owner, key, 'deposit')).toMatchObject({
    status: 'active',
  });
});

test('a canceled plan serves until its period ends', async () => {
  const { owner } = await payingHost();
  expect(await ok(owner.choosePlan({ plan: 'free' }))).toMatchObject({
    plan: 'host',
    status: 'canceled',
    transactionsUsed: 1,
  });
  await endPeriod(owner);
  expect(await ok(owner.getPlan())).toMatchObject({
    plan: 'free',
    status: 'active',
    transactionsUsed: 0,
  });
});

test('Free takes effect at once when past due', async () => {
  const { owner } = await payingHost();
  await endPeriod(owner);
  expect(await ok(owner.choosePlan({ plan: 'free' }))).toMatchObject({
    plan: 'free',
    status: 'active',
  });
});

test('a guest is served while the store is still answering', async () => {
  const { owner, staff, key } = await payingHost();
  const pickup = await issue(owner, key, 'pickup');
  let meanwhile;
  verify.mockImplementationOnce(async (receipt) => {
    meanwhile = await outcome(staff.confirmCode(shown(key, pickup)));
    return devReceiptVerifier.verify(receipt);
  });
  await ok(owner.choosePlan(purchase('pro')));
  expect(meanwhile).toBe('ok');
});

test('a payment goes with its deleted account, and a new one can restore it', async () => {
  const { owner, bought } = await payingHost();
  const reference = readDevReceipt(bought.receipt).id;
  expect(await dumpDatabase(server.databaseUrl)).toContain(reference);

  await ok(owner.deleteAccount({ abandonKeys: true }));
  const dump = await dumpDatabase(server.databaseUrl);
  expect(dump).not.toContain(reference);
  expect(dump).not.toContain(owner.id);
  expect(await ok((await freeOwner()).choosePlan(bought))).toMatchObject({
    plan: 'host',
  });
});
