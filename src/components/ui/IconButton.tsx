import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, useTheme, type Tone } from '../../theme';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** Its name for screen readers. */
  label: string;
  onPress: () => unknown;
  /** Draws the icon on a tinted disc. */
  tone?: Tone;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {tone ? (
        <IconDisc icon={Icon} tone={tone} />
      ) : (
        <Icon size={22} color={colors.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
