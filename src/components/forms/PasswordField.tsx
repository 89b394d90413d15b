import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_MIN } from '../../../core/api/accounts';
import { FormField, type FormFieldProps } from '../ui';

/** Tells a password manager whether to fill one in or to suggest one. */
export type PasswordKind = 'current' | 'new';

export function PasswordField<Values extends FieldValues, Output>({
  kind,
  ...props
}: FormFieldProps<Values, Output> & { kind: PasswordKind }): ReactElement {
  const { t } = useTranslation();
  const hint = t('field.newPasswordHint', { min: PASSWORD_MIN });
  return (
    <FormField
      password
      icon={Lock}
      hint={kind === 'new' ? hint : undefined}
      autoComplete={`${kind}-password`}
      {...props}
    />
  );
}
