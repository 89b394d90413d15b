import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../ui';
import { codeKeyboard } from './codeKeyboard';

export function FobCodeField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('fobs');
  return (
    <FormField
      mono
      label={t('fobCode')}
      placeholder={t('placeholder')}
      {...codeKeyboard}
      {...props}
    />
  );
}
