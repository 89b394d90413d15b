import type {
  BillingService,
  PlanOffer,
  PurchaseResult,
} from '../../src/services/billing';
import { readDevReceipt, writeDevReceipt } from './receipts';
import { createCell, type Cell } from './signals';
import { createMemoryStorage, type KeyValueStorage } from './storage';

const SAMPLE_OFFERS: PlanOffer[] = [
  { plan: 'flexible', price: 2.5, currency: 'EUR' },
  { plan: 'host', price: 19, currency: 'EUR' },
  { plan: 'pro', price: 79, currency: 'EUR' },
];

export interface StandInBilling {
  service: BillingService;
  /** How the next purchase ends. */
  outcome: Cell<PurchaseResult['outcome']>;
}

/** `storage` plays the app store's memory of the last purchase. */
export function createBilling(
  storage: KeyValueStorage = createMemoryStorage(),
): StandInBilling {
  const outcome = createCell<PurchaseResult['outcome']>('success');
  return {
    outcome,
    service: {
      getPlans: () => Promise.resolve(SAMPLE_OFFERS),
      purchase(plan) {
        const ending = outcome.get();
        if (ending !== 'success') return Promise.resolve({ outcome: ending });
        const receipt = writeDevReceipt({
          plan,
          id: Math.random().toString(36).slice(2),
          purchasedAt: new Date(),
        });
        storage.setItem('receipt', receipt);
        return Promise.resolve({
          outcome: ending,
          purchase: { plan, receipt },
        });
      },
      restore() {
        const receipt = storage.getItem('receipt') ?? '';
        const bought = readDevReceipt(receipt);
        return Promise.resolve(bought && { plan: bought.plan, receipt });
      },
    },
  };
}
