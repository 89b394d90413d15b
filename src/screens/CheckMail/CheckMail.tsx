import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_MINUTES } from '../../../core/signIn';
import { Button, EmptyView, Screen, Text } from '../../components/ui';
import { useMailLink } from '../../hooks/useMailLink';
import type { ScreenProps } from '../../lib/screenParams';

export function CheckMail({
  navigation,
  route,
}: ScreenProps<'CheckMail'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { email } = route.params;
  const { send, sending } = useMailLink();

  return (
    <Screen
      title={t('requestLink.title')}
      footer={
        <>
          <Text variant="small" tone="secondary" align="center">
            {t('checkMail.help')}
          </Text>
          <Button
            variant="outline"
            label={t('checkMail.sendAgain')}
            busy={sending}
            onPress={() => send(email)}
          />
          <Button
            variant="text"
            label={t('checkMail.otherAddress')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyView
        icon={MailCheck}
        title={t('checkMail.title')}
        body={t('checkMail.body', { email, minutes: LINK_MINUTES })}
      />
    </Screen>
  );
}
