import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: Props): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={14} color={ink} />}
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
