import { Op, QueryTypes, type Sequelize } from 'sequelize';
import type { NotifySwitches } from '../../../core/api/notifications';
import { expiryNotice, type NoticeSubject } from '../../../core/notices';
import { AccessCode, Notification } from '../db/models';

/** Small enough that a counter never waits long for an owner in the batch. */
const BATCH_SIZE = 200;

interface DueCode extends NoticeSubject {
  id: string;
  keyId: string;
  ownerId: string;
  notify: NotifySwitches;
  now: Date;
}

// It waits for no lock, so it can't deadlock, and two processes share the work.
const LOCK_DUE_CODES = /* sql */ `
  SELECT code.id, code.type, code.recipient_nickname AS "recipientNickname",
         key.id AS "keyId", key.label AS "keyLabel",
         owner.id AS "ownerId", owner.notify, now()
  FROM access_codes code
  JOIN keys key ON key.id = code.key_id
  JOIN users owner ON owner.id = key.owner_id
  JOIN subscriptions subscription ON subscription.owner_id = owner.id
  WHERE code.status = 'active' AND code.expires_at <= now()
  ORDER BY code.expires_at
  LIMIT ${BATCH_SIZE}
  FOR NO KEY UPDATE OF subscription, code SKIP LOCKED`;

/**
 * Marks the codes that have run out, and tells their owners. No verdict
 * depends on it: the counter reads the clock itself.
 */
export async function expireCodes(
  db: Sequelize,
  stopping?: AbortSignal,
): Promise<void> {
  let expired = BATCH_SIZE;
  while (expired === BATCH_SIZE && !stopping?.aborted) {
    expired = await expireBatch(db);
  }
}

function expireBatch(db: Sequelize): Promise<number> {
  return db.transaction(async (transaction) => {
    const due = await db.query<DueCode>(LOCK_DUE_CODES, {
      type: QueryTypes.SELECT,
      transaction,
    });
    if (due.length === 0) return 0;

    const ids = due.map((code) => code.id);
    await AccessCode.update(
      { status: 'expired' },
      {
        where: {
          [Op.or]: [{ id: ids }, { parentCodeId: ids, status: 'dormant' }],
        },
        transaction,
      },
    );
    await Notification.bulkCreate(
      due
        .filter((code) => code.notify.code_expired)
        .map((code) => ({
          ownerId: code.ownerId,
          keyId: code.keyId,
          at: code.now,
          ...expiryNotice(code),
        })),
      { returning: false, transaction },
    );
    return due.length;
  });
}
