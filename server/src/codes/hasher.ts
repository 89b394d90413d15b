import { createHmac } from 'node:crypto';

/** Under the current secret first, which is the one to store. Look up by all. */
export type Hashes = [current: string, ...older: string[]];

export interface CodeHasher {
  hashes: (text: string) => Hashes;
  /** Names each secret, in the same order, without giving it away. */
  secretIds: Hashes;
}

/**
 * A code has under 40 bits, so a bare hash would fall to brute force after a
 * leak, and a salted one could not be found by the code alone. Hence an HMAC,
 * under secrets that the database never sees.
 */
export function createHasher([current, ...older]: [
  string,
  ...string[],
]): CodeHasher {
  const hashes = (text: string): Hashes => {
    const under = (secret: string): string =>
      createHmac('sha256', secret).update(text).digest('hex');
    return [under(current), ...older.map(under)];
  };
  return { hashes, secretIds: hashes('the id of this secret') };
}
