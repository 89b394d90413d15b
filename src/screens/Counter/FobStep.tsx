import { zodResolver } from '@hookform/resolvers/zod';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { presentedSchema } from '../../../core/api/counter';
import {
  CameraNotice,
  type CameraProblem,
} from '../../components/fobs/CameraNotice';
import { FobCodeField } from '../../components/fobs/FobCodeField';
import { FobScanner } from '../../components/fobs/FobScanner';
import { Button, nextOnReturn } from '../../components/ui';
import { useOnForeground } from '../../hooks/useOnForeground';
import { StepTitle } from './StepTitle';

const typedFobSchema = presentedSchema.pick({ fobCode: true });

interface Props {
  cameraProblem: CameraProblem | null;
  onCameraProblem: (problem: CameraProblem | null) => void;
  onFob: (fobCode: string) => void;
}

export function FobStep({
  cameraProblem,
  onCameraProblem,
  onFob,
}: Props): ReactElement {
  const { t } = useTranslation('counter');
  const [typing, setTyping] = useState(false);
  const form = useForm({
    resolver: zodResolver(typedFobSchema),
    defaultValues: { fobCode: '' },
  });
  const submit = form.handleSubmit(({ fobCode }) => onFob(fobCode));

  // The camera may have been allowed in the phone's settings meanwhile.
  useOnForeground(() => {
    if (cameraProblem === 'blocked') onCameraProblem(null);
  });

  if (!typing && !cameraProblem) {
    return (
      <>
        <StepTitle step={1} title={t('fob.scan')} />
        <FobScanner onScan={onFob} onUnavailable={onCameraProblem} />
        <Button
          variant="outline"
          icon={Keyboard}
          label={t('fob.type')}
          onPress={() => setTyping(true)}
        />
      </>
    );
  }
  return (
    <>
      <StepTitle step={1} title={t('fob.typeTitle')} />
      {cameraProblem && <CameraNotice problem={cameraProblem} />}
      <FobCodeField
        autoFocus
        control={form.control}
        name="fobCode"
        hint={cameraProblem ? undefined : t('fob.hint')}
        {...nextOnReturn(() => void submit())}
      />
      <Button label={t('fob.continue')} onPress={submit} />
      {cameraProblem !== 'blocked' && (
        <Button
          variant="text"
          icon={ScanLine}
          label={t('fob.useCamera')}
          onPress={() => {
            setTyping(false);
            onCameraProblem(null);
          }}
        />
      )}
    </>
  );
}
