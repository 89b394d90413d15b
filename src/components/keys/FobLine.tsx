import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Key } from '../../../core/api/keys';
import { space } from '../../theme';
import { Text } from '../ui';

/** A key's fob code, and the mark of the free key. */
export function FobLine({ of: key }: { of: Key }): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <View style={styles.line}>
      <Text variant="mono" tone="secondary">
        {key.fobCode}
      </Text>
      {key.isFreeKey && (
        <Text variant="caption" tone="accent">
          {t('freeKey')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.sm,
  },
});
