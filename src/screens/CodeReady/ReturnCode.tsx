import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAccessCode } from '../../../core/accessCode';
import { Card, IconDisc, Text } from '../../components/ui';
import { space } from '../../theme';

export function ReturnCode({
  characters,
}: {
  characters: string;
}): ReactElement {
  const { t } = useTranslation('codes');
  return (
    <Card style={styles.card}>
      <IconDisc icon={Undo2} />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="bodyStrong">{t('ready.returnCode')}</Text>
          <Text variant="small" tone="secondary">
            {t('ready.returnHint')}
          </Text>
        </View>
        <Text selectable variant="monoStrong">
          {formatAccessCode(characters)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  // The code drops below its name where the two don't fit.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
});
