import { hash } from 'node:crypto';
import pg from 'pg';

const MARK = '/* prepared */';

/**
 * Marks a statement to be planned once for each connection, not at each call.
 * For the counter's statements, planning costs more than running them.
 */
export function prepared(sql: string): string {
  return MARK + sql;
}

// pg prepares any statement that has a name, and Sequelize has no way to give one.
class PreparingClient extends pg.Client {
  override query(sql: unknown, ...rest: unknown[]): never {
    const marked = typeof sql === 'string' && sql.startsWith(MARK);
    const statement = marked ? { name: hash('sha1', sql), text: sql } : sql;
    return super.query(...([statement, ...rest] as [string])) as never;
  }
}

/** pg, for Sequelize's `dialectModule`. */
export const preparingDriver = { ...pg, Client: PreparingClient };
