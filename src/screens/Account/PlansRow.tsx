import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANS } from '../../../core/plans';
import { Row } from '../../components/ui';
import { useRemote } from '../../hooks/useRemote';
import { useGetPlanQuery } from '../../store/api/plans';

export function PlansRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { data: current } = useRemote(useGetPlanQuery());

  return (
    <Row
      icon={CreditCard}
      title={t('plans')}
      value={current && PLANS[current.plan].title}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
