import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signUpSchema } from '../../../core/api/accounts';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { CredentialFields } from '../../components/signIn/CredentialFields';
import { Button, Note, Screen, Text } from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../lib/screenParams';
import { useSignUpMutation } from '../../store/api/accounts';

export function SignUp({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('signIn');
  const [signUp, { isLoading }] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const submit = useSubmit(form, (typed) => signUp(typed).unwrap(), {
    email_taken: 'email',
  });

  return (
    <Screen
      title={t('signUp.title')}
      footer={
        <Button label={t('signUp.submit')} busy={isLoading} onPress={submit} />
      }
    >
      <Text tone="secondary">{t('signUp.pitch')}</Text>
      <CredentialFields form={form} password="new" onSubmit={submit} />
      <Note icon={ShieldCheck}>{t('signUp.privacy')}</Note>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
