import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { linkRequestSchema, signInSchema } from '../../../core/api/accounts';
import { CredentialFields } from '../../components/signIn/CredentialFields';
import { Button, Screen } from '../../components/ui';
import { useMailLink } from '../../hooks/useMailLink';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../lib/screenParams';
import { useSignInMutation } from '../../store/api/accounts';
import { space } from '../../theme';
import { Welcome } from './Welcome';

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const [signIn, { isLoading }] = useSignInMutation();
  const { send, sending } = useMailLink((email) =>
    navigation.navigate('CheckMail', { email }),
  );
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = useSubmit(form, (typed) => signIn(typed).unwrap(), {
    bad_credentials: 'password',
  });

  async function signInByLink(): Promise<void> {
    const typed = { email: form.getValues('email') };
    const request = linkRequestSchema.safeParse(typed);
    if (request.success) await send(request.data.email);
    else navigation.navigate('RequestLink', typed);
  }

  return (
    <Screen>
      <View style={styles.form}>
        <Welcome />
        <CredentialFields form={form} password="current" onSubmit={submit} />
        <View style={styles.buttons}>
          <Button label={t('submit')} busy={isLoading} onPress={submit} />
          <Button
            variant="outline"
            label={t('byLink')}
            busy={sending}
            onPress={signInByLink}
          />
        </View>
      </View>
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('signUp.title')}
          onPress={() =>
            navigation.navigate('SignUp', { email: form.getValues('email') })
          }
          style={styles.link}
        />
        <Button
          variant="text"
          label={t('becomePartner')}
          onPress={() => navigation.navigate('BecomePartner')}
          style={styles.link}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.sm },
  buttons: { gap: space.md, marginTop: space.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  link: { paddingHorizontal: space.sm },
});
