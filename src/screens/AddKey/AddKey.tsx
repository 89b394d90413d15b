import { zodResolver } from '@hookform/resolvers/zod';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newKeySchema } from '../../../core/api/keys';
import {
  CameraNotice,
  type CameraProblem,
} from '../../components/fobs/CameraNotice';
import { FobCodeField } from '../../components/fobs/FobCodeField';
import { FobScanner } from '../../components/fobs/FobScanner';
import { LabelField } from '../../components/keys/LabelField';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import {
  Banner,
  Button,
  nextOnReturn,
  Screen,
  submitOnReturn,
  Text,
} from '../../components/ui';
import { useAskToNotify } from '../../hooks/useAskToNotify';
import { useExit } from '../../hooks/useExit';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useSubmit } from '../../hooks/useSubmit';
import { toast } from '../../lib/toast';
import { NoRoomBanner } from './NoRoomBanner';
import { useAddKey } from './useAddKey';

/** How the fob code gets into the form, or why it has to be typed. */
type Entry = 'scanning' | 'scanned' | 'typed' | { problem: CameraProblem };

const FOB_REFUSALS = {
  fob_unknown: 'fobCode',
  fob_linked: 'fobCode',
  fob_retired: 'fobCode',
} as const;

export function AddKey(): ReactElement {
  const { t } = useTranslation('keys');
  const exit = useExit();
  const askToNotify = useAskToNotify();
  const [entry, setEntry] = useState<Entry>('scanning');
  const form = useForm({
    resolver: zodResolver(newKeySchema),
    defaultValues: { fobCode: '', label: '' },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const guard = useLeaveGuard(isDirty);

  const blocked = typeof entry === 'object' && entry.problem === 'blocked';
  // The camera may have been allowed in the phone's settings, so it is offered again.
  useOnForeground(() => {
    if (blocked) setEntry('typed');
  });

  const addKey = useAddKey((key) => {
    guard.release();
    exit.to('KeyDetail', { keyId: key.id });
    // An earlier try's failure is no longer true.
    toast.hide();
    // A new key is the free one only when it is its owner's first.
    if (key.isFreeKey) askToNotify();
  });
  const submit = useSubmit(form, addKey, FOB_REFUSALS);

  function takeScan(fobCode: string): void {
    form.setValue('fobCode', fobCode, { shouldDirty: true });
    form.clearErrors('fobCode');
    setEntry('scanned');
  }

  return (
    <Screen
      title={t('addKey')}
      footer={
        entry === 'scanning' ? (
          <Button
            variant="outline"
            icon={Keyboard}
            label={t('add.type')}
            onPress={() => setEntry('typed')}
          />
        ) : (
          <Button label={t('addKey')} busy={isSubmitting} onPress={submit} />
        )
      }
    >
      <NoRoomBanner />
      {entry === 'scanning' ? (
        <>
          <Text tone="secondary">{t('add.scan')}</Text>
          <FobScanner
            onScan={takeScan}
            onUnavailable={(problem) => setEntry({ problem })}
          />
        </>
      ) : (
        <>
          {typeof entry === 'object' && <CameraNotice {...entry} />}
          {entry === 'scanned' && !errors.fobCode && (
            <Banner tone="accent" message={t('add.scanned')} />
          )}
          <FobCodeField
            control={form.control}
            name="fobCode"
            autoFocus={entry !== 'scanned'}
            hint={entry === 'typed' ? t('add.fobHint') : undefined}
            {...nextOnReturn(() => form.setFocus('label'))}
          />
          <LabelField
            control={form.control}
            name="label"
            autoFocus={entry === 'scanned'}
            hint={t('label.hint')}
            {...submitOnReturn(submit)}
          />
          {!blocked && (
            <Button
              variant="text"
              icon={ScanLine}
              label={t(entry === 'scanned' ? 'add.scanAgain' : 'add.useCamera')}
              disabled={isSubmitting}
              onPress={() => setEntry('scanning')}
            />
          )}
        </>
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
