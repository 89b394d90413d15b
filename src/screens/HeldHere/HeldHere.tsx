import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldBadge } from '../../components/fobs/HeldBadge';
import { NotLoaded } from '../../components/remote/NotLoaded';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import { Screen } from '../../components/ui';
import { useRemote } from '../../hooks/useRemote';
import { useListHeldFobsQuery } from '../../store/api/counter';
import { FobList } from './FobList';

export function HeldHere(): ReactElement {
  const { t } = useTranslation('heldHere');
  const shelf = useRemote(useListHeldFobsQuery());
  const { data } = shelf;
  return (
    <Screen
      title={t('title')}
      actions={data && <HeldBadge shelf={data} />}
      banner={<OfflineBanner of={shelf} />}
      scroll={!data}
    >
      <NotLoaded of={shelf} />
      {data && <FobList fobs={data.fobs} shelf={shelf} />}
    </Screen>
  );
}
