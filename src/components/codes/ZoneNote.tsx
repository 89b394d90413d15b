import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTimeZone, zoneName } from '../../../core/partnerTime';
import { Note } from '../ui';

export function ZoneNote({ timeZone }: { timeZone: string }): ReactElement {
  const { t } = useTranslation('codes');
  const words = isTimeZone(timeZone) ? 'zone.known' : 'zone.unknown';
  return <Note icon={Clock}>{t(words, { zone: zoneName(timeZone) })}</Note>;
}
