import { randomUUID } from 'node:crypto';
import type { StaffCaller } from '../accounts/callers';
import type { CodeHasher, Hashes } from '../codes/hasher';
import type { Call } from '../http/handlers';

/** One call from a counter. The plain code goes no further than this file. */
export interface Attempt {
  button: 'validate' | 'confirm';
  staff: StaffCaller;
  fobCode: string;
  codeHashes: Hashes;
  /** The same for a press and for each Try again of it, and for nothing else. */
  pressHashes: Hashes;
}

export function attemptFrom(
  hasher: CodeHasher,
  button: Attempt['button'],
  { caller, input, idempotencyKey }: Call<'validateCode' | 'confirmCode'>,
): Attempt {
  const { fobCode, code } = input;
  const press = idempotencyKey || randomUUID();
  return {
    button,
    staff: caller,
    fobCode,
    codeHashes: hasher.hashes(code),
    pressHashes: hasher.hashes(
      [button, caller.userId, fobCode, code, press].join(' '),
    ),
  };
}
