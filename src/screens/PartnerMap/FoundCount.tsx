import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_PARTNERS_LISTED,
  type Partner,
  type PartnerSearch,
} from '../../../core/api/partners';
import { usePartnerWords } from '../../components/partners/usePartnerWords';
import { SectionTitle, useAnnouncement } from '../../components/ui';

export interface Found {
  query: PartnerSearch;
  partners: Partner[];
}

/** How many a search found, or that it found more than are listed. */
export function FoundCount({ query, partners }: Found): ReactElement {
  const { t } = useTranslation('partners');
  const { distance } = usePartnerWords();
  const count = partners.length;
  const capped = count === MAX_PARTNERS_LISTED;

  function describe(): string {
    if ('radius' in query) {
      return capped
        ? t('found.nearCapped', { count })
        : t('found.near', { count, distance: distance(query.radius) });
    }
    if (capped) return t('found.cityCapped', { count });
    const cities = [...new Set(partners.map(({ city }) => city))];
    return cities.length > 1
      ? t('found.cities', { count, cities: cities.length })
      : t('found.city', { count, city: cities[0] });
  }

  const words = describe();
  useAnnouncement(words);
  return <SectionTitle>{words}</SectionTitle>;
}
