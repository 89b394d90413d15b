import { createHmac } from 'node:crypto';
import { ALPHABET, drawCharacters } from '../../core/characters';
import { createHasher } from '../../server/src/codes/hasher';
import { issueCode } from '../../server/src/codes/issue';
import { withOwnerLock } from '../../server/src/db/locks';
import { AccessCode } from '../../server/src/db/models';
import { TEST_ENVIRONMENT } from './support/environment';
import { waitingForLocks, whileShut } from './support/locks';
import { useServer } from './support/server';
import { keyWithOwner, tally } from './support/stage';
import { handOver, issue } from './support/steps';

const server = useServer();

/** Issues a code for a new owner from a source that spells out these draws. */
async function issueDrawing(draws, hasher = server.context.hasher) {
  const { owner, key } = await keyWithOwner(server);
  const characters = [...draws.join('')];
  const randomInt = () => ALPHABET.indexOf(characters.shift());
  const terms = {
    type: 'deposit',
    allowReturn: false,
    expiresAt: new Date(Date.now() + 600_000),
  };
  const issued = await withOwnerLock(server.context.db, owner.id, (lock) =>
    issueCode({ hasher, randomInt }, lock, key.id, terms),
  );
  return issued.code;
}

test('the server’s own source favours no character in any position', () => {
  const codes = Array.from({ length: 62_000 }, () =>
    drawCharacters(server.context.randomInt),
  );
  for (let position = 0; position < 8; position++) {
    const counts = Object.values(tally(codes.map((code) => code[position])));
    const chiSquared = counts.reduce(
      (sum, count) => sum + (count - 2000) ** 2 / 2000,
      0,
    );
    // A fair source passes 120 once in 10^12 runs. `byte % 31` scores about 200.
    expect(counts).toHaveLength(31);
    expect(chiSquared).toBeLessThan(120);
  }
});

test('a code is stored as its HMAC-SHA-256 under CODE_SECRET', async () => {
  const { owner, key } = await keyWithOwner(server);
  const { id, code } = await issue(owner, key, 'deposit');
  expect((await AccessCode.findByPk(id)).codeHash).toBe(
    createHmac('sha256', TEST_ENVIRONMENT.CODE_SECRET)
      .update(code)
      .digest('hex'),
  );
});

describe('a collision draws again', () => {
  test('with a spent code', async () => {
    const { owner, staff, key } = await keyWithOwner(server);
    const { code } = await handOver(owner, staff, key, 'deposit');
    expect(await issueDrawing([code, code, 'AAAAAAAA'])).toBe('AAAAAAAA');
  });

  test('with a code of an older secret', async () => {
    const rotated = createHasher([
      'a newer secret',
      TEST_ENVIRONMENT.CODE_SECRET,
    ]);
    await issueDrawing(['BBBBBBBB']);
    expect(await issueDrawing(['BBBBBBBB', 'CCCCCCCC'], rotated)).toBe(
      'CCCCCCCC',
    );
  });

  test('with a code that is being issued at the same moment', async () => {
    let both;
    await whileShut(server.context.db, 'access_codes', async () => {
      both = [1, 2].map(() => issueDrawing(['DDDDDDDD', 'EEEEEEEE']));
      await waitingForLocks(server.context.db, 2);
    });
    expect((await Promise.all(both)).sort()).toEqual(['DDDDDDDD', 'EEEEEEEE']);
  });

  test('but not for ever', async () => {
    await issueDrawing(['FFFFFFFF']);
    await expect(issueDrawing(Array(10).fill('FFFFFFFF'))).rejects.toThrow(
      'already taken',
    );
  });
});
