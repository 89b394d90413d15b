import fc from 'fast-check';
import {
  chooseFree,
  grantPlan,
  startSubscription,
  subscriptionAt,
  takePayment,
  verifyPurchase,
} from '../../core/subscription';

const on = (day) => new Date(`2027-${day}T10:00:00Z`);
const period = (start, end) => ({ periodStart: on(start), periodEnd: on(end) });
const started = (plan, day, paymentRef = null) => ({
  ...startSubscription(plan, on(day), paymentRef),
  transactionsUsed: 3,
});

describe('periods', () => {
  test.each([
    ['02-27', period('01-31', '02-28')],
    ['02-28', period('02-28', '03-31')],
    ['04-30', period('04-30', '05-31')],
    ['12-30', period('11-30', '12-31')],
  ])(
    'from 31 January are clamped, and keep their day (%s)',
    (day, expected) => {
      expect(subscriptionAt(started('free', '01-31'), on(day))).toMatchObject(
        expected,
      );
    },
  );

  test('hold the present, however often they were stored on the way', () => {
    const date = fc.date({
      min: on('01-01'),
      max: new Date('2033-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.tuple(date, date, date), (dates) => {
        const [start, between, now] = dates.sort((a, b) => a - b);
        const first = startSubscription('host', start);
        const current = subscriptionAt(first, now);
        expect(current.periodStart <= now && now < current.periodEnd).toBe(
          true,
        );
        expect(subscriptionAt(subscriptionAt(first, between), now)).toEqual(
          current,
        );
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['a granted plan renews', {}, { plan: 'host', status: 'active' }],
    [
      'a purchase falls past due',
      { paymentRef: 'a' },
      { plan: 'host', status: 'past_due' },
    ],
    [
      'a canceled plan becomes Free',
      { paymentRef: 'a', status: 'canceled' },
      { plan: 'free', status: 'active', paymentRef: null },
    ],
  ])('at their end, %s and usage starts again', (_, stored, expected) => {
    const before = { ...started('host', '01-10'), ...stored };
    expect(subscriptionAt(before, new Date(on('02-10') - 1))).toBe(before);
    expect(subscriptionAt(before, on('02-10'))).toMatchObject({
      ...expected,
      transactionsUsed: 0,
    });
  });
});

describe('choosing Free', () => {
  const bought = started('host', '01-10', 'a');

  test('changes nothing on Free', () => {
    const free = started('free', '01-10');
    expect(chooseFree(free, on('01-20'))).toEqual(free);
  });

  test('lets a paid period run out', () => {
    expect(chooseFree(bought, on('01-20'))).toEqual({
      ...bought,
      status: 'canceled',
    });
  });

  test('takes effect at once when past due', () => {
    const now = on('02-15');
    expect(chooseFree(subscriptionAt(bought, now), now)).toEqual(
      startSubscription('free', now),
    );
  });
});

describe('a purchase', () => {
  const payment = { reference: 'a', plan: 'host', paidAt: on('01-10') };
  const store = {
    verify: async (receipt) => (receipt === 'good' ? payment : null),
  };

  test('is what the store says it is', async () => {
    expect(await verifyPurchase(store, { plan: 'host', receipt: 'good' })).toBe(
      payment,
    );
  });

  test.each([
    ['aren’t available', null, 'host', 'good'],
    ['could not be verified', store, 'host', 'forged'],
    ['for another plan', store, 'pro', 'good'],
  ])('is refused: %s', async (reason, verifier, plan, receipt) => {
    await expect(verifyPurchase(verifier, { plan, receipt })).rejects.toThrow(
      reason,
    );
  });
});

describe('a payment', () => {
  const take = (stored, paidOn, today, takenBy = 'nobody') =>
    takePayment(
      subscriptionAt(stored, on(today)),
      { reference: 'b', plan: 'host', paidAt: on(paidOn) },
      takenBy,
      on(today),
    );

  test('starts a month with nothing used', () => {
    expect(take(started('free', '01-10'), '01-20', '01-20')).toEqual(
      startSubscription('host', on('01-20'), 'b'),
    );
  });

  test('reported late gets the rest of its month, with what that has used', () => {
    const overdue = {
      ...subscriptionAt(started('host', '01-10', 'a'), on('02-12')),
      transactionsUsed: 2,
    };
    expect(take(overdue, '02-10', '02-20')).toMatchObject({
      status: 'active',
      ...period('02-10', '03-10'),
      transactionsUsed: 2,
    });
  });

  test('dated ahead covers the days until then too', () => {
    expect(take(started('host', '01-10', 'a'), '02-10', '02-09')).toMatchObject(
      period('02-09', '03-10'),
    );
  });

  test('made before the account was, still counts', () => {
    expect(take(started('free', '01-10'), '01-05', '01-10')).toMatchObject({
      plan: 'host',
      ...period('01-05', '02-05'),
    });
  });

  test.each(['01-20', '03-20'])('shown again changes nothing (%s)', (today) => {
    const stored = started('host', '01-10', 'b');
    expect(take(stored, '01-10', today, 'this account')).toEqual(
      subscriptionAt(stored, on(today)),
    );
  });

  test.each([
    ['another account', 'free', '02-20', 'another account'],
    ['has passed', 'free', '01-20', 'nobody'],
    ['older than your current plan', 'pro', '02-09', 'nobody'],
  ])('is refused: %s', (reason, plan, paidOn, takenBy) => {
    expect(() =>
      take(started(plan, '02-10'), paidOn, '02-20', takenBy),
    ).toThrow(reason);
  });
});

describe('a granted plan', () => {
  const bought = started('host', '01-10', 'a');
  const grant = (plan, status) =>
    grantPlan(bought, { plan, status }, on('01-20'));

  test('starts a new period if it is another plan', () => {
    expect(grant('pro', 'active')).toEqual(
      startSubscription('pro', on('01-20')),
    );
  });

  test('keeps the period and its usage if it is the same', () => {
    expect(grant('host', 'past_due')).toEqual({
      ...bought,
      status: 'past_due',
      paymentRef: null,
    });
  });

  test('can’t leave Free past due, from where no choice leads back to it', () => {
    expect(() => grant('free', 'past_due')).toThrow('always active');
  });
});
