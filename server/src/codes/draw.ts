import { UniqueConstraintError } from 'sequelize';
import type { Issued } from '../../../core/api/codes';
import { drawCharacters } from '../../../core/characters';
import { returnTerms, type CodeTerms } from '../../../core/codes';
import { presentCode } from '../../../core/present';
import type { Context } from '../context';
import type { OwnerLock } from '../db/locks';
import { AccessCode } from '../db/models';

/** One draw in 850,000 collides at a million codes, so ten in a row is a broken source. */
const MAX_DRAWS = 10;

export type CodeSource = Pick<Context, 'hasher' | 'randomInt'>;

type Terms = CodeTerms & { keyId: string };

/**
 * Makes a code on these terms. Its return code is drawn now as well, because
 * the message to the guest is the only way that its characters can reach them.
 */
export async function drawCode(
  source: CodeSource,
  lock: OwnerLock,
  terms: Terms,
): Promise<Issued> {
  const main = await storeUnique(source, lock, terms, 'active');
  const back = terms.allowReturn
    ? await storeUnique(
        source,
        lock,
        returnTerms(terms, main.row.id),
        'dormant',
      )
    : null;
  return {
    ...presentCode(main.row, lock.now),
    code: main.characters,
    returnCode: back?.characters ?? null,
    returnCodeId: back?.row.id ?? null,
  };
}

/** Characters are never used twice, not even those of a spent code. */
async function storeUnique(
  { hasher, randomInt }: CodeSource,
  { db, now, transaction }: OwnerLock,
  terms: Terms,
  status: 'active' | 'dormant',
): Promise<{ row: AccessCode; characters: string }> {
  for (let draw = 0; draw < MAX_DRAWS; draw++) {
    const characters = drawCharacters(randomInt);
    const hashes = hasher.hashes(characters);
    // The unique index can't see the same characters under an older secret.
    if (await AccessCode.count({ where: { codeHash: hashes }, transaction })) {
      continue;
    }
    const values = {
      ...terms,
      status,
      listed: status === 'active',
      codeHash: hashes[0],
      secretId: hasher.secretIds[0],
      createdAt: now,
    };
    try {
      const row = await db.transaction({ transaction }, (savepoint) =>
        AccessCode.create(values, { transaction: savepoint }),
      );
      return { row, characters };
    } catch (error) {
      if (!(error instanceof UniqueConstraintError)) throw error;
    }
  }
  throw new Error(`${MAX_DRAWS} codes in a row were already taken`);
}
