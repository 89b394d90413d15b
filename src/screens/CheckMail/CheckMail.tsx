import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_MINUTES } from '../../../core/signIn';
import { Button, EmptyView, Screen, Text } from '../../components/ui';
import { useSendLink } from '../../hooks/useSendLink';
import type { ScreenProps } from '../../lib/screenParams';
import { toast } from '../../lib/toast';

export function CheckMail({
  navigation,
  route,
}: ScreenProps<'CheckMail'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { email } = route.params;
  const { sendLink, sending } = useSendLink(() =>
    toast.success(t('checkMail.sentAgain')),
  );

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
            onPress={() => sendLink(email)}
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
