import { DateTime } from 'luxon';
import {
  askForCode,
  confirm,
  isJustNow,
  issue,
  lockOut,
  nextWeek,
  ok,
  onBothServers,
  outcome,
  planOf,
  refused,
  repeat,
  returnOf,
  revoke,
  signUp,
  UNKNOWN_FOB,
} from './support';

const utc = (time) => DateTime.fromISO(time, { zone: 'utc' });

onBothServers((world) => {
  const addKey = async (owner) =>
    outcome(owner.addKey({ label: 'Garage', fobCode: await world.fob() }));

  async function usage(owner) {
    const plan = await planOf(owner);
    return { used: plan.transactionsUsed, held: plan.transactionsHeld };
  }

  describe('keys', () => {
    test.each([
      ['free', 1, 4],
      ['flexible', 3, null],
      ['host', 5, 40],
      ['pro', 25, 300],
    ])('%s covers %i', async (plan, keyLimit, transactionLimit) => {
      const owner = await world.owner({ plan });
      expect(await repeat(keyLimit + 1, () => addKey(owner))).toEqual([
        ...Array(keyLimit).fill('ok'),
        'key_limit',
      ]);
      expect(await planOf(owner)).toMatchObject({
        plan,
        keysUsed: keyLimit,
        keyLimit,
        transactionLimit,
      });
    });

    test('a fob that would not link is no reason to buy a plan', async () => {
      const { owner } = await world.keyWithOwner({ plan: 'free' });
      expect(
        await outcome(owner.addKey({ label: 'Garage', fobCode: UNKNOWN_FOB })),
      ).toBe('fob_unknown');
    });

    test('after a lapse to fewer keys, the oldest within the limit still get codes', async () => {
      const owner = await world.owner({ plan: 'host' });
      const staff = await world.staff();
      const keys = await repeat(5, () => world.anotherKey(owner, staff));
      const askForEach = () =>
        repeat(5, (nth) => outcome(askForCode(owner, keys[nth])));

      await world.setPlan(owner, { plan: 'flexible' });
      expect(await askForEach()).toEqual([
        'ok',
        'ok',
        'ok',
        'key_limit',
        'key_limit',
      ]);

      await ok(owner.archiveKey({ id: keys[0].id }));
      expect(await askForEach()).toEqual([
        'wrong_state',
        'ok',
        'ok',
        'ok',
        'key_limit',
      ]);
    });
  });

  describe('transactions', () => {
    test('Host at 40 gets no new code', async () => {
      const { owner, key } = await world.keyAtShop({
        plan: 'host',
        transactionsUsed: 39,
      });
      expect(await outcome(askForCode(owner, key))).toBe('transaction_limit');
    });

    test('a code is refused when used, held and its own would pass the limit', async () => {
      const { owner, key } = await world.keyAtShop({ plan: 'free' });
      await issue(owner, key, 'pickup', { allowReturn: true });

      expect(
        await refused(askForCode(owner, key, { allowReturn: true })),
      ).toEqual({
        error: 'transaction_limit',
        reason: expect.stringMatching(
          /4 transactions.*1 used, 2 held.*needs 2/,
        ),
      });
      expect(await outcome(askForCode(owner, key))).toBe('ok');
      expect(await outcome(askForCode(owner, key))).toBe('transaction_limit');
    });

    test('are held across all of an owner’s keys', async () => {
      const { owner, staff, key } = await world.keyWithOwner({
        plan: 'host',
        transactionsUsed: 39,
      });
      await issue(owner, key, 'pickup', nextWeek());
      const other = await world.anotherKey(owner, staff);
      expect(await outcome(askForCode(owner, other))).toBe('transaction_limit');
    });

    test('each hand-over turns a held one into a used one', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup', { allowReturn: true });
      expect(await usage(owner)).toEqual({ used: 1, held: 2 });
      await confirm(staff, key, pickup);
      expect(await usage(owner)).toEqual({ used: 2, held: 1 });
      await confirm(staff, key, returnOf(pickup));
      expect(await usage(owner)).toEqual({ used: 3, held: 0 });
    });

    test.each([
      ['is revoked', ({ owner }, code) => revoke(owner, code)],
      ['is locked out', ({ staff }, code) => lockOut(staff, code)],
      ['expires', () => world.pass({ hours: 25 })],
    ])(
      'a code that %s gives back its own and its return’s',
      async (_name, end) => {
        const stage = await world.keyAtShop();
        await end(
          stage,
          await issue(stage.owner, stage.key, 'pickup', { allowReturn: true }),
        );
        expect(await usage(stage.owner)).toEqual({ used: 1, held: 0 });
      },
    );

    test('Flexible counts them, without a limit', async () => {
      const { owner } = await world.keyWithGuest({
        plan: 'flexible',
        transactionsUsed: 1000,
      });
      expect(await usage(owner)).toEqual({ used: 1002, held: 1 });
    });
  });

  test.each([
    ['past_due', { status: 'past_due' }],
    ['transaction_limit', { transactionsUsed: 300 }],
    ['key_limit', { plan: 'free' }],
  ])(
    '%s blocks new codes, but issued ones still work',
    async (refusal, subscription) => {
      const { owner, staff } = await world.keyWithOwner();
      const key = await world.anotherKey(owner, staff);
      const deposit = await issue(owner, key, 'deposit');
      const pickup = await issue(owner, key, 'pickup', { allowReturn: true });

      await world.setPlan(owner, subscription);

      expect(await outcome(askForCode(owner, key))).toBe(refusal);
      expect(await confirm(staff, key, deposit)).toBe('ok');
      expect(await confirm(staff, key, pickup)).toBe('ok');
      expect(await confirm(staff, key, returnOf(pickup))).toBe('ok');
    },
  );

  describe('a period', () => {
    test('is a month from sign-up', async () => {
      const plan = await planOf(await signUp(world));
      expect(plan).toMatchObject({
        plan: 'free',
        status: 'active',
        transactionsUsed: 0,
      });
      expect(isJustNow(plan.periodStart)).toBe(true);
      expect(plan.periodEnd).toBe(
        utc(plan.periodStart).plus({ months: 1 }).toISO(),
      );
    });

    test('that began on a 31st keeps to each month’s last day', async () => {
      const start = new Date('2024-01-31T23:30:00Z');
      const owner = await world.owner({
        periodAnchor: start,
        periodStart: start,
        periodEnd: new Date('2024-02-29T23:30:00Z'),
      });

      const { periodStart, periodEnd } = await planOf(owner);

      expect(Date.parse(periodEnd)).toBeGreaterThan(Date.now() - 60_000);
      for (const edge of [utc(periodStart), utc(periodEnd)]) {
        expect(edge.toObject()).toMatchObject({
          day: edge.daysInMonth,
          hour: 23,
          minute: 30,
        });
      }
    });

    test('starts its usage again, while live codes keep what they hold', async () => {
      const { owner, key } = await world.keyAtShop({ plan: 'free' });
      await world.pass({ days: 27 });
      await issue(owner, key, 'pickup', nextWeek());
      expect(await usage(owner)).toEqual({ used: 1, held: 1 });

      await world.pass({ days: 5 });
      expect(await usage(owner)).toEqual({ used: 0, held: 1 });
    });

    test('may begin with a hand-over, which counts in it', async () => {
      const { owner, staff, key } = await world.keyAtShop({
        plan: 'host',
        transactionsUsed: 20,
      });
      await world.pass({ days: 27 });
      const pickup = await issue(owner, key, 'pickup', nextWeek());
      await world.pass({ days: 8 });

      expect(await confirm(staff, key, pickup)).toBe('ok');
      expect(await usage(owner)).toEqual({ used: 1, held: 0 });
    });

    test('of a plan that the operator set renews by itself', async () => {
      const owner = await world.owner({ plan: 'host' });
      await world.pass({ days: 100 });
      expect(await planOf(owner)).toMatchObject({
        plan: 'host',
        status: 'active',
      });
    });
  });
});
