import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { space } from '../../theme';

export function StepTitle({
  step,
  title,
}: {
  step: 1 | 2;
  title: string;
}): ReactElement {
  const { t } = useTranslation('counter');
  return (
    <View style={styles.lines}>
      <Text variant="smallStrong" tone="secondary">
        {t('step', { step })}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs, marginTop: space.xs },
});
