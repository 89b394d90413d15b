import type { Sequelize } from 'sequelize';
import {
  MAX_PARTNERS_LISTED,
  type Partner as PartnerReply,
  type PartnerSearch,
} from '../../../core/api/partners';
import { distanceKm, EARTH_RADIUS_KM } from '../../../core/geo';
import { presentPartner } from '../../../core/present';
import { Partner } from '../db/models';

/*
 * The index walks the box nearest first, and stops at the limit. A straight
 * line through the globe ranks places as the way along its surface does.
 */
const NEAREST_IN_BOX = /* sql */ `
  SELECT * FROM partners
  WHERE active
    AND on_globe(lat, lng) && cube_enlarge(on_globe($lat, $lng), $reach, 3)
  ORDER BY on_globe(lat, lng) <-> on_globe($lat, $lng)
  LIMIT ${MAX_PARTNERS_LISTED}`;

// Accents alone leave nothing to search for, which every city would start with.
const IN_CITY = /* sql */ `
  SELECT * FROM partners
  WHERE active AND starts_with(city_key, nullif(searchable($city), ''))
  ORDER BY name_key, id
  LIMIT ${MAX_PARTNERS_LISTED}`;

const AS_PARTNERS = { model: Partner, mapToModel: true };

/** Active partners: by name in a city, nearest first around a point. */
export async function searchPartners(
  db: Sequelize,
  search: PartnerSearch,
): Promise<PartnerReply[]> {
  if ('city' in search) {
    const inCity = await db.query(IN_CITY, { ...AS_PARTNERS, bind: search });
    return inCity.map(presentPartner);
  }

  const { lat, lng, radius } = search;
  const inBox = await db.query(NEAREST_IN_BOX, {
    ...AS_PARTNERS,
    bind: { lat, lng, reach: radius / EARTH_RADIUS_KM },
  });
  return inBox
    .map((partner) => ({
      ...presentPartner(partner),
      distanceKm: distanceKm(search, partner),
    }))
    .filter((partner) => partner.distanceKm <= radius)
    .sort(
      (a, b) => a.distanceKm - b.distanceKm || a.name.localeCompare(b.name),
    );
}
