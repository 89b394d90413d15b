import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { openDatabase } from '../../../server/src/db/connect';
import { migrate } from '../../../server/src/db/migrate';
import { createTestDatabase, dropDatabase } from './database';

/**
 * A migrated database and a mail catcher, for tests that start server processes
 * of their own. Filled in before the first test: `environment` for those
 * processes, `mail`, and `db`, to which the models are bound.
 */
export function useDeployment() {
  const deployment = {};
  let catcher;

  beforeAll(async () => {
    const DATABASE_URL = await createTestDatabase();
    await migrate(DATABASE_URL);
    catcher = await startMailCatcher();
    deployment.environment = { DATABASE_URL, SMTP_URL: catcher.smtpUrl };
    deployment.mail = catcher.caught;
    deployment.db = openDatabase(DATABASE_URL);
  });

  afterAll(async () => {
    await deployment.db.close();
    await catcher.stop();
    await dropDatabase(deployment.environment.DATABASE_URL);
  });

  return deployment;
}
