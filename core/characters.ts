/** Access codes and fob codes share it. It has no 0, O, 1, I or L to misread. */
export const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

/** An unbiased whole number from 0 up to, but not including, `below`. */
export type RandomInt = (below: number) => number;

/** What typed text means, or a sentence that says what is wrong with it. */
export type Reading =
  | { ok: true; value: string }
  | { ok: false; problem: string };

// Every dash that a keyboard or a messenger produces, the Japanese ー among them.
const SEPARATORS = /[\s\u002d\u2010-\u2015\u2212\u30fc]+/g;
// Soft hyphens, zero-width and direction marks, which ride along when pasting.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function drawCharacters(randomInt: RandomInt): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

export function withoutInvisible(typed: string): string {
  return typed.replace(INVISIBLE, '');
}

/** Typed text in upper case and normal width, split at its spaces and dashes. */
export function typedGroups(typed: string): string[] {
  return withoutInvisible(typed.normalize('NFKC'))
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Says why these can't be, or begin, a code. `subject` is a plural noun. */
export function strayCharacterProblem(
  characters: string,
  subject: string,
): string | null {
  if (/[0O1IL]/.test(characters)) {
    return `${subject} never contain 0, O, 1, I or L`;
  }
  return [...characters].every((character) => ALPHABET.includes(character))
    ? null
    : `${subject} contain only the letters A to Z and digits`;
}

export function inFours(characters: string, separator: string): string {
  return characters.slice(0, 4) + separator + characters.slice(4);
}
