import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import { useAppSelector } from '../../hooks/useStore';
import { clocksAgree } from '../../lib/phoneTime';
import { Note } from '../ui';

function isOnAnotherClock(key: Key): boolean {
  const partner = partnerFor(key);
  return !!partner && !clocksAgree(new Date(), partner.timeZone);
}

/** Codes show the partner's time and movements the phone's. This says so where the two differ. */
export function ClockNote({ keyId }: { keyId: string | undefined }): ReactNode {
  const { t } = useTranslation('movements');
  const differs = useAppSelector(({ saved }) => saved.keys)
    .filter(({ id }) => !keyId || id === keyId)
    .some(isOnAnotherClock);
  return differs && <Note icon={Clock}>{t('clock')}</Note>;
}
