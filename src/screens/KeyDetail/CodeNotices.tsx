import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Code } from '../../../core/api/codes';
import { MAX_FAILED_ATTEMPTS } from '../../../core/codes';
import {
  Banner,
  Divider,
  Text,
  type InlineActionProps,
} from '../../components/ui';
import { CardFoot } from './CardFoot';

interface Props {
  code: Code;
  now: Date;
  /** This phone has the code's characters. */
  shareable: boolean;
  replace: InlineActionProps;
}

/** Whatever is amiss with a listed code, and the way to mend it. */
export function CodeNotices({
  code,
  now,
  shareable,
  replace,
}: Props): ReactElement {
  const { t } = useTranslation('codes');
  const { status, expiresAt, failedAttempts: attempts } = code;
  const limit = MAX_FAILED_ATTEMPTS;
  // A saved list can outlive its codes.
  const expired = new Date(expiresAt) <= now;

  if (status === 'revoked') {
    const why =
      attempts >= limit ? t('list.lockedOut', { limit }) : t('list.withdrawn');
    return <Banner tone="danger" message={why} action={replace} />;
  }
  return (
    <>
      {attempts > 0 && (
        <Banner
          tone="warning"
          message={t('list.attempts', { attempts, limit })}
        />
      )}
      {expired && <Banner tone="warning" message={t('list.expired')} />}
      {!shareable && (
        <>
          <Divider />
          <CardFoot action={replace}>
            <Text variant="small" tone="secondary" style={styles.words}>
              {t(expired ? 'list.elsewhere' : 'list.validElsewhere')}
            </Text>
          </CardFoot>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: '55%' },
});
