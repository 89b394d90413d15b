import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { prepared } from '../db/prepared';
import type { Attempt } from './attempt';
import type { Scene, Shown } from './scene';

/*
 * Rows are locked in the order of the OF list, which is the lock order. After
 * a wait only locked rows are read afresh, so the verdict rests on nothing
 * else; and the outer query reads the clock once the locks are held. The LIMIT
 * tells the planner that several hashes are still one code.
 */
export const lockAndRead = (wait: boolean): string => /* sql */ `
  SELECT attempt.index, locked.*, clock_timestamp() AS now
  FROM json_to_recordset($1) AS attempt
    (index integer, code_hashes text[], staff_user_id uuid, partner_id uuid),
  LATERAL (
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
    JOIN partners partner ON partner.id = attempt.partner_id
    JOIN users staff
      ON staff.id = attempt.staff_user_id AND staff.partner_id = partner.id
    WHERE code.id =
      (SELECT id FROM access_codes WHERE code_hash = ANY (code_hashes) LIMIT 1)
    FOR NO KEY UPDATE OF subscription, key, code, partner, staff
    ${wait ? '' : 'SKIP LOCKED'}
  ) locked`;

interface Row extends Shown, Pick<Scene['visit'], 'partner' | 'now'> {
  index: number;
  pausedUntil: Date | null;
}

/**
 * A scene for each attempt, in one round trip. Null where no code matches, or
 * where a lock is taken and it was told not to wait.
 */
export async function lockByCode(
  db: Sequelize,
  attempts: readonly Attempt[],
  { wait, transaction }: { wait: boolean; transaction: Transaction },
): Promise<(Scene | null)[]> {
  const asked = attempts.map(({ staff, codeHashes }, index) => ({
    index,
    code_hashes: codeHashes,
    staff_user_id: staff.userId,
    partner_id: staff.partnerId,
  }));
  const rows = await db.query<Row>(prepared(lockAndRead(wait)), {
    bind: [JSON.stringify(asked)],
    type: QueryTypes.SELECT,
    nest: true,
    transaction,
  });

  return attempts.map(({ fobCode }, index) => {
    const row = rows.find((each) => each.index === index);
    if (!row) return null;
    return {
      shown: row,
      scannedKey: null,
      visit: { scannedFob: fobCode, partner: row.partner, now: row.now },
      pausedUntil: row.pausedUntil,
    };
  });
}
