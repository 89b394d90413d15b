import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import {
  formatTimeOfDay,
  readTimeOfDay,
  type TimeOfDay,
} from '../../lib/timeOfDay';
import { space, usePhoneSize } from '../../theme';
import { Button } from './Button';
import { PICKER_LOCALE } from './days';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

/**
 * A 24-hour clock face in a sheet. The time can also be typed, and is on a phone
 * too short for the face. That field is ours: the picker's turns 25 into midnight.
 */
export function ClockPicker({
  label,
  value,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { short } = usePhoneSize();
  const [text, setText] = useState(formatTimeOfDay(value));
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const [typing, setTyping] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const time = readTimeOfDay(text);

  function confirm(): void {
    if (time) return onConfirm(time);
    setTyping(true);
    setSubmitted(true);
  }

  return (
    <Sheet
      visible
      title={label}
      onDismiss={onDismiss}
      headerAction={
        !short && (
          <IconButton
            icon={typing ? Clock : Keyboard}
            label={t(typing ? 'dates.useClock' : 'dates.typeTime')}
            onPress={() => setTyping(!typing)}
          />
        )
      }
      footer={<Button label={t('done')} onPress={confirm} />}
    >
      {short || typing ? (
        <TypedTime
          initialText={text}
          wrong={submitted && !time}
          onType={setText}
          onSubmit={confirm}
        />
      ) : (
        <TimePicker
          use24HourClock
          locale={PICKER_LOCALE}
          inputType="picker"
          hours={(time ?? value).hour}
          minutes={(time ?? value).minute}
          focused={hand}
          onFocusInput={setHand}
          onChange={({ hours, minutes, focused = hand }) => {
            // The picker calls midnight 24.
            setText(formatTimeOfDay({ hour: hours % 24, minute: minutes }));
            setHand(focused);
          }}
        />
      )}
    </Sheet>
  );
}

interface TypedTimeProps {
  initialText: string;
  wrong: boolean;
  onType: (text: string) => void;
  onSubmit: () => void;
}

/** Holds its own text: a portal passes props on a render late, which would move the caret. */
function TypedTime({
  initialText,
  wrong,
  onType,
  onSubmit,
}: TypedTimeProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  return (
    <View style={styles.field}>
      <TextField
        mono
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('dates.typedTime')}
        hint={t('dates.typedTimeHint')}
        error={wrong ? t('dates.badTime') : undefined}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          onType(typed);
        }}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.lg } });
