import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../core/api/plans';
import { PLANS } from '../../../core/plans';
import { ConfirmDialog, ListCard, Row, Text } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';
import { useShowFailure } from '../../hooks/useShowFailure';
import { formatDay, onPhone } from '../../lib/phoneTime';
import { toast } from '../../lib/toast';
import { useServices } from '../../services';
import { useChoosePlanMutation } from '../../store/api/plans';
import { FewerKeysWarning } from './FewerKeysWarning';

interface Props {
  current: Plan;
  /** Called if Free takes effect at once. */
  onChanged: (plan: Plan) => void;
}

/** The way off a paid plan. */
export function BackToFree({ current, onChanged }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const { data: keys } = useKeys();
  const { billing } = useServices();
  const showFailure = useShowFailure();
  const [choosePlan, { isLoading }] = useChoosePlanMutation();
  const [asking, setAsking] = useState(false);

  const { keyLimit, transactionLimit } = PLANS.free;
  const plan = PLANS[current.plan].title;
  const day = formatDay(onPhone(current.periodEnd));
  const chosen = current.status === 'canceled';

  async function switchToFree(): Promise<void> {
    const { data, error } = await choosePlan({ plan: 'free' });
    setAsking(false);
    if (!data) showFailure(error);
    else if (data.plan === 'free') onChanged(data);
    else toast.success(t('free.ends', { plan, day }));
  }

  return (
    <>
      <ListCard>
        <Row
          title={chosen ? t('free.pending', { day }) : t('free.action')}
          subtitle={t('free.terms', {
            keys: t('terms.keys', { count: keyLimit }),
            transactions: transactionLimit,
          })}
          onPress={chosen ? undefined : () => setAsking(true)}
        />
      </ListCard>
      <ConfirmDialog
        visible={asking}
        title={t('free.title')}
        body={t(current.status === 'past_due' ? 'free.now' : 'free.later', {
          plan,
          day,
        })}
        confirmLabel={t('free.action')}
        cancelLabel={t('free.stay', { plan })}
        busy={isLoading}
        onConfirm={switchToFree}
        onCancel={() => setAsking(false)}
      >
        {billing && <Text tone="secondary">{t('free.store', { plan })}</Text>}
        {current.keysUsed > keyLimit && (
          <FewerKeysWarning keys={keys} limit={keyLimit} />
        )}
      </ConfirmDialog>
    </>
  );
}
