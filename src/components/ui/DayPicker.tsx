import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { fromPickerDate, PICKER_LOCALE, toPickerDate, type Day } from './days';
import { Sheet } from './Sheet';

interface Props {
  label: string;
  value: Day;
  minDay?: Day;
  maxDay?: Day;
  onConfirm: (day: Day) => void;
  onDismiss: () => void;
}

/** A month in a sheet. One tap chooses a day. */
export function DayPicker({
  label,
  value,
  minDay,
  maxDay,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  return (
    <Sheet visible title={label} onDismiss={onDismiss}>
      <View style={styles.sixWeeks}>
        <Calendar
          startWeekOnMonday
          mode="single"
          locale={PICKER_LOCALE}
          date={toPickerDate(value)}
          // Its hidden year list would otherwise give a screen reader four centuries.
          startYear={value.year - 1}
          endYear={value.year + 1}
          validRange={{
            startDate: minDay && toPickerDate(minDay),
            endDate: maxDay && toPickerDate(maxDay),
          }}
          onChange={({ date }) => date && onConfirm(fromPickerDate(date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ sixWeeks: { height: 424 } });
