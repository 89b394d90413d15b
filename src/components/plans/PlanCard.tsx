import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaidPlanName } from '../../../core/api/plans';
import { PLANS } from '../../../core/plans';
import type { PlanOffer } from '../../services/billing';
import { Badge, Card, Text } from '../ui';
import { formatPrice } from './formatPrice';

interface Props {
  name: PaidPlanName;
  offer: PlanOffer | undefined;
  current: boolean;
  /** Takes the place of the "Current" badge. */
  button: ReactNode;
}

export function PlanCard({
  name,
  offer,
  current,
  button,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const { title, keyLimit, transactionLimit: transactions } = PLANS[name];
  const keys = t('terms.keys', { count: keyLimit });
  const billed = transactions === null ? 'each' : 'monthly';

  return (
    <Card selected={current} style={styles.card}>
      <View accessible style={styles.terms}>
        <Text variant="title">{title}</Text>
        <Text variant="small" tone="secondary">
          {transactions === null
            ? keys
            : t('terms.limited', { keys, transactions })}
        </Text>
        <Text variant="small" tone="secondary">
          {offer
            ? t(`terms.${billed}`, { price: formatPrice(offer) })
            : t(`terms.${billed}Unpriced`)}
        </Text>
      </View>
      {button ??
        (current && <Badge label={t('current')} tone="accent" icon={Check} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text the button drops below the terms.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  terms: { flexGrow: 1, flexBasis: '52%' },
});
