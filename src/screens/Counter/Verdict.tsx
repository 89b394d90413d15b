import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { radius, space, useSmallPhone, useTheme, type Tone } from '../../theme';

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
  const small = useSmallPhone();
  const [color, backgroundColor] = solid ? [tint, ink] : [ink, tint];
  return (
    <View
      accessible
      role="alert"
      style={[styles.panel, small && styles.small, { backgroundColor }]}
    >
      <Icon size={small ? 44 : 96} color={color} />
      <Text
        variant={small ? 'display' : 'hero'}
        align="center"
        style={{ color }}
      >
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
  small: { gap: space.xs, padding: space.md },
  advice: { width: '100%', maxWidth: 280 },
});
