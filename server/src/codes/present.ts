import type { Code } from '../../../core/api/codes';
import { canReplace, statusAt } from '../../../core/codes';
import type { AccessCode } from '../db/models';

export function presentCode(code: AccessCode, now: Date): Code {
  const status = statusAt(code, now);
  if (status === 'dormant') throw new Error('A dormant code is never shown');
  return {
    id: code.id,
    type: code.type,
    status,
    validFrom: code.validFrom.toISOString(),
    expiresAt: code.expiresAt.toISOString(),
    allowReturn: code.allowReturn,
    recipientNickname: code.recipientNickname,
    failedAttempts: code.failedAttempts,
    parentCodeId: code.parentCodeId,
    canReplace: canReplace(code, now),
  };
}
