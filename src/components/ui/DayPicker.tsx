import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { CALENDAR, fromPickerDate, toPickerDate, type Day } from './days';

interface Props {
  label: string;
  value: Day;
  minDay?: Day;
  maxDay?: Day;
  onConfirm: (day: Day) => void;
  onDismiss: () => void;
}

/** A calendar that is open for as long as it is mounted. */
export function DayPicker({
  label,
  value,
  minDay,
  maxDay,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  // The picker drops a half-made choice whenever it is handed new Date objects.
  const [dates] = useState(() => ({
    date: toPickerDate(value),
    validRange: {
      startDate: minDay && toPickerDate(minDay),
      endDate: maxDay && toPickerDate(maxDay),
    },
  }));
  return (
    <DatePickerModal
      {...CALENDAR}
      {...dates}
      mode="single"
      label={label}
      saveLabel={t('done')}
      onConfirm={({ date }) =>
        date ? onConfirm(fromPickerDate(date)) : onDismiss()
      }
      onDismiss={onDismiss}
    />
  );
}
