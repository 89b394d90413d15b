import type { Reply, RouteName, Sent } from '../../core/api/routes';
import { hashNewPassword } from '../../server/src/accounts/passwords';
import { startSession } from '../../server/src/accounts/sessions';
import { findOrCreateUser } from '../../server/src/accounts/users';
import type { User } from '../../server/src/db/models';
import type { RunningServer } from '../../server/src/start';
import { createClient } from '../../src/store/client';
import { TEST_PASSWORD } from '../logins';
import { seededPartner, type Shop } from './partners';

/** An account that exists already is left as it is. */
export function seededAccount(
  { context }: RunningServer,
  email: string,
  partnerId: string | null = null,
): Promise<{ user: User; created: boolean }> {
  return context.db.transaction(async (transaction) => {
    const { user, created } = await findOrCreateUser(email, transaction);
    if (created) {
      await user.update(
        {
          emailProven: true,
          passwordHash: await hashNewPassword(TEST_PASSWORD),
          role: partnerId ? 'partner_staff' : 'owner',
          partnerId,
        },
        { transaction },
      );
    }
    return { user, created };
  });
}

/** One call to the API, which has to succeed. */
export type Api = <Name extends RouteName>(
  route: Name,
  input: Sent<Name>,
  id?: string,
) => Promise<Reply<Name>>;

export async function apiAs({ port }: RunningServer, user: User): Promise<Api> {
  const { token } = await startSession(user, { byLink: false });
  const client = createClient(
    { baseURL: `http://127.0.0.1:${port}`, adapter: 'fetch' },
    () => token,
  );
  return async (route, input, id) => {
    const { data, error } = await client({ route, input, id });
    if (error) throw new Error(`The seed's ${route} failed: ${error.error}`);
    return data as Reply<typeof route>;
  };
}

export async function seededStaff(
  server: RunningServer,
  shop: Shop,
): Promise<User> {
  const { id } = await seededPartner(shop);
  const { user } = await seededAccount(server, `${shop}@example.test`, id);
  return user;
}
