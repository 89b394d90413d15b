import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastKind } from '../../lib/toast';
import {
  makeStyles,
  radius,
  space,
  useReducedMotion,
  useTheme,
  type Tone,
} from '../../theme';
import { TONE_ICONS } from './Banner';
import { Text } from './Text';

function ToastCard({
  tone,
  message,
}: {
  tone: Tone;
  message?: string;
}): ReactElement {
  const styles = useStyles();
  const { ink, tint } = useTheme().tones[tone];
  const Icon = TONE_ICONS[tone];
  return (
    <View
      role="status"
      style={[styles.toast, { borderColor: ink, backgroundColor: tint }]}
    >
      <View>
        <Icon size={20} color={ink} />
      </View>
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

// A toast that has gone is not left off-screen for a screen reader to find.
const drawnIn =
  (tone: Tone): ToastConfig[string] =>
  ({ isVisible, text1 }) =>
    isVisible && <ToastCard tone={tone} message={text1} />;

const config: Record<ToastKind, ToastConfig[string]> = {
  success: drawnIn('accent'),
  error: drawnIn('danger'),
  info: drawnIn('neutral'),
};

/** Draws what `toast` is given, below the header so that Back stays in reach. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 160;
  return (
    <Toast
      config={config}
      topOffset={top + 64}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
  message: { flexShrink: 1 },
}));
