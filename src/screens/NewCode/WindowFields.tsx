import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTimeZone, toWallClock, zoneName } from '../../../core/partnerTime';
import { latestExpiry } from '../../../core/window';
import {
  Chip,
  ChipRow,
  DateTimeField,
  InlineAction,
  Note,
} from '../../components/ui';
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
        <View style={styles.startNow}>
          <InlineAction
            label={t('form.startNow')}
            onPress={() => start.field.onChange('now')}
          />
        </View>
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
      <Note icon={Clock}>
        {t(isTimeZone(timeZone) ? 'zone.known' : 'zone.unknown', {
          zone: zoneName(timeZone),
        })}
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  startNow: { alignItems: 'flex-start' },
});
