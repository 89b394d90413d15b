import {
  MAX_PARTNERS_LISTED,
  type Partner,
  type PartnerSearch,
} from '../../core/api/partners';
import { distanceKm } from '../../core/geo';
import { presentPartner } from '../../core/present';
import type { Handlers } from './adapter';

// Unicode's collation ignores case and accents as PostgreSQL's unaccent does, ø and ł included.
const letters = new Intl.Collator('en', { sensitivity: 'base' });

const unhyphenated = (words: string): string => words.replaceAll('-', ' ');

function startsWith(city: string, typed: string): boolean {
  const beginnings = city.split('').map((_, last) => city.slice(0, last + 1));
  return beginnings.some(
    (each) => letters.compare(unhyphenated(each), unhyphenated(typed)) === 0,
  );
}

function search(partners: Partner[], asked: PartnerSearch): Partner[] {
  if ('city' in asked) {
    return partners
      .filter(({ city }) => startsWith(city, asked.city))
      .sort((a, b) => letters.compare(a.name, b.name));
  }
  return partners
    .map((partner) => ({ ...partner, distanceKm: distanceKm(asked, partner) }))
    .filter((partner) => partner.distanceKm <= asked.radius)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

export const partnerHandlers: Handlers<'searchPartners' | 'applyAsPartner'> = {
  searchPartners(store, { input }) {
    const active = store.partners.filter((partner) => partner.active);
    return {
      partners: search(active.map(presentPartner), input).slice(
        0,
        MAX_PARTNERS_LISTED,
      ),
    };
  },

  applyAsPartner(store, { input }) {
    const sentBefore = store.applications.find(
      ({ form }) => JSON.stringify(form) === JSON.stringify(input),
    );
    const id = sentBefore?.id ?? store.newId();
    if (!sentBefore) store.applications.push({ id, form: input });
    return { id, status: 'pending' };
  },
};
