import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import { useAppSelector } from '../../hooks/useStore';
import { Note } from '../ui';

function isOnAnotherClock(key: Key): boolean {
  const partner = partnerFor(key);
  const now = DateTime.now();
  return !!partner && now.setZone(partner.timeZone).offset !== now.offset;
}

/** Codes show the partner's time and movements the phone's. This says so where the two differ. */
export function ClockNote({ keyId }: { keyId: string | undefined }): ReactNode {
  const { t } = useTranslation('movements');
  const differs = useAppSelector(({ saved }) => saved.keys)
    .filter(({ id }) => !keyId || id === keyId)
    .some(isOnAnotherClock);
  return differs && <Note icon={Clock}>{t('clock')}</Note>;
}
