import { DateTime } from 'luxon';
import type { PaidPlanName, Plan, PlanName, PlanStatus } from './api/plans';
import { PLANS } from './plans';
import { refuse } from './refusals';

export interface SubscriptionState {
  plan: PlanName;
  status: PlanStatus;
  /** Periods count in months from here, so a 31st is not lost to February. */
  periodAnchor: Date;
  periodStart: Date;
  periodEnd: Date;
  transactionsUsed: number;
  /** The payment behind it. Null on a plan that renews by itself. */
  paymentRef: string | null;
}

/** One payment to a store: a purchase, or one renewal of it. */
export interface VerifiedPayment {
  /** The store's id for it, the same however often its receipt is shown. */
  reference: string;
  plan: PaidPlanName;
  /** It pays for a month from then. */
  paidAt: Date;
}

/** Asks an app store about a receipt. The entry point hands one in, or none. */
export interface ReceiptVerifier {
  /** Null for a receipt that the store does not vouch for. */
  verify: (receipt: string) => Promise<VerifiedPayment | null>;
}

type Period = Pick<SubscriptionState, 'periodStart' | 'periodEnd'>;

function periodAround(anchor: Date, now: Date): Period {
  const first = DateTime.fromJSDate(anchor, { zone: 'utc' });
  const today = DateTime.fromJSDate(now, { zone: 'utc' });
  const startOf = (months: number): Date => first.plus({ months }).toJSDate();

  const thisMonth = (today.year - first.year) * 12 + today.month - first.month;
  const current = startOf(thisMonth) <= now ? thisMonth : thisMonth - 1;
  return { periodStart: startOf(current), periodEnd: startOf(current + 1) };
}

export function startSubscription(
  plan: PlanName,
  now: Date,
  paymentRef: string | null = null,
): SubscriptionState {
  return {
    plan,
    status: 'active',
    periodAnchor: now,
    ...periodAround(now, now),
    transactionsUsed: 0,
    paymentRef,
  };
}

/**
 * What a stored subscription has become by `now`. Periods turn by the clock,
 * so no job has to run for a plan to be right.
 */
export function subscriptionAt(
  stored: SubscriptionState,
  now: Date,
): SubscriptionState {
  if (now < stored.periodEnd) return stored;
  const next = {
    ...stored,
    ...periodAround(stored.periodAnchor, now),
    transactionsUsed: 0,
  };
  if (stored.status === 'canceled') {
    return { ...next, plan: 'free', status: 'active', paymentRef: null };
  }
  return stored.paymentRef === null ? next : { ...next, status: 'past_due' };
}

/** A paid plan runs to the end of its period; an unpaid one ends at once. */
export function chooseFree(
  current: SubscriptionState,
  now: Date,
): SubscriptionState {
  if (current.plan === 'free') return current;
  return current.status === 'past_due'
    ? startSubscription('free', now)
    : { ...current, status: 'canceled' };
}

/** The payment behind a purchase, on the store's word alone. */
export async function verifyPurchase(
  store: ReceiptVerifier | null,
  { plan, receipt }: { plan: PaidPlanName; receipt: string },
): Promise<VerifiedPayment> {
  if (!store) refuse('bad_receipt', 'Purchases aren’t available');
  const payment = (await store.verify(receipt)) ?? refuse('bad_receipt');
  return payment.plan === plan
    ? payment
    : refuse('bad_receipt', 'This purchase is for another plan');
}

/** Who has had a payment before. It counts once, and for one account. */
export type TakenBy = 'nobody' | 'this account' | 'another account';

/** The subscription after a verified payment, unless it is refused as `bad_receipt`. */
export function takePayment(
  current: SubscriptionState,
  { reference, plan, paidAt }: VerifiedPayment,
  takenBy: TakenBy,
  now: Date,
): SubscriptionState {
  if (takenBy === 'this account') return current;
  if (takenBy === 'another account') {
    refuse('bad_receipt', 'This purchase belongs to another account');
  }

  const bought = startSubscription(plan, paidAt, reference);
  if (bought.periodEnd <= now) {
    refuse('bad_receipt', 'The month that this purchase paid for has passed');
  }
  const predatesPlan =
    paidAt < current.periodAnchor && paidAt < current.periodStart;
  if (predatesPlan && current.plan !== 'free') {
    refuse('bad_receipt', 'This purchase is older than your current plan');
  }

  return {
    ...bought,
    // A store may date a renewal a little ahead.
    periodStart: paidAt < now ? paidAt : now,
    // Reporting a payment late doesn't undo what its month has already used.
    transactionsUsed:
      paidAt <= current.periodStart ? current.transactionsUsed : 0,
  };
}

/** The operator's choice. It needs no payment, so it renews until it is changed. */
export function grantPlan(
  current: SubscriptionState,
  { plan, status }: Pick<SubscriptionState, 'plan' | 'status'>,
  now: Date,
): SubscriptionState {
  if (plan === 'free' && status !== 'active') {
    refuse(
      'invalid',
      'The Free plan has nothing to pay or cancel, so it is always active',
    );
  }
  const period = plan === current.plan ? current : startSubscription(plan, now);
  return { ...period, status, paymentRef: null };
}

export function describePlan(
  current: SubscriptionState,
  usage: Pick<Plan, 'keysUsed' | 'transactionsHeld'>,
): Plan {
  const { keyLimit, transactionLimit } = PLANS[current.plan];
  return {
    plan: current.plan,
    status: current.status,
    periodStart: current.periodStart.toISOString(),
    periodEnd: current.periodEnd.toISOString(),
    keysUsed: usage.keysUsed,
    keyLimit,
    transactionsUsed: current.transactionsUsed,
    transactionsHeld: usage.transactionsHeld,
    transactionLimit,
  };
}
