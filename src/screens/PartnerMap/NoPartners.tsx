import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartnerWords } from '../../components/partners/usePartnerWords';
import { NotLoaded } from '../../components/remote/NotLoaded';
import {
  Button,
  EmptyView,
  LoadingView,
  NoMatchView,
} from '../../components/ui';
import { CityPrompt } from './CityPrompt';
import { widerThan } from './radii';
import type { Search } from './usePartnerSearch';

/** Says why there are no partners to show yet, and what to do about it. */
export function NoPartners({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation('partners');
  const { distance } = usePartnerWords();
  const { query, results } = search;
  const cityInstead = { label: t('cityInstead'), onPress: search.searchByCity };

  if (!query && search.byCity) return <CityPrompt search={search} />;
  if (!query) {
    return (
      <>
        <LoadingView label={t('locating')} />
        <Button variant="outline" {...cityInstead} />
      </>
    );
  }
  if (results.failure) return <NotLoaded of={results} />;
  if (!results.data) return <LoadingView label={t('searching')} />;
  if ('city' in query) {
    return (
      <NoMatchView
        title={t('none.city', { city: query.city })}
        body={t('none.cityBody')}
      />
    );
  }

  const wider = widerThan(query.radius);
  return (
    <EmptyView
      icon={MapPinOff}
      title={t('none.near', { distance: distance(query.radius) })}
      body={t(wider ? 'none.nearBody' : 'none.furthestBody')}
      action={
        wider
          ? {
              label: t('none.widen', { distance: distance(wider) }),
              onPress: () => search.setRadius(wider),
            }
          : cityInstead
      }
    >
      {!!wider && <Button variant="text" {...cityInstead} />}
    </EmptyView>
  );
}
