import { explainFailure } from '../server/src/failure';
import { readDatabaseUrl } from '../server/src/settings';
import { stopWhenAsked } from '../server/src/shutdown';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './database';
import { seed } from './seed';
import { startBackend } from './server/backend';
import { servePage } from './server/page';

async function reachDatabase(): Promise<string> {
  const url = readDatabaseUrl({ DATABASE_URL: developmentDatabaseUrl() });
  await createDatabaseIfMissing(url).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Can't use PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL=postgres://user:password@host/keygreet_dev`,
    );
  });
  return url;
}

async function start(): Promise<void> {
  const backend = await startBackend(
    await reachDatabase(),
    process.env.PORT || '4000',
  );
  await seed(backend);
  const page = await servePage(backend);
  console.log(`Keygreet is running. Open ${page.url}`);
  console.log(`Its API is on port ${backend.port}. Ctrl+C stops both.`);

  stopWhenAsked(backend.context.log, async () => {
    await page.stop();
    await backend.stop();
  });
}

start().catch((error: unknown) => {
  console.error(explainFailure(error));
  process.exit(1);
});
