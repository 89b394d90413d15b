import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IdentityProof } from '../../hooks/useIdentityProof';
import { PasswordField } from '../forms/PasswordField';
import type { FormFieldProps } from '../ui';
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
        <PasswordField
          kind="current"
          label={t('proof.currentPassword')}
          {...field}
        />
      )}
      <ProofByLink />
    </>
  );
}
