import { useEffect, useState } from 'react';
import type { PlanName } from '../../../core/api/plans';
import { useServices } from '../../services';
import type { PlanOffer } from '../../services/billing';

interface Offers {
  /** Undefined until the app store has named that plan's price. */
  of: (plan: PlanName) => PlanOffer | undefined;
  failed: boolean;
  retry: () => void;
}

export function useOffers(): Offers {
  const { billing } = useServices();
  const [offers, setOffers] = useState<PlanOffer[]>([]);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) billing?.getPlans().then(setOffers, () => setFailed(true));
  }, [billing, failed]);

  return {
    of: (plan) => offers.find((offer) => offer.plan === plan),
    failed,
    retry: () => setFailed(false),
  };
}
