import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import {
  CALENDAR,
  fromPickerDate,
  toPickerDate,
  type Day,
  type DayRange,
} from './days';

interface Props {
  value: DayRange | null;
  maxDay?: Day;
  /** A single chosen day is both ends of the range. */
  onConfirm: (range: DayRange) => void;
  onDismiss: () => void;
}

export function DayRangePicker({
  visible,
  ...props
}: Props & { visible: boolean }): ReactElement | null {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  value,
  maxDay,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  // The picker drops a half-made choice whenever it is handed new Date objects.
  const [dates] = useState(() => ({
    startDate: value ? toPickerDate(value.first) : undefined,
    endDate: value ? toPickerDate(value.last) : undefined,
    validRange: { endDate: maxDay && toPickerDate(maxDay) },
  }));
  return (
    <DatePickerModal
      {...CALENDAR}
      {...dates}
      mode="range"
      label={t('dates.range')}
      startLabel={t('dates.first')}
      endLabel={t('dates.last')}
      saveLabel={t('done')}
      onDismiss={onDismiss}
      onConfirm={({ startDate, endDate }) =>
        startDate
          ? onConfirm({
              first: fromPickerDate(startDate),
              last: fromPickerDate(endDate ?? startDate),
            })
          : onDismiss()
      }
    />
  );
}
