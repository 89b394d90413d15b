import WifiOff from 'lucide-react-native/icons/wifi-off';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Remote } from '../../hooks/useRemote';
import { formatClock, formatDay, onPhone } from '../../lib/phoneTime';
import { space } from '../../theme';
import { Banner, screenContent } from '../ui';

interface Props {
  of: Pick<Remote<unknown>, 'offline' | 'updatedAt'>;
}

/** A screen's `banner`: says how old the saved data on show is. Online, it draws nothing. */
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
    <View style={styles.place}>
      <Banner tone="warning" icon={WifiOff} message={t('offline', { time })} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...screenContent, flexGrow: 0, paddingBottom: space.sm },
});
