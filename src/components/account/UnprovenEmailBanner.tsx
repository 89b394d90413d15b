import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailLink } from '../../hooks/useMailLink';
import { useUser } from '../../hooks/useUser';
import { Banner } from '../ui';

/** Notices are mailed to a proven address only. Once it is, this draws nothing. */
export function UnprovenEmailBanner(): ReactNode {
  const { t } = useTranslation('shell');
  const { email, emailProven } = useUser();
  const { send, sending } = useMailLink();
  if (emailProven) return null;

  return (
    <Banner
      tone="accent"
      icon={Mail}
      title={t('unproven.title')}
      message={t('unproven.message', { email })}
      action={{
        label: t('unproven.sendAgain'),
        onPress: () => send(email),
        busy: sending,
      }}
    />
  );
}
