import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { linkRequestSchema, signInSchema } from '../../../core/api/accounts';
import { CredentialFields } from '../../components/signIn/CredentialFields';
import { Banner, Button, Screen } from '../../components/ui';
import { placeFailure } from '../../hooks/placeFailure';
import { useFailureText } from '../../hooks/useFailureText';
import { useMailLink } from '../../hooks/useMailLink';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../lib/screenParams';
import { useSignInMutation } from '../../store/api/accounts';
import { toFailure } from '../../store/failure';
import { space, usePhoneSize } from '../../theme';
import { Welcome } from './Welcome';

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { narrow, short } = usePhoneSize();
  const textOf = useFailureText();
  const [signIn, { isLoading }] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  // With no header to hang under, a toast would lie across the headline.
  const failure = form.formState.errors.root?.message;
  const fail = (message: string): void => form.setError('root', { message });

  const submit = useSubmit(form, async (typed) => {
    const { error } = await signIn(typed);
    if (error && !placeFailure(error, form, { bad_credentials: 'password' }))
      fail(textOf(toFailure(error)));
  });

  const { send, sending } = useMailLink(
    (email) => navigation.navigate('CheckMail', { email }),
    fail,
  );

  async function signInByLink(): Promise<void> {
    form.clearErrors('root');
    const typed = { email: form.getValues('email') };
    const request = linkRequestSchema.safeParse(typed);
    if (request.success) await send(request.data.email);
    else navigation.navigate('RequestLink', typed);
  }

  return (
    <Screen>
      <View style={[styles.form, short && styles.tight]}>
        <Welcome />
        <CredentialFields form={form} password="current" onSubmit={submit} />
        {!!failure && <Banner tone="danger" message={failure} />}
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
          compact={narrow}
          label={t('signUp.title')}
          onPress={() =>
            navigation.navigate('SignUp', { email: form.getValues('email') })
          }
          style={styles.link}
        />
        <Button
          variant="text"
          compact={narrow}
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
  tight: { gap: space.md },
  buttons: { gap: space.md, marginTop: space.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  link: { paddingHorizontal: space.sm },
});
