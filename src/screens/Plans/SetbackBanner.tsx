import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useAnnouncement } from '../../components/ui';
import type { Tone } from '../../theme';
import type { Setback } from './useCheckout';

const TONES: Record<Setback['kind'], Tone> = {
  cancel: 'warning',
  nothingToRestore: 'warning',
  unreported: 'warning',
  failure: 'danger',
  refused: 'danger',
  restoreFailed: 'danger',
};

export function SetbackBanner({ kind, reason }: Setback): ReactElement {
  const { t } = useTranslation('plans');
  const tone = TONES[kind];
  const message = t(`outcome.${kind}`, { reason });
  // A danger banner speaks for itself.
  useAnnouncement(tone === 'danger' ? undefined : message);
  return <Banner tone={tone} message={message} />;
}
