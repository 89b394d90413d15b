import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mark, Text } from '../../components/ui';
import { space, usePhoneSize } from '../../theme';

export function Welcome(): ReactElement {
  const { t } = useTranslation('signIn');
  const { narrow, short } = usePhoneSize();

  // Small enough that the way to sign up, below the form, is in view.
  if (short) {
    return (
      <View style={styles.tight}>
        <View style={styles.abreast}>
          <Mark size={48} />
          <Text role="heading" variant="title" style={styles.beside}>
            {t('headline')}
          </Text>
        </View>
        <Text variant="small" tone="secondary">
          {t('pitch')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.roomy}>
      <Mark size={64} />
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
  words: { gap: space.sm },
  tight: { gap: space.sm, marginTop: space.sm },
  abreast: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  beside: { flex: 1 },
});
