import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles, radius, size, space, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useJustShown } from './useJustShown';

const INKS = {
  primary: 'onAccent',
  outline: 'text',
  text: 'accent',
  danger: 'onDanger',
} as const;

export interface ButtonProps {
  label: string;
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Takes no press in its first moment, so a double tap on what was here before can't reach it. */
  deliberate?: boolean;
  /** The label's colour, for a button on a tinted ground. */
  ink?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled = false,
  compact = false,
  deliberate = false,
  ink,
  'aria-label': name = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const justShown = useJustShown(deliberate ? label : undefined);
  const color = disabled
    ? colors.textSecondary
    : (ink ?? colors[INKS[variant]]);

  // A double tap can land before the render that makes the button busy.
  const working = useRef(false);
  async function press(): Promise<void> {
    if (working.current) return;
    working.current = true;
    try {
      const work = onPress();
      if (work instanceof Promise) await work;
    } finally {
      working.current = false;
    }
  }

  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy || justShown}
      onPress={press}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        compact && variant === 'text' && styles.tight,
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={compact ? 18 : 20} color={color} />
      )}
      <Text
        variant={compact ? 'smallStrong' : 'bodyStrong'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  text: {},
  danger: { backgroundColor: colors.danger },
  compact: { minHeight: size.target, minWidth: size.target },
  tight: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.hairline, borderColor: colors.hairline },
  label: { flexShrink: 1 },
}));
