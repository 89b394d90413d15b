import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeldFob } from '../../../core/api/counter';
import { Badge, Row } from '../../components/ui';
import { useShopTime } from '../../hooks/useShopTime';

export function FobRow({ fob }: { fob: HeldFob }): ReactElement {
  const { t } = useTranslation('heldHere');
  const shopTime = useShopTime();
  return (
    <Row
      accessible
      title={fob.fobCode}
      titleVariant="monoStrong"
      subtitle={
        fob.retired
          ? t('retiredNote')
          : t('since', { time: shopTime(fob.since) })
      }
      trailing={
        fob.retired && <Badge tone="warning" icon={Ban} label={t('retired')} />
      }
    />
  );
}
