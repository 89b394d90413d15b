import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, useAnnouncement } from '../../components/ui';
import type { Tone } from '../../theme';
import type { Checkout, Setback } from './useCheckout';

const TONES: Record<Setback['kind'], Tone> = {
  cancel: 'neutral',
  nothingToRestore: 'neutral',
  unreported: 'warning',
  failure: 'danger',
  refused: 'danger',
  restoreFailed: 'danger',
};

function SetbackBanner({ kind, reason }: Setback): ReactElement {
  const { t } = useTranslation('plans');
  const tone = TONES[kind];
  const message = t(`outcome.${kind}`, { reason });
  // A danger banner speaks for itself.
  useAnnouncement(tone === 'danger' ? undefined : message);
  return <Banner tone={tone} message={message} />;
}

/** Pinned, so that a purchase's outcome is seen however far the page has scrolled. */
export function CheckoutFooter({
  checkout: { setback, unreported, busyWith, restore },
}: {
  checkout: Checkout;
}): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <>
      {setback && <SetbackBanner {...setback} />}
      <Button
        label={t('restore')}
        variant={unreported ? 'primary' : 'text'}
        busy={busyWith === 'restore'}
        disabled={busyWith !== null && busyWith !== 'restore'}
        onPress={restore}
      />
    </>
  );
}
