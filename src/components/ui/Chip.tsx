import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import {
  makeStyles,
  radius,
  size,
  space,
  usePhoneSize,
  useTheme,
} from '../../theme';
import { Text } from './Text';

interface Props extends AccessibilityProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: LucideIcon;
}

/** Drawn 36 high inside a full-size target. Give it `role="radio"` where it is one of a set. */
export function Chip({
  label,
  onPress,
  selected = false,
  icon: Icon,
  role = 'button',
  ...access
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { narrow } = usePhoneSize();
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={() => void onPress()}
      style={styles.target}
      {...access}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            narrow && styles.narrow,
            selected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {Icon && (
            <Icon size={16} color={selected ? colors.accent : colors.text} />
          )}
          <Text
            variant="label"
            tone={selected ? 'accent' : 'default'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
  target: {
    maxWidth: '100%',
    minHeight: size.target,
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  narrow: { paddingHorizontal: 9 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.pressed },
  label: { flexShrink: 1 },
}));
