import History from 'lucide-react-native/icons/history';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnprovenEmailBanner } from '../../components/account/UnprovenEmailBanner';
import { ListCard, Note, Screen, SectionTitle } from '../../components/ui';
import { useUser } from '../../hooks/useUser';
import { EventSwitch } from './EventSwitch';
import { PermissionBanner } from './PermissionBanner';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const { emailProven } = useUser();

  return (
    <Screen title={t('title')}>
      <PermissionBanner />

      <SectionTitle>{t('handOvers')}</SectionTitle>
      <ListCard>
        <EventSwitch event="deposit" />
        <EventSwitch event="pickup" />
        <EventSwitch event="return" />
      </ListCard>

      <SectionTitle>{t('codes')}</SectionTitle>
      <ListCard>
        <EventSwitch event="code_expired" />
        <EventSwitch event="failed_attempts" />
      </ListCard>

      {emailProven ? (
        <Note icon={Mail}>{t('byMail')}</Note>
      ) : (
        <UnprovenEmailBanner />
      )}
      <Note icon={History}>{t('inHistory')}</Note>
    </Screen>
  );
}
