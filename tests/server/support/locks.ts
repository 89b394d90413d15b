import { eventually } from './eventually';

/** Runs `meanwhile` while every write to this table has to wait. */
export function whileShut(db, table, meanwhile) {
  return db.transaction(async (transaction) => {
    await db.query(`LOCK ${table} IN SHARE MODE`, { transaction });
    await meanwhile();
  });
}

/** Resolves once this many transactions are waiting for a lock. */
export function waitingForLocks(db, count, database = db.getDatabaseName()) {
  return eventually(async () => {
    const [waiting] = await db.query(
      "SELECT 1 FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'",
      { bind: [database] },
    );
    expect(waiting.length).toBeGreaterThanOrEqual(count);
  });
}
