import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../services';
import type { Permission } from '../../services/permission';

/** Draws nothing while the phone lets Keygreet notify. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'notifications.off' });
  const { links, notifier } = useServices();
  const [permission, setPermission] = useState<Permission>('granted');

  useEffect(() => void notifier.permission().then(setPermission), [notifier]);
  useOnForeground(() => void notifier.permission().then(setPermission));

  if (permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('title')}
      message={t('message')}
      action={
        permission === 'askable'
          ? {
              label: t('allow'),
              onPress: () => notifier.requestPermission().then(setPermission),
            }
          : { label: t('openSettings'), onPress: links.openSettings }
      }
    />
  );
}
