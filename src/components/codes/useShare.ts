import { useTranslation } from 'react-i18next';
import { toast } from '../../lib/toast';
import { useServices } from '../../services';

export function useShare(): (message: string) => Promise<void> {
  const { t } = useTranslation('codes');
  const { share } = useServices();
  return (message) =>
    share.send(message).catch(() => toast.error(t('ready.shareFailed')));
}
