import { text } from '../../../core/api/fields';
import { isTimeZone } from '../../../core/partnerTime';

const NAMES_A_CITY =
  /^(africa|america|antarctica|arctic|asia|atlantic|australia|europe|indian|pacific)\//;

/**
 * Intl knows each zone's capitals, but answers with a city's former name, such
 * as Calcutta or Kiev. Guests read the name, so the one that was typed stays.
 */
function properlySpelled(zone: string): string {
  const known = new Intl.DateTimeFormat('en', {
    timeZone: zone,
  }).resolvedOptions().timeZone;
  const renamed = known.toLowerCase() !== zone && NAMES_A_CITY.test(zone);
  return renamed
    ? zone.replace(/(?<![a-z])[a-z]/g, (initial) => initial.toUpperCase())
    : known;
}

/** An IANA name in any case. No abbreviation: Intl takes BST for Bangladesh. */
export const typedTimeZone = text()
  .overwrite((zone) => zone.trim().toLowerCase().replace(/\s+/g, '_'))
  .refine(
    (zone) => (zone.includes('/') || zone === 'utc') && isTimeZone(zone),
    'Use the zone’s IANA name, like Europe/Lisbon',
  )
  .transform(properlySpelled);
