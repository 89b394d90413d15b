import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
      {/* A saved list can outlive its codes. */}
      {new Date(expiresAt) <= now && (
        <Banner tone="warning" message={t('list.expired')} />
      )}
      {!shareable && (
        <>
          <Divider />
          <CardFoot action={replace}>
            <Text variant="small" tone="secondary">
              {t('list.elsewhere')}
            </Text>
          </CardFoot>
        </>
      )}
    </>
  );
}
