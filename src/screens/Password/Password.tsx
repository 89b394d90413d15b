import { zodResolver } from '@hookform/resolvers/zod';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '../../../core/api/accounts';
import { IdentityCheck } from '../../components/account/IdentityCheck';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { PasswordField } from '../../components/forms/PasswordField';
import {
  Button,
  nextOnReturn,
  Note,
  Screen,
  submitOnReturn,
} from '../../components/ui';
import { useExit } from '../../hooks/useExit';
import { useIdentityProof } from '../../hooks/useIdentityProof';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useUser } from '../../hooks/useUser';
import { toast } from '../../lib/toast';
import { useChangePasswordMutation } from '../../store/api/accounts';

export function Password(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'password' });
  const { hasPassword } = useUser();
  const exit = useExit();
  const proof = useIdentityProof();
  const [changePassword, { isLoading }] = useChangePasswordMutation();

  const form = useForm({
    resolver: zodResolver(
      passwordChangeSchema.extend({ currentPassword: proof.currentPassword }),
    ),
    defaultValues: { currentPassword: '', password: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const save = useSubmit(form, async (values) => {
    try {
      await changePassword(values).unwrap();
    } catch (caught) {
      proof.heed(caught);
      throw caught;
    }
    toast.success(t('saved'));
    guard.release();
    exit.back();
  });

  return (
    <Screen
      title={t(hasPassword ? 'change' : 'set')}
      footer={
        <Button
          label={t('save')}
          busy={isLoading}
          disabled={proof.needs === 'link'}
          onPress={save}
        />
      }
    >
      <IdentityCheck
        needs={proof.needs}
        control={form.control}
        name="currentPassword"
        {...nextOnReturn(() => form.setFocus('password'))}
      />
      <PasswordField
        kind="new"
        control={form.control}
        name="password"
        label={t('new')}
        {...submitOnReturn(save)}
      />
      <Note icon={Smartphone}>{t('otherPhones')}</Note>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
