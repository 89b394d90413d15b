import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../ui';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'> & { label?: string },
): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <FormField
      icon={Mail}
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
