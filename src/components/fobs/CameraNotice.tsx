import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Banner } from '../ui';

/** `denied` can be asked again; `blocked` only the phone's settings can lift. */
export type CameraProblem = 'denied' | 'blocked' | 'missing';

/** Says why the fob code has to be typed. */
export function CameraNotice({
  problem,
}: {
  problem: CameraProblem;
}): ReactElement {
  const { t } = useTranslation('fobs');
  const { links } = useServices();
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={t(`camera.${problem}`)}
      action={
        problem === 'blocked'
          ? { label: t('openSettings'), onPress: links.openSettings }
          : undefined
      }
    />
  );
}
