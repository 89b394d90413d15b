import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import {
  radius,
  space,
  typeScale,
  usePhoneSize,
  useTheme,
  type Tone,
} from '../../theme';

export interface VerdictProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  advice: string;
  /** Filled with the tone's ink, so that a receipt can't be taken for an OK. */
  solid?: boolean;
}

/** Icon, colour and words together, large enough to read from a metre away. */
export function Verdict({
  tone,
  icon: Icon,
  title,
  advice,
  solid = false,
}: VerdictProps): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  const { narrow, short } = usePhoneSize();
  const [color, backgroundColor] = solid ? [tint, ink] : [ink, tint];
  const variant = narrow ? 'display' : 'hero';
  // A reason breaks into even lines. A receipt's few words stay on one.
  const maxWidth = solid ? undefined : typeScale[variant].fontSize * 8;
  return (
    <View
      accessible
      role="alert"
      style={[styles.panel, short && styles.short, { backgroundColor }]}
    >
      <Icon size={short ? 44 : 96} color={color} />
      <Text variant={variant} align="center" style={{ color, maxWidth }}>
        {title}
      </Text>
      <Text align="center" style={[styles.advice, { color }]}>
        {advice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
  },
  short: { gap: space.xs, padding: space.md },
  advice: { width: '100%', maxWidth: 280 },
});
