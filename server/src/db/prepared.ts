import pg from 'pg';

const MARK = /^\/\* prepared as (\w+) \*\//;

/**
 * Marks a statement to be planned once for each connection, not at each call.
 * For the counter's statements, planning costs more than running them.
 */
export function prepared(name: string, sql: string): string {
  return `/* prepared as ${name} */${sql}`;
}

// pg prepares any statement that has a name, and Sequelize has no way to give one.
class PreparingClient extends pg.Client {
  override query(sql: unknown, ...rest: unknown[]): never {
    const name = typeof sql === 'string' && MARK.exec(sql)?.[1];
    const statement = name ? { name, text: sql } : sql;
    return super.query(...([statement, ...rest] as [string])) as never;
  }
}

/** pg, for Sequelize's `dialectModule`. */
export const preparingDriver = { ...pg, Client: PreparingClient };
