import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deletionSchema } from '../../../core/api/accounts';
import type { Input } from '../../../core/api/routes';
import { IdentityCheck } from '../../components/account/IdentityCheck';
import {
  Button,
  ConfirmDialog,
  Screen,
  submitOnReturn,
  Text,
} from '../../components/ui';
import { placeFailure } from '../../hooks/placeFailure';
import { useIdentityProof } from '../../hooks/useIdentityProof';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useUser } from '../../hooks/useUser';
import { toast } from '../../lib/toast';
import { useDeleteAccountMutation } from '../../store/api/accounts';
import { toFailure } from '../../store/failure';
import { OwnerConsequences, StaffConsequences } from './Consequences';

/** What will be sent on a yes. */
interface Question {
  request: Input<'deleteAccount'>;
  /** The server's own list of the keys that are out, once it has refused. */
  reason?: string;
}

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { email, role } = useUser();
  const proof = useIdentityProof();
  const showFailure = useShowFailure();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const [question, setQuestion] = useState<Question | null>(null);

  const form = useForm({
    resolver: zodResolver(
      deletionSchema.extend({ currentPassword: proof.currentPassword }),
    ),
    defaultValues: { currentPassword: '' },
  });
  const ask = form.handleSubmit((request) => setQuestion({ request }));

  async function send({ request }: Question): Promise<void> {
    const { error } = await deleteAccount(request);
    if (!error) return toast.success(t('done'));

    const failure = toFailure(error);
    if (failure.error === 'keys_still_out') {
      const { reason } = failure;
      return setQuestion({
        request: { ...request, abandonKeys: true },
        reason,
      });
    }
    setQuestion(null);
    proof.heed(failure);
    if (!placeFailure(failure, form)) showFailure(failure);
  }

  const step = question?.reason ? 'abandon' : 'confirm';
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          variant="danger"
          label={t('title')}
          disabled={proof.needs === 'link'}
          onPress={ask}
        />
      }
    >
      <Text tone="secondary">{t('intro', { email })}</Text>
      {role === 'partner_staff' ? <StaffConsequences /> : <OwnerConsequences />}
      <IdentityCheck
        needs={proof.needs}
        control={form.control}
        name="currentPassword"
        {...submitOnReturn(ask)}
      />
      {question && (
        <ConfirmDialog
          visible
          danger
          title={t(`${step}.title`)}
          body={t(`${step}.body`, { reason: question.reason })}
          confirmLabel={t(`${step}.action`)}
          cancelLabel={t('keep')}
          busy={isLoading}
          onConfirm={() => send(question)}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}
