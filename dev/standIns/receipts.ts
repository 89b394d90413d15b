import { PAID_PLANS, type PaidPlanName } from '../../core/api/plans';

export interface DevReceipt {
  plan: PaidPlanName;
  id: string;
  purchasedAt: Date;
}

export function writeDevReceipt({ plan, id, purchasedAt }: DevReceipt): string {
  return `dev-receipt:${plan}:${id}:${purchasedAt.getTime()}`;
}

/** Null for anything that the billing stand-in could not have written. */
export function readDevReceipt(receipt: string): DevReceipt | null {
  const [, name, id, time] =
    /^dev-receipt:(\w+):([\w-]+):(\d{1,14})$/.exec(receipt) ?? [];
  const plan = PAID_PLANS.find((each) => each === name);
  return plan && id ? { plan, id, purchasedAt: new Date(Number(time)) } : null;
}
