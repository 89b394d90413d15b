import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaidPlanName, Plan } from '../../../core/api/plans';
import { PLANS } from '../../../core/plans';
import { PlanCard } from '../../components/plans/PlanCard';
import { Button, ConfirmDialog } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';
import type { PlanOffer } from '../../services/billing';
import { FewerKeysWarning } from './FewerKeysWarning';
import type { Checkout } from './useCheckout';

interface Props {
  name: PaidPlanName;
  offer: PlanOffer | undefined;
  current: Plan;
  checkout: Checkout | null;
  offline: boolean;
}

export function PaidPlan({
  name,
  offer,
  current,
  checkout,
  offline,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const { data: keys } = useKeys();
  const [warning, setWarning] = useState(false);
  const { title: plan, keyLimit: limit } = PLANS[name];
  const mine = name === current.plan;
  const card = { name, offer, current: mine };

  if (!checkout || (mine && current.status === 'active')) {
    return <PlanCard {...card} button={null} />;
  }

  const { busyWith, unreported } = checkout;
  const busy = busyWith === name;
  const verb = mine ? 'renew' : 'subscribe';
  const losesKeys = !mine && current.keysUsed > limit;
  const subscribe = () => {
    setWarning(false);
    return checkout.subscribe(name);
  };

  return (
    <>
      <PlanCard
        {...card}
        button={
          <Button
            compact
            label={t(`buy.${verb}`)}
            aria-label={t(`buy.${verb}Named`, { plan })}
            variant={
              mine && current.status === 'past_due' ? 'primary' : 'outline'
            }
            busy={busy}
            // Nobody pays an unseen price, twice, or while the server can't hear of it.
            disabled={!busy && (!offer || !!busyWith || unreported || offline)}
            onPress={losesKeys ? () => setWarning(true) : subscribe}
          />
        }
      />
      <ConfirmDialog
        visible={warning}
        title={t('fewerKeys.title', { plan, limit, used: current.keysUsed })}
        body={t('fewerKeys.body')}
        confirmLabel={t('fewerKeys.confirm')}
        onConfirm={subscribe}
        onCancel={() => setWarning(false)}
      >
        <FewerKeysWarning keys={keys} limit={limit} />
      </ConfirmDialog>
    </>
  );
}
