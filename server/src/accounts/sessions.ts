import { fn, QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { Role, SignedIn } from '../../../core/api/accounts';
import { SESSION_IDLE_DAYS } from '../../../core/signIn';
import { Session, type User } from '../db/models';
import { drawToken, hashToken } from './tokens';
import { presentUser } from './users';

export interface Caller {
  sessionId: string;
  userId: string;
  role: Role;
  partnerId: string | null;
}

export interface StaffCaller extends Caller {
  partnerId: string;
}

// Every request runs this, so it skips the models.
const FIND_CALLER = /* sql */ `
  SELECT sessions.id AS "sessionId", user_id AS "userId", role,
         partner_id AS "partnerId",
         last_used_at < now() - interval '1 hour' AS "needsTouch"
  FROM sessions JOIN users ON users.id = user_id
  WHERE token_hash = $1
    AND last_used_at > now() - interval '${SESSION_IDLE_DAYS} days'`;

/** Null unless the token is a live session's. Use is noted at most once an hour. */
export async function findCaller(
  db: Sequelize,
  token: string,
): Promise<Caller | null> {
  const [caller] = await db.query<Caller & { needsTouch: boolean }>(
    FIND_CALLER,
    { bind: [hashToken(token)], type: QueryTypes.SELECT },
  );
  if (caller?.needsTouch) {
    await Session.update(
      { lastUsedAt: fn('now') },
      { where: { id: caller.sessionId } },
    );
  }
  return caller ?? null;
}

export async function startSession(
  user: User,
  { byLink }: { byLink: boolean },
  transaction?: Transaction,
): Promise<SignedIn> {
  const { token, tokenHash } = drawToken();
  await Session.create({ tokenHash, userId: user.id, byLink }, { transaction });
  return { token, user: await presentUser(user, transaction) };
}

export async function endSession(
  { sessionId }: Caller,
  transaction?: Transaction,
): Promise<void> {
  await Session.destroy({ where: { id: sessionId }, transaction });
}
