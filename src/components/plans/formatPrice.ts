import type { PlanOffer } from '../../services/billing';

/** "€19" or "€2.50", for `count` of what is offered. */
export function formatPrice({ price, currency }: PlanOffer, count = 1): string {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(price) ? 0 : undefined,
  }).format(price * count);
}
