import {
  CODE_LENGTH,
  drawCharacters,
  inFours,
  strayCharacterProblem,
  typedGroups,
  type RandomInt,
  type Reading,
} from './characters';

const PREFIX = 'KG';

const asPrinted = (characters: string): string =>
  `${PREFIX}-${inFours(characters, '-')}`;

export function drawFobCode(randomInt: RandomInt): string {
  return asPrinted(drawCharacters(randomInt));
}

/** `kg 7hq2 m4rd` and `7HQ2M4RD` both read as `KG-7HQ2-M4RD`. */
export function readFobCode(typed: string): Reading {
  const characters = withoutPrefix(typedGroups(typed));
  const problem = strayCharacterProblem(characters, 'Fob codes');
  if (problem) return { ok: false, problem };
  if (characters.length !== CODE_LENGTH) {
    return {
      ok: false,
      problem: `Fob codes have ${CODE_LENGTH} characters after KG, like KG-XXXX-XXXX`,
    };
  }
  return { ok: true, value: asPrinted(characters) };
}

/**
 * A fob's own characters may begin with KG, so `KG7H-Q2M4` is a whole code.
 * `KG-7HQ2-M4` is an unfinished one, and must not pass for some other fob.
 */
function withoutPrefix(groups: string[]): string {
  const characters = groups.join('');
  const prefixed =
    groups[0] === PREFIX ||
    (characters.startsWith(PREFIX) && characters.length !== CODE_LENGTH);
  return prefixed ? characters.slice(PREFIX.length) : characters;
}
