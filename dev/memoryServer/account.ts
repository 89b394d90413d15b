import { abandonRefusal } from '../../core/keys';
import {
  IDENTITY_UNPROVEN,
  WRONG_CURRENT_PASSWORD,
} from '../../core/passwords';
import { enforce, type Refusal } from '../../core/refusals';
import type { Handlers } from './adapter';
import { liveKeys } from './find';
import { msLeft } from './limits';
import { acceptPassword, checkPassword } from './passwords';
import { LINK_SECONDS } from './signIn';
import type { Session, Store, User } from './store';
import { endSessions, presentUser } from './users';

function identityRefusal(
  store: Store,
  { user, linkedAt }: Session,
  currentPassword: string | undefined,
): Refusal | null {
  if (currentPassword) {
    return checkPassword(store, user.email, currentPassword)
      ? null
      : WRONG_CURRENT_PASSWORD;
  }
  return linkedAt && msLeft(store, linkedAt, LINK_SECONDS) > 0
    ? null
    : IDENTITY_UNPROVEN;
}

function forget(store: Store, user: User): void {
  for (const { fobCode, currentPartner: at, stateSince: since } of liveKeys(
    store,
    user,
  )) {
    store.fobs.set(fobCode, {
      status: 'retired',
      ...(at && { left: { at, since } }),
    });
  }
  for (const link of store.links) link.spent ||= link.email === user.email;
  for (const [payment, payer] of store.payers) {
    if (payer === user) store.payers.delete(payment);
  }
  endSessions(store, user);
  store.movements = store.movements.filter(
    ({ code }) => code.key.owner !== user,
  );
  store.codes = store.codes.filter(({ key }) => key.owner !== user);
  store.keys = store.keys.filter(({ owner }) => owner !== user);
  store.users = store.users.filter((each) => each !== user);
}

export const accountHandlers: Handlers<
  'getAccount' | 'updateAccount' | 'changePassword' | 'deleteAccount'
> = {
  getAccount: (_store, { session }) => presentUser(session.user),

  updateAccount(_store, { session: { user }, input }) {
    user.notify = { ...user.notify, ...input.notify };
    return presentUser(user);
  },

  changePassword(store, { session, input }) {
    enforce(identityRefusal(store, session, input.currentPassword));
    session.user.password = acceptPassword(input.password);
    endSessions(store, session.user, session);
  },

  deleteAccount(store, { session, input }) {
    const { user } = session;
    enforce(identityRefusal(store, session, input.currentPassword));
    if (!input.abandonKeys) enforce(abandonRefusal(liveKeys(store, user)));
    forget(store, user);
  },
};
