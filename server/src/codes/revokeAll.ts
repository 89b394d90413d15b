import { QueryTypes, type Sequelize } from 'sequelize';
import { databaseNow } from '../db/clock';
import { ROW_LOCK } from '../db/locks';
import { AccessCode, Key, Subscription } from '../db/models';
import { activeAt, liveAt } from './find';

/** Few enough that nobody waits long for an owner in the batch. */
const OWNERS_AT_ONCE = 200;

const OWNERS_WITH_CODES = /* sql */ `
  SELECT DISTINCT owner_id AS id
  FROM access_codes JOIN keys ON keys.id = key_id
  WHERE status = 'active' AND expires_at > now()`;

/**
 * Revokes every live code, and counts those that were active. Their owners
 * didn't ask for it, so each can be replaced, as after failed attempts.
 */
export async function revokeAllCodes(db: Sequelize): Promise<number> {
  const owners = await db.query<{ id: string }>(OWNERS_WITH_CODES, {
    type: QueryTypes.SELECT,
  });
  let revoked = 0;
  while (owners.length > 0) {
    const batch = owners.splice(0, OWNERS_AT_ONCE).map(({ id }) => id);
    revoked += await revokeCodesOf(db, batch);
  }
  return revoked;
}

function revokeCodesOf(db: Sequelize, ownerIds: string[]): Promise<number> {
  return db.transaction(async (transaction) => {
    const theirs = {
      attributes: ['id'],
      where: { ownerId: ownerIds },
      transaction,
    };
    await Subscription.findAll({ ...theirs, order: ['id'], lock: ROW_LOCK });
    const keyId = (await Key.findAll(theirs)).map(({ id }) => id);
    const now = await databaseNow(db, transaction);

    const [revoked] = await AccessCode.update(
      { status: 'revoked', lockedOut: true },
      { where: { keyId, ...activeAt(now) }, transaction },
    );
    // What is still live is dormant, and is drawn anew with its pickup code.
    await AccessCode.update(
      { status: 'revoked' },
      { where: { keyId, ...liveAt(now) }, transaction },
    );
    return revoked;
  });
}
