import type { Command } from 'commander';
import type { Sequelize } from 'sequelize';
import { openDatabase } from '../db/connect';
import { migrate } from '../db/migrate';
import { readDatabaseUrl } from '../settings';

interface Task<Result> {
  work: (db: Sequelize) => Promise<Result>;
  /** The result, for people. */
  text: (result: Result) => string;
  /** What `--json` prints, where that is not the result itself. */
  json?: (result: Result) => unknown;
}

/** Does a command's work on an up-to-date database, and prints the result. */
export async function run<Result>(
  command: Command,
  { work, text, json = (result) => result }: Task<Result>,
): Promise<void> {
  const url = readDatabaseUrl(process.env);
  await migrate(url);
  const db = openDatabase(url);
  const result = await work(db).finally(() => db.close());
  console.log(
    command.optsWithGlobals().json
      ? JSON.stringify(json(result), null, 2)
      : text(result),
  );
}
