import DataLoader from 'dataloader';
import { QueryTypes, type Sequelize } from 'sequelize';
import type { Role } from '../../../core/api/accounts';
import { SESSION_IDLE_DAYS } from '../../../core/signIn';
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

// Use is noted at most once an hour. A locked session is being ended, and the
// other callers must not wait for that.
const TOUCH = /* sql */ `
  UPDATE sessions SET last_used_at = now()
  WHERE id = ANY (ARRAY(
    SELECT id FROM sessions WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED
  ))`;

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

  const idle = found.filter((row) => row.needsTouch);
  if (idle.length > 0) {
    await db.query(TOUCH, { bind: [idle.map((row) => row.sessionId)] });
  }

  const byHash = new Map(found.map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => byHash.get(hash) ?? null);
}
