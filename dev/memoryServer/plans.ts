import type { Plan } from '../../core/api/plans';
import {
  chooseFree,
  describePlan,
  subscriptionAt,
  takePayment,
  verifyPurchase,
  type TakenBy,
  type VerifiedPayment,
} from '../../core/subscription';
import { devReceiptVerifier } from '../server/receiptVerifier';
import type { Handlers } from './adapter';
import { codesOf, liveKeys } from './find';
import type { Store, User } from './store';

export function currentPlan(store: Store, owner: User): Plan {
  const keys = liveKeys(store, owner);
  const held = keys.flatMap((key) => codesOf(store, key, 'active', 'dormant'));
  return describePlan(subscriptionAt(owner.subscription, store.now()), {
    keysUsed: keys.length,
    transactionsHeld: held.length,
  });
}

export function countTransaction(owner: User, at: Date): void {
  owner.subscription = subscriptionAt(owner.subscription, at);
  owner.subscription.transactionsUsed += 1;
}

function takenBy(payer: User | undefined, user: User): TakenBy {
  if (!payer) return 'nobody';
  return payer === user ? 'this account' : 'another account';
}

/** With no payment, the choice is Free. */
function changePlan(
  store: Store,
  user: User,
  payment: VerifiedPayment | null,
): void {
  const now = store.now();
  const current = subscriptionAt(user.subscription, now);
  if (payment) {
    const before = takenBy(store.payers.get(payment.reference), user);
    user.subscription = takePayment(current, payment, before, now);
    store.payers.set(payment.reference, user);
  } else {
    user.subscription = chooseFree(current, now);
  }
}

export const planHandlers: Handlers<'getPlan' | 'choosePlan'> = {
  getPlan: (store, { session }) => currentPlan(store, session.user),

  async choosePlan(store, { session: { user }, input }) {
    const payment =
      input.plan === 'free'
        ? null
        : await verifyPurchase(devReceiptVerifier, input);
    changePlan(store, user, payment);
    return currentPlan(store, user);
  },
};
