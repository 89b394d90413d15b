import type { PaidPlanName } from '../../core/api/plans';

export interface PlanOffer {
  plan: PaidPlanName;
  /** For each transaction on Flexible, for a month on the others. 2.5 is €2.50. */
  price: number;
  /** ISO 4217. */
  currency: string;
}

export interface Purchase {
  plan: PaidPlanName;
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'success'; purchase: Purchase }
  | { outcome: 'cancel' }
  | { outcome: 'failure' };

/** An app store's billing. */
export interface BillingService {
  getPlans: () => Promise<PlanOffer[]>;
  purchase: (plan: PaidPlanName) => Promise<PurchaseResult>;
  /**
   * The subscription that the store holds for this person, if any. It is also
   * asked before each purchase, so it must not prompt.
   */
  restore: () => Promise<Purchase | null>;
}
