import { QueryTypes, type Sequelize } from 'sequelize';
import {
  pageOf,
  type Movement,
  type MovementFilter,
  type MovementPage,
} from '../../../core/api/movements';
import { findKey } from '../keys/find';

// The page is cut from an index on (at, id) before anything is joined to it,
// so its cost does not grow with the history behind it.
const PAGE = /* sql */ `
  SELECT id, key_id AS "keyId", partner_id AS "partnerId", type, at,
    (SELECT label FROM keys WHERE id = key_id) AS "keyLabel",
    (SELECT name FROM partners WHERE id = partner_id) AS "partnerName",
    (SELECT recipient_nickname FROM access_codes WHERE id = code_id)
      AS "recipientNickname"
  FROM movements
  WHERE CASE WHEN $keyId::uuid IS NULL THEN owner_id = $ownerId
             ELSE key_id = $keyId END
    AND at >= $from AND at < $to
    AND ($cursorId::uuid IS NULL OR (at, id) < ($cursorAt, $cursorId))
  ORDER BY at DESC, id DESC
  LIMIT $limit + 1`;

export async function listMovements(
  db: Sequelize,
  ownerId: string,
  { keyId, from, to, cursor, limit }: MovementFilter,
): Promise<MovementPage> {
  const ownKey = keyId ? await findKey({ ownerId }, keyId) : null;
  const rows = await db.query<Omit<Movement, 'at'> & { at: Date }>(PAGE, {
    bind: {
      ownerId,
      keyId: ownKey?.id ?? null,
      from: from ?? '-infinity',
      to: to ?? 'infinity',
      cursorAt: cursor?.at ?? null,
      cursorId: cursor?.id ?? null,
      limit,
    },
    type: QueryTypes.SELECT,
  });
  return pageOf(
    rows.map((row) => ({ ...row, at: row.at.toISOString() })),
    limit,
  );
}
