import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../lib/phoneTime';

/** "Today", "Yesterday", or the date. */
export function useDayName(): (day: DateTime, format?: string) => string {
  const { t } = useTranslation('movements');
  return (day, format) => {
    const now = DateTime.now();
    if (day.hasSame(now, 'day')) return t('today');
    if (day.hasSame(now.minus({ days: 1 }), 'day')) return t('yesterday');
    return formatDay(day, format);
  };
}
