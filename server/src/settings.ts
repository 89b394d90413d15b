import { z } from 'zod';
import { text, wholeNumberText } from '../../core/api/fields';
import { parseInput } from '../../core/api/parse';

const address = (
  protocol: RegExp,
  example: string,
): z.ZodType<string, string> =>
  text().pipe(
    z.url({
      protocol,
      normalize: true,
      error: `Use an address like ${example}`,
    }),
  );

function isEscaped(url: string): boolean {
  try {
    decodeURIComponent(url);
  } catch {
    return false;
  }
  // A bare / ? or # ends the host early, and the user name then passes for it.
  return !/:\/\/.*[/?#].*@/.test(url);
}

const mayHoldPassword = text().refine(
  isEscaped,
  'In a user name or password, write / ? # % @ as %2F %3F %23 %25 %40',
);

/** psql also reads these after the "?", where Sequelize would pass them over. */
function withQueryInPlace(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.hostname ||= 'localhost';
  for (const [name, part] of [
    ['user', 'username'],
    ['password', 'password'],
    ['port', 'port'],
    ['dbname', 'pathname'],
  ] as const) {
    const value = url.searchParams.get(name);
    if (value) url[part] = encodeURIComponent(value);
  }
  return url.href;
}

const databaseSettings = z.object({
  DATABASE_URL: mayHoldPassword
    .pipe(address(/^postgres(ql)?$/, 'postgres://user@host/keygreet'))
    .transform(withQueryInPlace),
});

const serverSettings = databaseSettings.extend({
  CODE_SECRET: text()
    .transform((list) => list.split(',').map((secret) => secret.trim()))
    .refine(
      (secrets) => secrets.every((secret) => secret.length >= 32),
      'Use 32 characters or more, for each secret of a "new,old" pair',
    )
    .pipe(z.tuple([z.string()], z.string())),
  SMTP_URL: mayHoldPassword.pipe(
    address(/^smtps?$/, 'smtps://user:password@host'),
  ),
  MAIL_FROM: text().regex(
    /\S@\S/,
    'Use an e-mail address, like "Keygreet <hello@example.com>"',
  ),
  PUBLIC_URL: address(/^https?$/, 'https://keys.example.com').transform((url) =>
    url.replace(/\/+$/, ''),
  ),
  HOST: text().default('127.0.0.1'),
  PORT: wholeNumberText(0, 65_535).default(4000),
  TRUST_PROXY: wholeNumberText(0, 10).default(0),
  PUBLIC_RATE_LIMIT: wholeNumberText(1, 1_000_000_000).default(60),
});

export type Settings = z.output<typeof serverSettings>;

type Environment = Record<string, string | undefined>;

/** `PORT=` in a unit file means "not set". */
const withoutBlanks = (environment: Environment): Environment =>
  Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );

/** Throws one line that names the first missing or bad setting. */
export function readSettings(environment: Environment): Settings {
  return parseInput(serverSettings, withoutBlanks(environment));
}

export function readDatabaseUrl(environment: Environment): string {
  return parseInput(databaseSettings, withoutBlanks(environment)).DATABASE_URL;
}
