import type { PaidPlanName } from '../../../core/api/plans';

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
