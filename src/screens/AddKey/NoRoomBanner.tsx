import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newKeyRefusal } from '../../../core/plans';
import { Banner } from '../../components/ui';
import { useRemote } from '../../hooks/useRemote';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useGetPlanQuery } from '../../store/api/plans';

/** Says before anything is typed that the plan is full. The server has the last word. */
export function NoRoomBanner(): ReactNode {
  const { t } = useTranslation('keys');
  const showFailure = useShowFailure();
  const { data: plan } = useRemote(useGetPlanQuery());
  // The key that fills the plan must not flash this on the screen's way out.
  const focused = useIsFocused();
  const refusal = plan && newKeyRefusal(plan);
  if (!focused || !refusal) return null;

  return (
    <Banner
      tone="warning"
      message={t('add.noRoom')}
      action={{ label: t('seePlans'), onPress: () => showFailure(refusal) }}
    />
  );
}
