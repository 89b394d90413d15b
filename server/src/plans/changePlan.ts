import { QueryTypes, type Sequelize } from 'sequelize';
import type { Plan, PlanChoice } from '../../../core/api/plans';
import { refuse } from '../../../core/refusals';
import {
  chooseFree,
  grantPlan,
  subscriptionAt,
  takePayment,
  verifyPurchase,
  type SubscriptionState,
  type TakenBy,
} from '../../../core/subscription';
import type { Context } from '../context';
import { withOwnerLock, type OwnerLock } from '../db/locks';
import { Payment, User } from '../db/models';
import { currentPlan } from './usage';

/** The owner's choice: Free, or a purchase. */
export async function choosePlan(
  { db, receipts }: Context,
  ownerId: string,
  choice: PlanChoice,
): Promise<Plan> {
  if (choice.plan === 'free') {
    return withOwnerLock(db, ownerId, (lock) =>
      changeSubscription(lock, (current) => chooseFree(current, lock.now)),
    );
  }

  // Before the lock: a slow store must not hold up this owner's guests.
  const payment = await verifyPurchase(receipts, choice);
  return withOwnerLock(db, ownerId, async (lock) => {
    const takenBy = await claim(lock, payment.reference);
    return changeSubscription(lock, (current) =>
      takePayment(current, payment, takenBy, lock.now),
    );
  });
}

/** The operator's choice. */
export async function setPlan(
  db: Sequelize,
  email: string,
  terms: Pick<Plan, 'plan' | 'status'>,
): Promise<Plan> {
  const owner =
    (await User.findOne({ where: { email } })) ??
    refuse('not_found', `${email} has no account`);
  if (owner.role === 'partner_staff') {
    refuse('wrong_state', `${email} is staff, and only owners have plans`);
  }
  return withOwnerLock(db, owner.id, (lock) =>
    changeSubscription(lock, (current) => grantPlan(current, terms, lock.now)),
  );
}

async function changeSubscription(
  lock: OwnerLock,
  change: (current: SubscriptionState) => SubscriptionState,
): Promise<Plan> {
  const { now, subscription, transaction } = lock;
  const current = subscriptionAt(subscription.get(), now);
  await subscription.update(change(current), { transaction });
  return currentPlan(lock);
}

const CLAIM = /* sql */ `
  INSERT INTO payments (reference, owner_id) VALUES ($reference, $ownerId)
  ON CONFLICT DO NOTHING RETURNING reference`;

/** Says who had the payment before. Of two accounts that race, the second waits. */
async function claim(
  { db, ownerId, transaction }: OwnerLock,
  reference: string,
): Promise<TakenBy> {
  const mine = { reference, ownerId };
  const [claimed] = await db.query(CLAIM, {
    bind: mine,
    type: QueryTypes.SELECT,
    transaction,
  });
  if (claimed) return 'nobody';
  const shownBefore = await Payment.count({ where: mine, transaction });
  return shownBefore ? 'this account' : 'another account';
}
