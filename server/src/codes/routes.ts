import type { Context } from '../context';
import { withOwnerLock } from '../db/locks';
import type { Handlers } from '../http/handlers';
import { issueCode, replaceCode } from './issue';
import { revokeCode } from './revoke';

export function codeRoutes(
  context: Context,
): Handlers<'issueCode' | 'replaceCode' | 'revokeCode'> {
  const { db } = context;
  return {
    issueCode: ({ caller, id, input }) =>
      withOwnerLock(db, caller.userId, (lock) =>
        issueCode(context, lock, id, input),
      ),
    replaceCode: ({ caller, id }) =>
      withOwnerLock(db, caller.userId, (lock) =>
        replaceCode(context, lock, id),
      ),
    revokeCode: ({ caller, id }) =>
      withOwnerLock(db, caller.userId, (lock) => revokeCode(lock, id)),
  };
}
