import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toWallClock } from '../../../core/partnerTime';
import { latestExpiry } from '../../../core/window';
import { ZoneNote } from '../../components/codes/ZoneNote';
import { Button, Chip, ChipRow, DateTimeField } from '../../components/ui';
import { space } from '../../theme';
import {
  allowsReturn,
  clocksOf,
  QUICK_DURATIONS,
  type CodeRequest,
  type Draft,
} from './draft';

interface Props {
  control: Control<Draft, unknown, CodeRequest>;
  timeZone: string;
  now: Date;
}

export function WindowFields({ control, timeZone, now }: Props): ReactElement {
  const { t } = useTranslation('codes');
  const withReturn = useWatch({ control, compute: allowsReturn });
  const start = useController({
    control,
    name: 'validFrom',
    rules: { deps: 'expiresAt' },
  });
  const expiry = useController({ control, name: 'expiresAt' });

  const startsNow = start.field.value === 'now';
  const clocks = clocksOf(
    { validFrom: start.field.value, expiresAt: expiry.field.value },
    timeZone,
    now,
  );
  const days = {
    minDay: toWallClock(now, timeZone),
    maxDay: toWallClock(latestExpiry(now), timeZone),
  };

  return (
    <>
      <DateTimeField
        {...days}
        label={t('form.validFrom')}
        hint={startsNow ? t('form.startsNow') : undefined}
        value={clocks.validFrom}
        error={start.fieldState.error?.message}
        onChange={start.field.onChange}
      />
      {!startsNow && (
        <Button
          compact
          variant="text"
          label={t('form.startNow')}
          onPress={() => start.field.onChange('now')}
          style={styles.startNow}
        />
      )}
      <DateTimeField
        {...days}
        label={t(withReturn ? 'form.expiresWithReturn' : 'form.expires')}
        value={clocks.expiresAt}
        error={expiry.fieldState.error?.message}
        onChange={expiry.field.onChange}
      />
      <View role="radiogroup" aria-label={t('form.duration')}>
        <ChipRow>
          {QUICK_DURATIONS.map((duration) => (
            <Chip
              key={duration}
              role="radio"
              label={t(`form.durations.${duration}`)}
              selected={expiry.field.value === duration}
              onPress={() => expiry.field.onChange(duration)}
            />
          ))}
        </ChipRow>
      </View>
      <ZoneNote timeZone={timeZone} />
    </>
  );
}

const styles = StyleSheet.create({
  // It takes the place of the field's hint, and little more room.
  startNow: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginVertical: -space.md,
  },
});
