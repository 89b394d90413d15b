import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LINK_MINUTES } from '../../../core/signIn';
import { useMailLink } from '../../hooks/useMailLink';
import { useUser } from '../../hooks/useUser';
import { space } from '../../theme';
import { Banner, Button } from '../ui';

/** The way on for someone who has forgotten their password, or never had one. */
export function ProofByLink(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'proof' });
  const { email, hasPassword } = useUser();
  const { send, sending, sent } = useMailLink();
  const mail = { onPress: () => send(email), busy: sending };

  if (sent) {
    return (
      <Banner
        tone="accent"
        icon={Mail}
        title={t('sentTitle')}
        message={t('sent', { minutes: LINK_MINUTES })}
        action={{ label: t('sendAgain'), ...mail }}
      />
    );
  }
  if (!hasPassword) {
    return (
      <Banner
        tone="warning"
        icon={Mail}
        title={t('title')}
        message={t('needed', { email })}
        action={{ label: t('send'), ...mail }}
      />
    );
  }
  return (
    <Button
      compact
      variant="text"
      label={t('forgotten')}
      style={styles.forgotten}
      {...mail}
    />
  );
}

const styles = StyleSheet.create({
  forgotten: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginVertical: -space.sm,
  },
});
