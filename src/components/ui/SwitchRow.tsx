import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.onAccent },
}));
