import { z } from 'zod';
import type { SecretName, SecretsService } from '../services/secrets';
import { plainCodesSchema } from './plainCodes';

const secretsSchema = z.object({
  session: z
    .object({ userId: z.string(), token: z.string() })
    .nullable()
    .catch(null),
  codes: plainCodesSchema.catch([]),
});
type Secrets = z.infer<typeof secretsSchema>;

export interface Keychain {
  /** What can't be read counts as absent. */
  read: () => Promise<Secrets>;
  write: <Name extends SecretName>(name: Name, value: Secrets[Name]) => void;
  clear: () => void;
}

export function createKeychain(secrets: SecretsService): Keychain {
  let queue = Promise.resolve();

  /**
   * In turn, so that a slow write can't land after the sign-out that followed
   * it. After a failure the app runs on from memory, and the next launch clears
   * a keychain that disagrees with the cache.
   */
  function inTurn(change: () => Promise<void>): void {
    queue = queue.then(change).catch(() => undefined);
  }

  const readJson = (name: SecretName): Promise<unknown> =>
    secrets
      .read(name)
      .then((text): unknown => JSON.parse(text ?? 'null'))
      .catch(() => null);

  return {
    async read() {
      const [session, codes] = await Promise.all([
        readJson('session'),
        readJson('codes'),
      ]);
      return secretsSchema.parse({ session, codes });
    },
    write: (name, value) =>
      inTurn(() => secrets.write(name, JSON.stringify(value))),
    clear() {
      inTurn(() => secrets.remove('session'));
      inTurn(() => secrets.remove('codes'));
    },
  };
}
