import WifiOff from 'lucide-react-native/icons/wifi-off';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Remote } from '../../hooks/useRemote';
import { Banner } from '../ui';

interface Props {
  of: Pick<Remote<unknown>, 'offline' | 'updatedAt'>;
}

/** Says how old the saved data on show is. Online, it draws nothing. */
export function OfflineBanner({
  of: { offline, updatedAt },
}: Props): ReactNode {
  const { t } = useTranslation('shell');
  if (!offline || updatedAt === undefined) return null;

  const updated = DateTime.fromMillis(updatedAt, { locale: 'en-US' });
  const time = updated.toFormat(
    updated.hasSame(DateTime.now(), 'day') ? 'HH:mm' : 'ccc d LLL, HH:mm',
  );
  return (
    <Banner tone="warning" icon={WifiOff} message={t('offline', { time })} />
  );
}
