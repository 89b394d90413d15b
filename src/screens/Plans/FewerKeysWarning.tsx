import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';

/** Names the keys that would still get new codes on a smaller plan. */
export function FewerKeysWarning({ limit }: { limit: number }): ReactElement {
  const { t } = useTranslation('plans');
  const { data: keys } = useKeys();
  const warning = t('fewerKeys.warning', { count: limit });
  if (!keys) return <Banner tone="warning" message={warning} />;

  const labels = keys.slice(0, limit).map(({ label }) => label);
  return <Banner tone="warning" title={warning} message={labels.join('\n')} />;
}
