import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { createLog } from '../../../server/src/log';
import { readSettings } from '../../../server/src/settings';
import { startServer } from '../../../server/src/start';
import { createTestDatabase, dropDatabase } from './database';
import { TEST_ENVIRONMENT } from './environment';

/**
 * Runs the real server within this test file, on a database of its own, and
 * binds the models to it. The returned object is filled in before the first
 * test: `baseURL`, `databaseUrl`, `context`, and `mail`, which is all it sent.
 */
export function useServer({ environment = {}, ...parts } = {}) {
  const server = {};
  let running, catcher;

  beforeAll(async () => {
    server.databaseUrl = await createTestDatabase();
    catcher = await startMailCatcher();
    running = await startServer({
      settings: readSettings({
        ...TEST_ENVIRONMENT,
        DATABASE_URL: server.databaseUrl,
        SMTP_URL: catcher.smtpUrl,
        ...environment,
      }),
      log: createLog('error'),
      receipts: null,
      ...parts,
    });
    server.baseURL = `http://127.0.0.1:${running.port}`;
    server.context = running.context;
    server.mail = catcher.caught;
  });

  afterAll(async () => {
    await running?.stop();
    await catcher?.stop();
    await dropDatabase(server.databaseUrl);
  });

  return server;
}
