import Calendar from 'lucide-react-native/icons/calendar';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';
import type { WallClock } from '../../../core/partnerTime';
import { radius, space, useTheme } from '../../theme';
import { DayPicker } from './DayPicker';
import { PICKER_LOCALE, type Day } from './days';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The clock face needs this much. A narrower phone types the time. */
const CLOCK_FACE_WIDTH = 328;

interface Props extends FieldProps {
  value: WallClock;
  onChange: (value: WallClock) => void;
  minDay?: Day;
  maxDay?: Day;
}

/** A day and a 24-hour time. Which zone they are in is the caller's business. */
export function DateTimeField({
  value,
  onChange,
  minDay,
  maxDay,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [picking, setPicking] = useState<'day' | 'time' | null>(null);

  const { label } = field;
  const shown = DateTime.fromObject(value, { zone: 'utc', locale: 'en-US' });
  const day = shown.toFormat('ccc d LLL');
  const time = shown.toFormat('HH:mm');

  const close = (): void => setPicking(null);
  function pick(part: Partial<WallClock>): void {
    close();
    onChange({ ...value, ...part });
  }

  return (
    <Field {...field} focused={picking !== null}>
      <Touchable
        aria-label={t('dates.day', { label, day })}
        onPress={() => setPicking('day')}
        style={[styles.part, styles.day]}
      >
        <Calendar size={20} color={colors.text} />
        <Text style={styles.day}>{day}</Text>
      </Touchable>
      <Touchable
        aria-label={t('dates.time', { label, time })}
        onPress={() => setPicking('time')}
        style={styles.part}
      >
        <Text>{time}</Text>
      </Touchable>

      {picking === 'day' && (
        <DayPicker
          label={label}
          value={value}
          minDay={minDay}
          maxDay={maxDay}
          onConfirm={pick}
          onDismiss={close}
        />
      )}
      {picking === 'time' && (
        <TimePickerModal
          visible
          use24HourClock
          locale={PICKER_LOCALE}
          animationType="fade"
          defaultInputType={width < CLOCK_FACE_WIDTH ? 'keyboard' : 'picker'}
          label={label}
          cancelLabel={t('cancel')}
          confirmLabel={t('done')}
          hours={value.hour}
          minutes={value.minute}
          onConfirm={({ hours, minutes }) =>
            pick({ hour: hours % 24, minute: minutes })
          }
          onDismiss={close}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  day: { flex: 1 },
});
