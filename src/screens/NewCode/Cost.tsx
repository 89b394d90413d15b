import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  newCodeRefusal,
  transactionsFor,
  transactionsLeft,
} from '../../../core/plans';
import { Banner, Text } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';
import { useRemote } from '../../hooks/useRemote';
import { formatDay, onPhone } from '../../lib/phoneTime';
import { useGetPlanQuery } from '../../store/api/plans';

interface Props {
  keyId: string;
  allowReturn: boolean;
}

/** What the code takes from the plan. It only warns: the server has the last word. */
export function Cost({ keyId, allowReturn }: Props): ReactNode {
  const { t } = useTranslation('codes');
  const { data: plan } = useRemote(useGetPlanQuery());
  const { data: keys = [] } = useKeys();
  if (!plan) return null;

  const needed = transactionsFor({ allowReturn });
  const left = transactionsLeft(plan);
  const olderKeys = keys.findIndex(({ id }) => id === keyId);
  const refused = newCodeRefusal(plan, { allowReturn, olderKeys })?.error;

  const warn = (message: string): ReactNode => (
    <Banner tone="warning" message={message} />
  );
  if (refused === 'past_due' || refused === 'key_limit')
    return warn(t(`cost.${refused}`));
  if (refused)
    return warn(left ? t('cost.short', { needed, left }) : t('cost.none'));
  if (left === needed) {
    const renewal = formatDay(onPhone(plan.periodEnd));
    return warn(t('cost.last', { count: needed, renewal }));
  }
  return (
    <Text variant="small" tone="secondary" align="center">
      {left === null
        ? t('cost.billed', { count: needed })
        : t('cost.within', { needed, left })}
    </Text>
  );
}
