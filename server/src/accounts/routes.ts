import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { changePassword } from './changePassword';
import { deleteAccount } from './deleteAccount';
import { requestLink } from './links';
import { createPasswordCheck } from './passwords';
import { reauthenticate } from './reauthenticate';
import { endSession } from './sessions';
import { signInByLink, signInByPassword, signUp } from './signIn';
import { findUser, presentUser, setSwitches } from './users';

export function accountRoutes(
  context: Context,
): Handlers<
  | 'signUp'
  | 'signIn'
  | 'requestLink'
  | 'redeemLink'
  | 'signOut'
  | 'getAccount'
  | 'updateAccount'
  | 'changePassword'
  | 'deleteAccount'
> {
  const { db } = context;
  const checkPassword = createPasswordCheck(context);
  return {
    signUp: ({ input }) => signUp(context, input),
    signIn: ({ input }) => signInByPassword(db, checkPassword, input),
    requestLink: ({ input }) => requestLink(context, input.email),
    redeemLink: ({ caller, input }) => signInByLink(db, input.token, caller),
    signOut: ({ caller }) => endSession(caller),
    getAccount: async ({ caller }) =>
      presentUser(await findUser(caller.userId)),
    updateAccount: ({ caller, input }) =>
      setSwitches(db, caller.userId, input.notify),
    changePassword: async ({ caller, input }) => {
      await reauthenticate(checkPassword, caller, input.currentPassword);
      await changePassword(db, caller, input.password);
    },
    deleteAccount: async ({ caller, input }) => {
      await reauthenticate(checkPassword, caller, input.currentPassword);
      await deleteAccount(db, caller.userId, input);
    },
  };
}
