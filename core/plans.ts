import type { Plan, PlanName } from './api/plans';
import { refusal, type Refusal } from './refusals';

interface PlanTerms {
  title: string;
  keyLimit: number;
  /** For each period. Null where every transaction is billed. */
  transactionLimit: number | null;
}

export const PLANS: Record<PlanName, PlanTerms> = {
  free: { title: 'Free', keyLimit: 1, transactionLimit: 4 },
  flexible: { title: 'Flexible', keyLimit: 3, transactionLimit: null },
  host: { title: 'Host', keyLimit: 5, transactionLimit: 40 },
  pro: { title: 'Pro', keyLimit: 25, transactionLimit: 300 },
};

/** A pickup with a return code promises two hand-overs. */
export function transactionsFor(code: { allowReturn: boolean }): number {
  return code.allowReturn ? 2 : 1;
}

/** Null on a plan with no limit. */
export function transactionsLeft(plan: Plan): number | null {
  if (plan.transactionLimit === null) return null;
  return Math.max(
    0,
    plan.transactionLimit - plan.transactionsUsed - plan.transactionsHeld,
  );
}

function keyAllowance({ plan, keyLimit }: Plan): string {
  return `The ${PLANS[plan].title} plan covers ${keyLimit} ${keyLimit === 1 ? 'key' : 'keys'}`;
}

export function newKeyRefusal(plan: Plan): Refusal | null {
  if (plan.keysUsed < plan.keyLimit) return null;
  return refusal(
    'key_limit',
    `${keyAllowance(plan)}, and you already have ${plan.keysUsed}`,
  );
}

/**
 * An issued code always works, so the limit is checked against all that has
 * been promised: transactions used, and those held by live codes.
 *
 * `olderKeys` counts the owner's unarchived keys that are older than this one.
 * After a lapse to a smaller plan, the oldest keys still get codes.
 */
export function newCodeRefusal(
  plan: Plan,
  code: { allowReturn: boolean; olderKeys: number },
): Refusal | null {
  if (plan.status === 'past_due') return refusal('past_due');
  if (code.olderKeys >= plan.keyLimit) {
    return refusal(
      'key_limit',
      `${keyAllowance(plan)}, oldest first, and this key is beyond that`,
    );
  }
  const needed = transactionsFor(code);
  const left = transactionsLeft(plan);
  if (left === null || needed <= left) return null;
  return refusal(
    'transaction_limit',
    `The ${PLANS[plan.plan].title} plan has ${plan.transactionLimit} transactions a month: ${plan.transactionsUsed} used, ${plan.transactionsHeld} held by active codes, and this code needs ${needed}`,
  );
}
