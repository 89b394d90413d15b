import type { Plan } from '../../../core/api/plans';
import { describePlan, subscriptionAt } from '../../../core/subscription';
import { liveAt } from '../codes/find';
import type { OwnerLock } from '../db/locks';
import { AccessCode } from '../db/models';
import { liveKeys } from '../keys/find';

/** The lock keeps a transaction from being seen as neither held nor used. */
export async function currentPlan(lock: OwnerLock): Promise<Plan> {
  const { now, subscription, transaction } = lock;
  const keys = await liveKeys(lock);
  const transactionsHeld = await AccessCode.count({
    where: { keyId: keys.map((key) => key.id), ...liveAt(now) },
    transaction,
  });
  return describePlan(subscriptionAt(subscription.get(), now), {
    keysUsed: keys.length,
    transactionsHeld,
  });
}
