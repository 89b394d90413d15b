import { DateTime } from 'luxon';
import type { Plan, PlanName, PlanStatus } from './api/plans';
import { PLANS } from './plans';

export interface SubscriptionState {
  plan: PlanName;
  status: PlanStatus;
  /** Periods count in months from here, so a 31st is not lost to February. */
  periodAnchor: Date;
  periodStart: Date;
  periodEnd: Date;
  transactionsUsed: number;
  /** The store's receipt. Null on a plan that renews by itself. */
  paymentRef: string | null;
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
