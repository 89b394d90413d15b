import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  siblingDatabaseUrl,
  withConnection,
} from '../../../dev/database';

export { dropDatabase } from '../../../dev/database';

/** The address of a new, empty database on the development server. */
export async function createTestDatabase() {
  const name = `keygreet_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return url;
}

/** Every row of every table, as text. */
export function dumpDatabase(databaseUrl) {
  return withConnection(databaseUrl, async (client) => {
    const { rows } = await client.query(
      "SELECT schema_to_xml('public', true, false, '')::text AS dump",
    );
    return rows[0].dump;
  });
}
