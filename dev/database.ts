import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const LINUX_SOCKETS = '/var/run/postgresql';

/**
 * DATABASE_URL, or else the local server as the current user. Linux packages
 * ask for a password over TCP but not on their socket; Homebrew and
 * Postgres.app ask for none.
 */
export function developmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const user = encodeURIComponent(userInfo().username);
  const overTcp = `postgres://${user}@localhost:5432/keygreet_dev`;
  return existsSync(`${LINUX_SOCKETS}/.s.PGSQL.5432`)
    ? `${overTcp}?host=${LINUX_SOCKETS}`
    : overTcp;
}

/** Another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const sibling = new URL(databaseUrl);
  sibling.pathname = name;
  return sibling.href;
}

export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

async function administer(
  databaseUrl: string,
  statementFor: (quotedName: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withConnection(siblingDatabaseUrl(databaseUrl, 'postgres'), (client) =>
    client.query(statementFor(escapeIdentifier(name))),
  );
}

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await withConnection(databaseUrl, (client) => client.query('SELECT 1'));
  } catch (error) {
    if ((error as { code?: string }).code !== NO_SUCH_DATABASE) throw error;
    await administer(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administer(
    databaseUrl,
    (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
