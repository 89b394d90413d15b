import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../../theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  /** Fills the disc with the tone's ink in place of its tint. */
  solid?: boolean;
  size?: number;
}

export function IconDisc({
  icon: Icon,
  tone = 'neutral',
  solid = false,
  size = 40,
}: Props): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  const backgroundColor = solid ? ink : tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon size={size / 2} color={solid ? tint : ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
