import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shelf } from '../../../core/api/counter';
import { freeSlots } from '../../../core/verdict';
import { Badge } from '../ui';

export function HeldBadge({ shelf }: { shelf: Shelf }): ReactElement {
  const { t } = useTranslation('fobs');
  const counts = { held: shelf.fobs.length, capacity: shelf.capacity };
  return (
    <Badge
      label={t('held', counts)}
      tone={freeSlots(counts) === 0 ? 'warning' : 'neutral'}
    />
  );
}
