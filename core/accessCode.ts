import {
  CODE_LENGTH,
  inFours,
  strayCharacterProblem,
  typedGroups,
  type Reading,
} from './characters';

/** What has been typed of a code so far, and whether it has already gone wrong. */
export function readPartialCode(typed: string): {
  characters: string;
  problem: string | null;
} {
  const characters = typedGroups(typed).join('');
  return { characters, problem: strayCharacterProblem(characters, 'Codes') };
}

/** `" t7mk 4wq9 "` reads as `T7MK4WQ9`. */
export function readAccessCode(typed: string): Reading {
  const { characters, problem } = readPartialCode(typed);
  if (problem) return { ok: false, problem };
  if (characters.length !== CODE_LENGTH) {
    return {
      ok: false,
      problem: `Codes have ${CODE_LENGTH} characters, and this one has ${characters.length}`,
    };
  }
  return { ok: true, value: characters };
}

/** `T7MK 4WQ9`, as people read it. */
export function formatAccessCode(code: string): string {
  return inFours(code, ' ');
}
