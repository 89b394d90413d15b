import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

/**
 * SQLSTATEs that blame the moment rather than the query: a broken connection,
 * a standby or a timed-out transaction, exhausted resources, a shutdown.
 */
const PASSING_TROUBLE = /^(08|25006|25P03|53|57)/;

/** Whether the database is away, so that the same call may well work later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // What PostgreSQL itself didn't say comes from a connection that dropped.
  if (!(error.parent instanceof pg.DatabaseError)) return true;
  return PASSING_TROUBLE.test(error.parent.code ?? '');
}
