import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Key } from '../../../core/api/keys';
import { space, usePhoneSize } from '../../theme';
import { Badge, Text } from '../ui';

/** A key's fob code, and the mark of the free key. */
export function FobLine({ of: key }: { of: Key }): ReactElement {
  const { t } = useTranslation('keys');
  const { narrow } = usePhoneSize();
  return (
    <View style={narrow ? styles.stack : styles.line}>
      <Text variant="mono" tone="secondary">
        {key.fobCode}
      </Text>
      {key.isFreeKey && <Badge label={t('freeKey')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves the rest of the row to what stands beside it.
  stack: { alignItems: 'flex-start', gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.sm,
  },
});
