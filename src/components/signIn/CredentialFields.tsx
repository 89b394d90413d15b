import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_MIN } from '../../../core/api/accounts';
import type { Sent } from '../../../core/api/routes';
import { FormField, nextOnReturn, submitOnReturn } from '../ui';
import { EmailField } from './EmailField';

interface Props {
  form: UseFormReturn<Sent<'signIn'>>;
  /** Tells a password manager whether to fill one in or to suggest one. */
  password: 'current' | 'new';
  onSubmit: () => unknown;
}

export function CredentialFields({
  form,
  password,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        textContentType="username"
        {...nextOnReturn(() => form.setFocus('password'))}
      />
      <FormField
        password
        control={form.control}
        name="password"
        icon={Lock}
        label={t('password')}
        hint={
          password === 'new'
            ? t('signUp.passwordHint', { min: PASSWORD_MIN })
            : undefined
        }
        autoComplete={`${password}-password`}
        {...submitOnReturn(onSubmit)}
      />
    </>
  );
}
