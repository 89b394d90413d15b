import DataLoader from 'dataloader';
import { fn, QueryTypes, type Sequelize } from 'sequelize';
import type { Role } from '../../../core/api/accounts';
import { SESSION_IDLE_DAYS } from '../../../core/signIn';
import { Session } from '../db/models';
import { prepared } from '../db/prepared';
import { hashToken } from './tokens';

export interface Caller {
  sessionId: string;
  userId: string;
  role: Role;
  partnerId: string | null;
}

export interface StaffCaller extends Caller {
  partnerId: string;
}

/** Null unless the token is a live session's. */
type FindCaller = (token: string) => Promise<Caller | null>;

// The LIMIT keeps the planner from scanning every user for a few sessions.
const FIND_CALLERS = /* sql */ `
  SELECT token_hash AS "tokenHash", sessions.id AS "sessionId",
         user_id AS "userId", role, partner_id AS "partnerId",
         last_used_at < now() - interval '1 hour' AS "needsTouch"
  FROM sessions, LATERAL (SELECT * FROM users WHERE id = user_id LIMIT 1) users
  WHERE token_hash = ANY ($1)
    AND last_used_at > now() - interval '${SESSION_IDLE_DAYS} days'`;

/**
 * Requests that arrive together share one query. Nothing is cached, so a
 * session that has ended opens nothing, on any process.
 */
export function createCallerFinder(db: Sequelize): FindCaller {
  const loader = new DataLoader(
    (hashes: readonly string[]) => findCallers(db, hashes),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return (token) => loader.load(hashToken(token));
}

async function findCallers(
  db: Sequelize,
  hashes: readonly string[],
): Promise<(Caller | null)[]> {
  const found = await db.query<
    Caller & { tokenHash: string; needsTouch: boolean }
  >(prepared(FIND_CALLERS), {
    bind: [hashes],
    type: QueryTypes.SELECT,
  });

  // Use is noted at most once an hour, and row by row, which can't deadlock.
  for (const { sessionId: id } of found.filter((row) => row.needsTouch)) {
    await Session.update({ lastUsedAt: fn('now') }, { where: { id } });
  }

  const byHash = new Map(found.map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => byHash.get(hash) ?? null);
}
