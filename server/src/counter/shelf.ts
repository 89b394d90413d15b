import { QueryTypes, type Sequelize } from 'sequelize';
import type { HeldFob, Shelf } from '../../../core/api/counter';
import { Partner } from '../db/models';

const HELD_FOBS = /* sql */ `
  SELECT fob_code AS "fobCode", state_since AS since, false AS retired
  FROM keys WHERE current_partner_id = $partnerId
  UNION ALL
  SELECT code, left_since, true FROM fobs WHERE left_at = $partnerId
  ORDER BY "fobCode"`;

export async function showShelf(
  db: Sequelize,
  partnerId: string,
): Promise<Shelf> {
  const { capacity } = await Partner.findByPk(partnerId, {
    rejectOnEmpty: true,
  });
  const fobs = await db.query<Omit<HeldFob, 'since'> & { since: Date }>(
    HELD_FOBS,
    { bind: { partnerId }, type: QueryTypes.SELECT },
  );
  return {
    capacity,
    fobs: fobs.map((fob) => ({ ...fob, since: fob.since.toISOString() })),
  };
}
