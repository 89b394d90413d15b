import express, { type Express } from 'express';
import { Op } from 'sequelize';
import { createLink } from '../../server/src/accounts/links';
import { hashToken } from '../../server/src/accounts/tokens';
import { Fob, Key, SignInLink, User } from '../../server/src/db/models';
import type { Backstage, Letter, SampleFob } from '../backstage';
import { TEST_LOGINS } from '../logins';
import { seed } from '../seed';
import { SAMPLE_FOBS } from '../seed/fobs';
import type { Backend } from './backend';

/** The samples first, then whatever else the seed or the operator has minted. */
async function listFobs(): Promise<SampleFob[]> {
  const fobs = await Fob.findAll({
    where: { status: { [Op.ne]: 'retired' } },
    order: ['code'],
  });
  const keys = await Key.findAll({ include: 'currentPartner' });
  const samples = SAMPLE_FOBS.flatMap(
    (sample) => fobs.find(({ code }) => code === sample) ?? [],
  );
  return [...new Set([...samples, ...fobs])]
    .slice(0, 100)
    .map(({ code, keyId }) => {
      const key = keys.find(({ id }) => id === keyId);
      return {
        code,
        label: key?.label ?? null,
        state: key?.state ?? null,
        shop: key?.currentPartner?.name ?? null,
      };
    });
}

async function listMail({ mail }: Backend): Promise<Letter[]> {
  const staff = await User.findAll({ where: { role: 'partner_staff' } });
  return mail.map((letter) => ({
    ...letter,
    toStaff: staff.some(({ email }) => email === letter.to),
  }));
}

/** The token of an ordinary sign-in link, which is never mailed. */
export async function unmailedLink(
  { context }: Backend,
  email: string,
): Promise<string> {
  const { token } = await createLink(context.db, email);
  await SignInLink.update(
    { resendAt: null },
    { where: { tokenHash: hashToken(token) } },
  );
  return token;
}

/** Served beside the dev page, never by the API. */
export function backstageRoutes(backend: Backend): Express {
  const routes = express();
  routes.get('/', async (_request, response) => {
    const [fobs, mail] = await Promise.all([listFobs(), listMail(backend)]);
    response.json({ fobs, mail } satisfies Backstage);
  });
  for (const [login, email] of Object.entries(TEST_LOGINS)) {
    routes.post(`/links/${login}`, async (_request, response) => {
      // The account may have been deleted from within the app.
      await seed(backend);
      response.json({ token: await unmailedLink(backend, email) });
    });
  }
  return routes;
}
