import { useState } from 'react';
import type { PaidPlanName, Plan } from '../../../core/api/plans';
import { useServices } from '../../services';
import type { BillingService, Purchase } from '../../services/billing';
import { useChoosePlanMutation } from '../../store/api/plans';
import { toFailure } from '../../store/failure';

/** Why the plan did not change. */
export interface Setback {
  kind:
    | 'cancel'
    | 'failure'
    | 'unreported'
    | 'refused'
    | 'nothingToRestore'
    | 'restoreFailed';
  /** The server's words, if it refused. */
  reason?: string;
}

type Task = PaidPlanName | 'restore';

export interface Checkout {
  subscribe: (plan: PaidPlanName) => Promise<void>;
  restore: () => Promise<void>;
  busyWith: Task | null;
  setback: Setback | null;
  /** The store has taken a payment that the server may not know of. */
  unreported: boolean;
}

/** Buys from the app store and reports to the server. Null with no store. */
export function useCheckout(
  current: Plan | undefined,
  onChanged: (plan: Plan) => void,
): Checkout | null {
  const { billing } = useServices();
  const [choosePlan] = useChoosePlanMutation();
  const [busyWith, setBusyWith] = useState<Task | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);
  const unreported = setback?.kind === 'unreported';

  async function report(
    purchase: Purchase,
    unanswered: Setback,
  ): Promise<Plan | Setback> {
    const { data, error } = await choosePlan(purchase);
    if (data) return data;
    const failure = toFailure(error);
    // Any other failure says nothing of the purchase.
    return failure.error === 'bad_receipt'
      ? { kind: 'refused', reason: failure.reason }
      : unanswered;
  }

  async function buy(
    store: BillingService,
    plan: PaidPlanName,
  ): Promise<Plan | Setback> {
    // The store remembers an unreported payment when this screen no longer does.
    const earlier = await recover(store);
    if (!('kind' in earlier)) return earlier;
    if (earlier.kind === 'restoreFailed') return { kind: 'failure' };

    const result = await store.purchase(plan).catch(() => null);
    return result?.outcome === 'success'
      ? report(result.purchase, { kind: 'unreported' })
      : { kind: result?.outcome ?? 'failure' };
  }

  async function recover(store: BillingService): Promise<Plan | Setback> {
    const failed: Setback = unreported ? setback : { kind: 'restoreFailed' };
    const purchase = await store.restore().catch(() => failed);
    if (!purchase) return { kind: 'nothingToRestore' };
    if ('kind' in purchase) return purchase;

    const result = await report(purchase, failed);
    // Where only the reply was lost, the plan on show may be the new one already.
    if ('kind' in result || unreported) return result;
    const same =
      result.plan === current?.plan &&
      result.status === current.status &&
      result.periodEnd === current.periodEnd;
    return same ? { kind: 'nothingToRestore' } : result;
  }

  async function run(task: Task, work: Promise<Plan | Setback>): Promise<void> {
    setBusyWith(task);
    if (!unreported) setSetback(null);
    const result = await work;
    setBusyWith(null);
    if ('kind' in result) return setSetback(result);
    setSetback(null);
    onChanged(result);
  }

  return (
    billing && {
      subscribe: (plan) => run(plan, buy(billing, plan)),
      restore: () => run('restore', recover(billing)),
      busyWith,
      setback,
      unreported,
    }
  );
}
