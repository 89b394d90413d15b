import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyDetail } from '../../../core/api/keys';
import { windowsOverlap, type CodeWindow } from '../../../core/window';
import { formatWindow, nameOf } from '../../components/codes/codeWords';
import { timeZoneOf } from '../../components/keys/keyTimes';
import { Banner } from '../../components/ui';

interface Props {
  of: KeyDetail;
  window: CodeWindow | null;
}

/** Two pickup codes at once are allowed, but there is only one key. */
export function OverlapWarning({ of: key, window }: Props): ReactNode {
  const { t } = useTranslation('codes');
  if (!window) return null;
  const rivals = key.codes.filter(
    ({ type, status, validFrom, expiresAt }) =>
      type === 'pickup' &&
      status === 'active' &&
      windowsOverlap(window, {
        validFrom: new Date(validFrom),
        expiresAt: new Date(expiresAt),
      }),
  );
  const [first] = rivals;
  if (!first) return null;

  return (
    <Banner
      tone="warning"
      title={t('form.overlap.title', { count: rivals.length })}
      message={t('form.overlap.message', {
        name: nameOf(first),
        window: formatWindow(first, timeZoneOf(key)),
      })}
    />
  );
}
