import Calendar from 'lucide-react-native/icons/calendar';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WallClock } from '../../../core/partnerTime';
import { formatTimeOfDay } from '../../lib/timeOfDay';
import { radius, space, useTheme } from '../../theme';
import { ClockPicker } from './ClockPicker';
import { DayPicker } from './DayPicker';
import type { Day } from './days';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const [picking, setPicking] = useState<'day' | 'time' | null>(null);

  const { label } = field;
  const shown = DateTime.fromObject(value, { zone: 'utc', locale: 'en-US' });
  const day = shown.toFormat('ccc d LLL');
  const time = formatTimeOfDay(value);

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
        <ClockPicker
          label={label}
          value={value}
          onConfirm={pick}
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
