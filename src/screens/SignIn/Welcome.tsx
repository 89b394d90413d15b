import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark, Text } from '../../components/ui';
import { space, usePhoneSize } from '../../theme';

export function Welcome(): ReactElement {
  const { t } = useTranslation('signIn');
  const { narrow, short } = usePhoneSize();
  return (
    <View style={short ? styles.tight : styles.roomy}>
      <Mark size={short ? 48 : 64} />
      <View style={styles.words}>
        <Text role="heading" variant={narrow ? 'display' : 'hero'}>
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
