import { randomUUID } from 'node:crypto';
import { writeDevReceipt } from '../../dev/standIns/receipts';
import {
  askForCode,
  handOver,
  inHours,
  isJustNow,
  ok,
  onBothServers,
  outcome,
  planOf,
  signInByLink,
} from './support';

/** What the app reports after paying the billing stand-in. */
function purchase(plan, daysAgo = 0) {
  const purchasedAt = new Date(inHours(-24 * daysAgo));
  return {
    plan,
    receipt: writeDevReceipt({ plan, id: randomUUID(), purchasedAt }),
  };
}

onBothServers((world) => {
  let owner, staff, key;
  beforeEach(async () => {
    ({ owner, staff, key } = await world.keyAtShop({ plan: 'free' }));
    await world.pass({ days: 10 });
  });

  const chooseFree = () => ok(owner.choosePlan({ plan: 'free' }));

  describe('a receipt', () => {
    test('starts its plan, with a new period', async () => {
      const plan = await ok(owner.choosePlan(purchase('host')));
      expect(plan).toMatchObject({
        plan: 'host',
        status: 'active',
        keysUsed: 1,
        transactionsUsed: 0,
      });
      expect(isJustNow(plan.periodStart)).toBe(true);
      expect(await planOf(owner)).toEqual(plan);
    });

    test.each([
      ['that is missing', () => ({ plan: 'pro' }), 'invalid'],
      [
        'that the store does not vouch for',
        () => ({ plan: 'pro', receipt: 'paid' }),
        'bad_receipt',
      ],
      [
        'for a cheaper plan',
        () => ({ ...purchase('host'), plan: 'pro' }),
        'bad_receipt',
      ],
      ['for a month that has passed', () => purchase('pro', 32), 'bad_receipt'],
    ])('%s changes nothing', async (_name, choice, refusal) => {
      const before = await planOf(owner);
      expect(await outcome(owner.choosePlan(choice()))).toBe(refusal);
      expect(await planOf(owner)).toEqual(before);
    });

    test('serves one account only', async () => {
      const bought = purchase('pro');
      await ok(owner.choosePlan(bought));
      const other = await world.owner({ plan: 'free' });
      expect(await outcome(other.choosePlan(bought))).toBe('bad_receipt');
      expect(await planOf(other)).toMatchObject({ plan: 'free' });
    });

    test('of a deleted account can be restored to a new one', async () => {
      const bought = purchase('pro');
      await ok(owner.choosePlan(bought));
      const leaving = await signInByLink(world, owner.email);
      await ok(leaving.deleteAccount({ abandonKeys: true }));
      const next = await world.owner({ plan: 'free' });
      expect(await outcome(next.choosePlan(bought))).toBe('ok');
    });

    test('shown again does not start the usage again', async () => {
      const bought = purchase('host');
      const { periodEnd } = await ok(owner.choosePlan(bought));
      await handOver(owner, staff, key, 'pickup');
      expect(await ok(owner.choosePlan(bought))).toMatchObject({
        periodEnd,
        transactionsUsed: 1,
      });
    });
  });

  describe('a purchased period that ends unrenewed', () => {
    beforeEach(async () => {
      await ok(owner.choosePlan(purchase('host')));
      await world.pass({ days: 32 });
    });

    test('is past due, which blocks new codes', async () => {
      expect(await planOf(owner)).toMatchObject({
        plan: 'host',
        status: 'past_due',
      });
      expect(await outcome(askForCode(owner, key))).toBe('past_due');
    });

    test('is active again with a renewal', async () => {
      expect(await ok(owner.choosePlan(purchase('host')))).toMatchObject({
        status: 'active',
      });
      expect(await outcome(askForCode(owner, key))).toBe('ok');
    });

    test('gives way to Free at once', async () => {
      expect(await chooseFree()).toMatchObject({
        plan: 'free',
        status: 'active',
      });
      expect(await outcome(askForCode(owner, key))).toBe('ok');
    });
  });

  describe('choosing Free', () => {
    test('lets a paid plan run, canceled, until its period ends', async () => {
      const bought = await ok(owner.choosePlan(purchase('host')));

      expect(await chooseFree()).toEqual({ ...bought, status: 'canceled' });

      await world.pass({ days: 27 });
      const second = await world.anotherKey(owner, staff);
      expect(await outcome(askForCode(owner, second))).toBe('ok');

      await world.pass({ days: 5 });
      expect(await planOf(owner)).toMatchObject({
        plan: 'free',
        status: 'active',
        keysUsed: 2,
        keyLimit: 1,
      });
      expect(await outcome(askForCode(owner, key))).toBe('ok');
      expect(await outcome(askForCode(owner, second))).toBe('key_limit');
    });

    test('on Free changes nothing', async () => {
      const before = await planOf(owner);
      expect(await chooseFree()).toEqual({ ...before, transactionsUsed: 1 });
    });
  });
});
