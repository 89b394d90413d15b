import Calendar from 'lucide-react-native/icons/calendar';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Chip,
  DayRangePicker,
  type DayRange,
} from '../../components/ui';
import { QUICK_PERIODS, type Period } from '../../lib/period';
import { formatDay } from '../../lib/phoneTime';

interface Props {
  period: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

export function PeriodFilter({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const [open, setOpen] = useState<'menu' | 'calendar' | null>(null);

  function nameOf(days: DayRange): string {
    const first = formatDay(DateTime.fromObject(days.first));
    const last = formatDay(DateTime.fromObject(days.last));
    return first === last ? first : t('period.range', { first, last });
  }

  const chosen = typeof period === 'object';
  const choice = chosen ? nameOf(period) : t(`period.${period ?? 'all'}`);

  return (
    <>
      <Chip
        icon={Calendar}
        label={choice}
        aria-label={t('period.chip', { choice })}
        selected={!!period}
        onPress={() => setOpen('menu')}
      />
      <ActionSheet
        visible={open === 'menu'}
        title={t('period.title')}
        onDismiss={() => setOpen(null)}
        actions={[
          ...[undefined, ...QUICK_PERIODS].map((quick) => ({
            label: t(`period.${quick ?? 'all'}`),
            selected: quick === period,
            onPress: () => onChange(quick),
          })),
          {
            label: t('period.choose'),
            subtitle: chosen ? choice : undefined,
            selected: chosen,
            onPress: () => setOpen('calendar'),
          },
        ]}
      />
      <DayRangePicker
        visible={open === 'calendar'}
        value={chosen ? period : null}
        maxDay={DateTime.now()}
        onDismiss={() => setOpen(null)}
        onConfirm={(days) => {
          setOpen(null);
          onChange(days);
        }}
      />
    </>
  );
}
