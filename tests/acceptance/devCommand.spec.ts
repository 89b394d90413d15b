import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createTestDatabase, dropDatabase } from '../server/support/database';
import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';

/** What `npm run dev` runs, with its API on a free port. */
function runDev(databaseUrl) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      FORCE_COLOR: undefined,
    },
  });
  const run = { child, output: '', ended: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (run.output += text));
  }
  return run;
}

test('npm run dev makes its database, serves the app and stops cleanly', async ({
  page,
}) => {
  test.slow();
  const databaseUrl = await createTestDatabase();
  await dropDatabase(databaseUrl);
  const run = runDev(databaseUrl);
  try {
    await expect
      .poll(() => run.output, { timeout: 120_000 })
      .toContain('http://');
    await page.goto(/http:\S+/.exec(run.output)[0]);
    await page.getByRole('button', { name: 'Host with history' }).click();
    await new Phone(page.frame('Owner')).sees('Studio 3B');
    await page.close();
  } finally {
    run.child.kill('SIGINT');
    await run.ended;
    await dropDatabase(databaseUrl);
  }
  expect(run.child.exitCode).toBe(0);
});

test('npm run dev with no database to reach names DATABASE_URL in one line', async () => {
  const notPostgres = createServer((socket) => socket.destroy());
  await once(notPostgres.listen(0, '127.0.0.1'), 'listening');
  const run = runDev(
    `postgres://127.0.0.1:${notPostgres.address().port}/keygreet`,
  );
  await run.ended;
  notPostgres.close();

  expect(run.output).toMatch(/^.*DATABASE_URL.*\n$/);
  expect(run.child.exitCode).toBe(1);
});
