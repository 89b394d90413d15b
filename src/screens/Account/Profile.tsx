import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../core/api/accounts';
import { Badge, Card, IconDisc, Text } from '../../components/ui';
import { space } from '../../theme';

export function Profile({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card style={styles.card}>
      <IconDisc solid icon={UserRound} tone="accent" size={52} />
      <View style={styles.words}>
        <Text selectable variant="bodyStrong">
          {user.email}
        </Text>
        <View style={styles.standing}>
          {user.emailProven ? (
            <Badge tone="accent" icon={CircleCheck} label={t('proven')} />
          ) : (
            <Badge tone="warning" icon={CircleAlert} label={t('unproven')} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
  standing: { flexDirection: 'row' },
});
