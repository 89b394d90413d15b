import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import {
  size,
  space,
  useTheme,
  type TextVariant,
  type Tone,
} from '../../theme';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  icon?: LucideIcon;
  /** Of the icon's disc. `danger` colours the title too. */
  tone?: Tone;
  value?: string;
  /** Left out, a row that can be pressed ends in a chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function Row({
  title,
  subtitle,
  titleVariant = 'bodyStrong',
  icon,
  tone,
  value,
  trailing,
  onPress,
  ...access
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text
            variant={titleVariant}
            tone={tone === 'danger' ? 'danger' : 'default'}
            style={styles.title}
          >
            {title}
          </Text>
          {!!value && (
            <Text variant="small" tone="secondary" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...access}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...access}>
      {content}
      {trailing === undefined && (
        <ChevronRight size={18} color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  valueVariant?: TextVariant;
}

/** A named value, which drops below its name where the two don't fit. */
export function DetailRow({
  label,
  value,
  valueVariant = 'bodyStrong',
}: DetailRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.detail]}>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Text variant={valueVariant} style={styles.detailValue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  // With large text the value drops below the title.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', maxWidth: '100%' },
  value: { flexShrink: 1 },
  detail: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  detailValue: { flexShrink: 1 },
});
