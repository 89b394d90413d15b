import { test as base, expect } from '@playwright/test';
import { appLinkFor } from '../../../core/signIn';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/logins';
import { seed } from '../../../dev/seed';
import { seedFobs } from '../../../dev/seed/fobs';
import { seedPartners } from '../../../dev/seed/partners';
import { startBackend, type Backend } from '../../../dev/server/backend';
import { unmailedLink } from '../../../dev/server/backstageRoutes';
import { serveBuiltPage } from '../../../dev/server/page';
import {
  createTestDatabase,
  dropDatabase,
} from '../../server/support/database';
import { hashNewPassword } from '../../../server/src/accounts/passwords';
import { User } from '../../../server/src/db/models';
import { watchConsole } from './console';
import { Phone } from './Phone';

export { expect };

interface EachTest {
  /** A new phone, signed in as `account` if one is given. */
  openPhone: (account?: { email: string }) => Promise<Phone>;
}

interface EachWorker {
  /** The real server on this worker's database, with the seed's shops and fobs. */
  server: Backend & { pageUrl: string };
}

async function signIn(server: Backend, phone: Phone, email: string) {
  if (Object.values(TEST_LOGINS).includes(email)) await seed(server);
  // Without a password, the app would first offer to set one.
  await User.update(
    { passwordHash: await hashNewPassword(TEST_PASSWORD) },
    { where: { email, passwordHash: null } },
  );
  await phone.openLink(appLinkFor(await unmailedLink(server, email)));
  await expect(phone.role('tablist')).toBeVisible();
}

export const test = base.extend<EachTest, EachWorker>({
  server: [
    async ({ browserName }, provide) => {
      expect(browserName).toBe('chromium');
      const databaseUrl = await createTestDatabase();
      try {
        const backend = await startBackend(databaseUrl, '0');
        await Promise.all([seedPartners(), seedFobs()]);
        const page = await serveBuiltPage(backend, process.env.BUILT_PAGE);
        await provide({ ...backend, pageUrl: page.url });
        await page.stop();
        await backend.stop();
      } finally {
        await dropDatabase(databaseUrl);
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.pageUrl),

  context: async ({ context }, provide) => {
    const complaints = watchConsole(context);
    await provide(context);
    expect(complaints, 'errors and warnings in the console').toEqual([]);
  },

  openPhone: ({ context, server }, provide) =>
    provide(async (account) => {
      const page = await context.newPage();
      await page.goto('/phone.html');
      const phone = new Phone(page.mainFrame());
      if (account) await signIn(server, phone, account.email);
      return phone;
    }),
});
