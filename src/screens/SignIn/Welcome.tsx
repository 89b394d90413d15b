import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark, Text } from '../../components/ui';
import { space, useSmallPhone } from '../../theme';

export function Welcome(): ReactElement {
  const { t } = useTranslation('signIn');
  const small = useSmallPhone();
  return (
    <View style={small ? styles.tight : styles.roomy}>
      <Mark size={small ? 48 : 64} />
      <View style={styles.words}>
        <Text role="heading" variant={small ? 'display' : 'hero'}>
          {t('headline')}
        </Text>
        <Text tone="secondary">{t('pitch')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { gap: space.xl, marginTop: space.xxl, marginBottom: space.sm },
  tight: { gap: space.md, marginTop: space.sm },
  words: { gap: space.sm },
});
