import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IdentityProof } from '../../hooks/useIdentityProof';
import { FormField, type FormFieldProps } from '../ui';
import { ProofByLink } from './ProofByLink';

type Props<Values extends FieldValues, Output> = Pick<IdentityProof, 'needs'> &
  Omit<FormFieldProps<Values, Output>, 'label'>;

/** Asks for whatever `useIdentityProof` still needs. */
export function IdentityCheck<Values extends FieldValues, Output>({
  needs,
  ...field
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('account');
  if (needs === 'nothing') return null;
  return (
    <>
      {needs === 'password' && (
        <FormField
          password
          label={t('proof.currentPassword')}
          icon={Lock}
          autoComplete="current-password"
          {...field}
        />
      )}
      <ProofByLink />
    </>
  );
}
