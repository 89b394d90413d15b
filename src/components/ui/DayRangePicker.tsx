import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { space } from '../../theme';
import { Button } from './Button';
import {
  fromPickerDate,
  PICKER_LOCALE,
  toPickerDate,
  type Day,
  type DayRange,
} from './days';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  value: DayRange | null;
  maxDay?: Day;
  /** A single chosen day is both ends of the range. */
  onConfirm: (range: DayRange) => void;
  onDismiss: () => void;
}

/** Each opening starts again from `value`. */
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
  const { width } = useWindowDimensions();
  const [{ startDate, endDate }, setDates] = useState({
    startDate: value ? toPickerDate(value.first) : undefined,
    endDate: value ? toPickerDate(value.last) : undefined,
  });

  function confirm(): void {
    if (!startDate) return;
    onConfirm({
      first: fromPickerDate(startDate),
      last: fromPickerDate(endDate ?? startDate),
    });
  }

  return (
    <Sheet
      visible
      title={t('dates.range')}
      onDismiss={onDismiss}
      footer={
        <Button label={t('done')} disabled={!startDate} onPress={confirm} />
      }
    >
      <Text variant="small" tone="secondary" style={styles.hint}>
        {t('dates.rangeHint')}
      </Text>
      <View style={styles.months}>
        <Calendar
          // Its months keep the width that they were first given.
          key={width}
          startWeekOnMonday
          mode="range"
          locale={PICKER_LOCALE}
          startDate={startDate}
          endDate={endDate}
          validRange={{ endDate: maxDay && toPickerDate(maxDay) }}
          onChange={setDates}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg },
  months: { height: 480, flexShrink: 1, overflow: 'hidden' },
});
