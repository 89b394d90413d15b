import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  siblingDatabaseUrl,
} from '../../../dev/database';

export { dropDatabase } from '../../../dev/database';

/** The address of a new, empty database on the development server. */
export async function createTestDatabase() {
  const name = `keygreet_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return url;
}
