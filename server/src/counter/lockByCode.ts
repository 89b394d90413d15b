import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { prepared } from '../db/prepared';
import type { Attempt } from './attempt';
import type { Scene, Shown } from './scene';

/*
 * Rows are locked in the order of the OF list, which is the lock order. After
 * a wait only locked rows are read afresh, so the verdict rests on nothing
 * else; and the outer query reads the clock once the locks are held.
 */
export const LOCK_AND_READ = /* sql */ `
  SELECT *, clock_timestamp() AS now FROM (
    SELECT
      code.id                        AS "code.id",
      code.type                      AS "code.type",
      code.status                    AS "code.status",
      code.valid_from                AS "code.validFrom",
      code.expires_at                AS "code.expiresAt",
      code.allow_return              AS "code.allowReturn",
      code.recipient_nickname        AS "code.recipientNickname",
      key.id                         AS "key.id",
      key.owner_id                   AS "key.ownerId",
      key.label                      AS "key.label",
      key.fob_code                   AS "key.fobCode",
      key.due_back_at                AS "key.dueBackAt",
      key.home_partner_id            AS "key.homePartnerId",
      key.current_partner_id         AS "key.currentPartnerId",
      key.last_partner_id            AS "key.lastPartnerId",
      subscription.period_end        AS "periodEnd",
      partner.id                     AS "partner.id",
      partner.name                   AS "partner.name",
      partner.active                 AS "partner.active",
      partner.capacity               AS "partner.capacity",
      partner.held                   AS "partner.held",
      staff.counter_paused_until     AS "pausedUntil",
      (SELECT notify FROM users WHERE id = key.owner_id)
    FROM access_codes code
    JOIN keys key ON key.id = code.key_id
    JOIN subscriptions subscription ON subscription.owner_id = key.owner_id
    JOIN partners partner ON partner.id = $partnerId
    JOIN users staff ON staff.id = $userId AND staff.partner_id = $partnerId
    WHERE code.id =
      (SELECT id FROM access_codes WHERE code_hash = ANY ($codeHashes) LIMIT 1)
    FOR NO KEY UPDATE OF subscription, key, code, partner, staff
  ) locked`;

interface Row extends Shown, Pick<Scene['visit'], 'partner' | 'now'> {
  pausedUntil: Date | null;
}

/** The counter's usual case, in one round trip. Null if no code matches. */
export async function lockByCode(
  db: Sequelize,
  { staff: { userId, partnerId }, fobCode, codeHashes }: Attempt,
  transaction: Transaction,
): Promise<Scene | null> {
  const [row] = await db.query<Row>(prepared('lock_and_read', LOCK_AND_READ), {
    bind: { userId, partnerId, codeHashes },
    type: QueryTypes.SELECT,
    nest: true,
    transaction,
  });
  if (!row) return null;
  const { partner, now, pausedUntil, ...shown } = row;
  return {
    shown,
    scannedKey: null,
    visit: { scannedFob: fobCode, partner, now },
    pausedUntil,
  };
}
