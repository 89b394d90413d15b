import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Key } from '../../../core/api/keys';
import { Banner } from '../../components/ui';

interface Props {
  /** Oldest first. */
  keys: Key[] | undefined;
  limit: number;
}

/** Names the keys that would still get new codes on a smaller plan. */
export function FewerKeysWarning({ keys, limit }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const warning = t('fewerKeys.warning', { count: limit });
  if (!keys) return <Banner tone="warning" message={warning} />;

  const labels = keys.slice(0, limit).map(({ label }) => label);
  return <Banner tone="warning" title={warning} message={labels.join('\n')} />;
}
