import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Text } from '../ui';

const PARTS = ['used', 'held', 'left'] as const;

/** A month's transactions. The legend says in words all that the bar shows. */
export function UsageBar(
  counts: Record<(typeof PARTS)[number], number>,
): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <>
      <View style={styles.bar}>
        {PARTS.map((part) => (
          <View key={part} style={[styles[part], { flexGrow: counts[part] }]} />
        ))}
      </View>
      <View accessible style={styles.legend}>
        {PARTS.map((part) => (
          <View key={part} style={styles.entry}>
            <View style={[styles.swatch, styles[part]]} />
            <Text variant="small" tone="secondary" style={styles.words}>
              {t(`usage.${part}`, { count: counts[part] })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    height: space.sm,
    borderRadius: radius.pill,
  },
  used: { backgroundColor: colors.accent },
  held: { backgroundColor: colors.brass },
  left: { backgroundColor: colors.hairline },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: space.xs,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
  },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  words: { flexShrink: 1 },
}));
