import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../ui';

export function LabelField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <FormField
      label={t('label.name')}
      placeholder={t('label.placeholder')}
      autoComplete="off"
      {...props}
    />
  );
}
