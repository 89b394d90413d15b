import { z } from 'zod';
import { refusalSchema } from '../../core/api/route';
import { refusal, type Refusal } from '../../core/refusals';

/** No reply, none in time, or one that isn't Keygreet's verdict (a 5xx, a proxy's page). */
export const NO_CONNECTION = { error: 'no_connection' } as const;

export type Failure = Refusal | typeof NO_CONNECTION;

const abortSchema = z.object({ name: z.literal('AbortError') });

/** Reads whatever a call rejected with. */
export function toFailure(caught: unknown): Failure {
  // Only the end of a session aborts a call that someone still waits for.
  if (abortSchema.safeParse(caught).success) return refusal('unauthenticated');
  return refusalSchema.safeParse(caught).data ?? NO_CONNECTION;
}

export function isNoConnection(caught: unknown): boolean {
  return caught !== undefined && toFailure(caught) === NO_CONNECTION;
}

/** The two parts of an `invalid` refusal, whose reason reads "field: Sentence". */
export function fieldProblemOf(
  failure: Failure,
): { field: string; problem: string } | null {
  if (failure.error !== 'invalid') return null;
  const [, field, problem] = /^(\S+): (.+)$/.exec(failure.reason) ?? [];
  return field && problem ? { field, problem } : null;
}

/** A refusal as people read it. A lone phrase stays bare; of several sentences, each has its stop. */
export function reasonOf(refused: Refusal): string {
  const reason = fieldProblemOf(refused)?.problem ?? refused.reason;
  return /\. .*[^.?!]$/.test(reason) ? `${reason}.` : reason;
}
