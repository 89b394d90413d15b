import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnprovenEmailBanner } from '../../components/account/UnprovenEmailBanner';
import { ListCard, Row, Screen, SectionTitle } from '../../components/ui';
import { useUser } from '../../hooks/useUser';
import { PlansRow } from './PlansRow';
import { Profile } from './Profile';
import { Shop } from './Shop';
import { SignOutRow } from './SignOutRow';

export function Account(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const user = useUser();
  const isOwner = user.role !== 'partner_staff';

  return (
    <Screen title={t('title')}>
      <Profile user={user} />
      <UnprovenEmailBanner />
      {user.partner && <Shop shop={user.partner} />}

      <SectionTitle>{t('settings')}</SectionTitle>
      <ListCard>
        {isOwner && <PlansRow />}
        {isOwner && (
          <Row
            icon={Bell}
            title={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <Row
          icon={Lock}
          title={t('password.row')}
          value={user.hasPassword ? undefined : t('password.notSet')}
          onPress={() => navigation.navigate('Password')}
        />
        {isOwner && (
          <Row
            icon={Store}
            title={t('becomePartner')}
            subtitle={t('becomePartnerHint')}
            onPress={() => navigation.navigate('BecomePartner')}
          />
        )}
      </ListCard>

      <ListCard>
        <SignOutRow />
        <Row
          icon={Trash}
          tone="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
}
