import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { linkRequestSchema } from '../../../core/api/accounts';
import { EmailField } from '../../components/forms/EmailField';
import { Button, Screen, submitOnReturn, Text } from '../../components/ui';
import { useMailLink } from '../../hooks/useMailLink';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../lib/screenParams';

export function RequestLink({
  navigation,
  route,
}: ScreenProps<'RequestLink'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { send, sending } = useMailLink((email) =>
    navigation.navigate('CheckMail', { email }),
  );
  const form = useForm({
    resolver: zodResolver(linkRequestSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submit = useSubmit(form, ({ email }) => send(email));

  return (
    <Screen
      title={t('requestLink.title')}
      footer={
        <Button
          label={t('requestLink.submit')}
          busy={sending}
          onPress={submit}
        />
      }
    >
      <Text tone="secondary">{t('requestLink.pitch')}</Text>
      <EmailField
        control={form.control}
        name="email"
        {...submitOnReturn(submit)}
      />
    </Screen>
  );
}
