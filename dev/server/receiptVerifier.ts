import type { ReceiptVerifier } from '../../core/subscription';
import { readDevReceipt } from '../standIns/receipts';

/** Vouches for whatever the billing stand-in has sold. */
export const devReceiptVerifier: ReceiptVerifier = {
  verify(receipt) {
    const sold = readDevReceipt(receipt);
    return Promise.resolve(
      sold && { reference: sold.id, plan: sold.plan, paidAt: sold.purchasedAt },
    );
  },
};
