import {
  ConnectionError,
  QueryTypes,
  type Sequelize,
  type Transaction,
} from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { connect } from './connect';
import { takeTurn } from './locks';
import { partners } from './migrations/001-partners';
import { accounts } from './migrations/002-accounts';
import { plans } from './migrations/003-plans';
import { keys } from './migrations/004-keys';
import { handOvers } from './migrations/005-hand-overs';
import { notifications } from './migrations/006-notifications';

/** Databases remember these names. Add to the end, and never edit a released one. */
const MIGRATIONS = {
  '001-partners': partners,
  '002-accounts': accounts,
  '003-plans': plans,
  '004-keys': keys,
  '005-hand-overs': handOvers,
  '006-notifications': notifications,
};

/**
 * Applies all pending migrations or none. Of two processes that start
 * together, the second waits and then finds nothing to do.
 */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const db = connect(databaseUrl);
  try {
    return await db.transaction(async (transaction) => {
      await takeTurn(db, 'migration', transaction);
      await db.query(
        'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
        { transaction },
      );
      const applied = await new Umzug({
        migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({
          name,
          up: () => db.query(sql, { transaction }),
        })),
        storage: storageWithin(db, transaction),
        logger: undefined,
      }).up();
      return applied.map(({ name }) => name);
    });
  } catch (cause) {
    if (cause instanceof ConnectionError) throw cause;
    throw new Error(
      `DATABASE_URL: Can't migrate (${(cause as Error).message}). Keygreet needs a UTF8 database to itself, owned by this user`,
      { cause },
    );
  } finally {
    await db.close();
  }
}

/** Umzug's own Sequelize storage would record a migration outside its transaction. */
function storageWithin(db: Sequelize, transaction: Transaction): UmzugStorage {
  const run = (sql: string, ...bind: string[]): Promise<{ name: string }[]> =>
    db.query(sql, { bind, transaction, type: QueryTypes.SELECT });
  return {
    executed: async () =>
      (await run('SELECT name FROM migrations')).map(({ name }) => name),
    logMigration: async ({ name }) => {
      await run('INSERT INTO migrations VALUES ($1)', name);
    },
    unlogMigration: async ({ name }) => {
      await run('DELETE FROM migrations WHERE name = $1', name);
    },
  };
}
