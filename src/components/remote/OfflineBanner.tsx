import WifiOff from 'lucide-react-native/icons/wifi-off';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Remote } from '../../hooks/useRemote';
import { formatClock, formatDay, onPhone } from '../../lib/phoneTime';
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

  const updated = onPhone(updatedAt);
  const time = updated.hasSame(DateTime.now(), 'day')
    ? formatClock(updated)
    : `${formatDay(updated, 'ccc d LLL')}, ${formatClock(updated)}`;
  return (
    <Banner tone="warning" icon={WifiOff} message={t('offline', { time })} />
  );
}
