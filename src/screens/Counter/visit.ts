import type { Action } from '../../../core/api/codes';
import type { Presented, Receipt } from '../../../core/api/counter';
import type { Refusal } from '../../../core/refusals';
import type { CounterRefusalName } from '../../../core/verdict';
import type { Press } from '../../store/api/counter';
import type { Failure } from '../../store/failure';

/** What the server made of a fob and a code, or that it didn't say. */
export type Outcome =
  | ({ stage: 'approved'; action: Action } & Presented)
  | ({ stage: 'refused'; refusal: Refusal<CounterRefusalName> } & Presented)
  // No verdict was given, and nothing was spent.
  | ({ stage: 'unverified'; failure: Failure } & Press)
  // Confirm got no reply, so the hand-over may or may not be recorded.
  | ({ stage: 'unknown'; action: Action } & Press)
  | ({ stage: 'recorded' } & Receipt);

export type Confirmable = Extract<Outcome, { stage: 'approved' | 'unknown' }>;

/** How far one visitor has come. `code` is what the code entry starts with. */
export type Visit =
  | { stage: 'fob'; code: string }
  | { stage: 'code'; fobCode: string; code: string }
  | Outcome;

export const NEXT_VISITOR: Visit = { stage: 'fob', code: '' };

/** The likeliest way on from each refusal. */
export const REMEDIES = {
  code_unknown: 'correctCode',
  code_used: 'anotherCode',
  code_revoked: 'anotherCode',
  code_expired: 'anotherCode',
  code_not_yet_valid: 'anotherCode',
  fob_mismatch: 'anotherFob',
  key_not_here: 'anotherCode',
  key_already_held: 'anotherCode',
  partner_inactive: 'nextVisitor',
  partner_full: 'nextVisitor',
} as const satisfies Record<CounterRefusalName, string>;

export type Remedy = (typeof REMEDIES)[CounterRefusalName];

/** Keeps whichever of the fob and the code is still of use. */
export function afterRemedy(
  remedy: Remedy,
  { fobCode, code }: Presented,
): Visit {
  switch (remedy) {
    case 'correctCode':
      return { stage: 'code', fobCode, code };
    case 'anotherCode':
      return { stage: 'code', fobCode, code: '' };
    case 'anotherFob':
      return { stage: 'fob', code };
    case 'nextVisitor':
      return NEXT_VISITOR;
  }
}

const isVerdict = (failure: Failure): failure is Refusal<CounterRefusalName> =>
  failure.error in REMEDIES;

/** Only a verdict turns a visitor away. A rate limit says nothing of their code. */
export function afterFailedCheck(press: Press, failure: Failure): Outcome {
  const { fobCode, code } = press;
  return isVerdict(failure)
    ? { stage: 'refused', refusal: failure, fobCode, code }
    : { stage: 'unverified', failure, ...press };
}

/** Once a result is unknown, only a verdict or a receipt makes it known. */
export function afterFailedConfirm(
  { stage, action }: Confirmable,
  press: Press,
  failure: Failure,
): Outcome {
  const inDoubt = stage === 'unknown' || failure.error === 'no_connection';
  return inDoubt && !isVerdict(failure)
    ? { stage: 'unknown', action, ...press }
    : afterFailedCheck(press, failure);
}
