import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../core/api/plans';
import { PLANS, transactionsLeft } from '../../../core/plans';
import { formatDay, onPhone } from '../../lib/phoneTime';
import type { PlanOffer } from '../../services/billing';
import { space } from '../../theme';
import { Badge, Card, Divider, Text } from '../ui';
import { formatPrice } from './formatPrice';
import { UsageBar } from './UsageBar';

interface Props {
  plan: Plan;
  /** The price of this plan, where the app store gave one. */
  offer?: PlanOffer;
}

function PeriodEnd({ plan: { plan, status, periodEnd } }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const day = formatDay(onPhone(periodEnd));
  if (status !== 'active') {
    return (
      <Badge
        label={t(`usage.${status}`, { day })}
        tone={status === 'past_due' ? 'danger' : 'warning'}
      />
    );
  }
  return (
    <Text variant="small" tone="secondary">
      {t(plan === 'free' ? 'usage.resets' : 'usage.active', { day })}
    </Text>
  );
}

/** For a plan with no limit, where each transaction is billed. */
function RunningCost({ plan, offer }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const count = plan.transactionsUsed;
  const transactions = t('usage.transactions', { count });
  return (
    <View accessible>
      <Text variant="display">
        {offer ? formatPrice(offer, count) : transactions}
      </Text>
      {offer && (
        <Text variant="small" tone="secondary">
          {t('usage.times', { transactions, price: formatPrice(offer) })}
        </Text>
      )}
      {plan.transactionsHeld > 0 && (
        <Text variant="small" tone="secondary">
          {t('usage.held', { count: plan.transactionsHeld })}
        </Text>
      )}
    </View>
  );
}

export function UsageCard({ plan, offer }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const { keysUsed, keyLimit } = plan;
  const left = transactionsLeft(plan);
  return (
    <Card>
      <View style={styles.ends}>
        <Text role="heading" variant="bodyStrong">
          {t('usage.title', { plan: PLANS[plan.plan].title })}
        </Text>
        <PeriodEnd plan={plan} />
      </View>
      {left === null ? (
        <RunningCost plan={plan} offer={offer} />
      ) : (
        <UsageBar
          used={plan.transactionsUsed}
          held={plan.transactionsHeld}
          left={left}
        />
      )}
      <Divider />
      <View accessible>
        <View style={styles.ends}>
          <Text variant="small" tone="secondary">
            {t('usage.keys')}
          </Text>
          <Text variant="small" tone="secondary">
            {t('usage.keyCount', { used: keysUsed, limit: keyLimit })}
          </Text>
        </View>
        {keysUsed > keyLimit && (
          <Text variant="label" tone="warning">
            {t('usage.overLimit', { count: keyLimit })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
