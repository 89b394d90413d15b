import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Sent } from '../../../core/api/routes';
import { PasswordField, type PasswordKind } from '../forms/PasswordField';
import { nextOnReturn, submitOnReturn } from '../ui';
import { EmailField } from '../forms/EmailField';

interface Props {
  form: UseFormReturn<Sent<'signIn'>>;
  password: PasswordKind;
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
      <PasswordField
        kind={password}
        control={form.control}
        name="password"
        label={t('password')}
        {...submitOnReturn(onSubmit)}
      />
    </>
  );
}
