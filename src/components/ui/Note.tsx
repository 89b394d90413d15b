import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { Text } from './Text';

/** A quiet line of small print behind an icon. */
export function Note({
  icon: Icon,
  children,
}: PropsWithChildren<{ icon: LucideIcon }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon size={16} color={colors.textSecondary} />
      </View>
      <Text variant="small" tone="secondary" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 2 },
  words: { flex: 1 },
});
