import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newKeySchema, type Key } from '../../../core/api/keys';
import { KeyLoader } from '../../components/keys/KeyLoader';
import { LabelField } from '../../components/keys/LabelField';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { Button, Screen, submitOnReturn } from '../../components/ui';
import { useExit } from '../../hooks/useExit';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../lib/screenParams';
import { useUpdateKeyMutation } from '../../store/api/keys';

const labelSchema = newKeySchema.pick({ label: true });

export function RenameKey({ route }: ScreenProps<'RenameKey'>): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <KeyLoader keyId={route.params.keyId} title={t('renameKey')}>
      {(key) => <LabelForm of={key} />}
    </KeyLoader>
  );
}

function LabelForm({ of: { id, label } }: { of: Key }): ReactElement {
  const { t } = useTranslation(['keys', 'common']);
  const exit = useExit();
  const [updateKey] = useUpdateKeyMutation();
  const form = useForm({
    resolver: zodResolver(labelSchema),
    defaultValues: { label },
  });
  const { isDirty, isSubmitting } = form.formState;
  const guard = useLeaveGuard(isDirty);

  const submit = useSubmit(form, async (values) => {
    await updateKey({ id, ...values }).unwrap();
    guard.release();
    exit.back();
  });

  return (
    <Screen
      title={t('renameKey')}
      footer={
        <Button label={t('common:save')} busy={isSubmitting} onPress={submit} />
      }
    >
      <LabelField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="label"
        hint={t('label.hint')}
        {...submitOnReturn(submit)}
      />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
