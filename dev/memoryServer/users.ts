import type { SignedIn, User as UserReply } from '../../core/api/accounts';
import { NOTIFY_OF_ALL } from '../../core/api/notifications';
import { presentPartner } from '../../core/present';
import { startSubscription } from '../../core/subscription';
import type { Session, Store, User } from './store';

export function presentUser(user: User): UserReply {
  const { id, email, emailProven, password, role, partner, notify } = user;
  return {
    id,
    email,
    emailProven,
    hasPassword: password !== null,
    role,
    partner: partner && presentPartner(partner),
    notify,
  };
}

export function userAt(store: Store, email: string): User | undefined {
  return store.users.find((user) => user.email === email);
}

/** A free owner, unless `values` say otherwise. */
export function createUser(
  store: Store,
  values: Partial<User> & { email: string },
): User {
  const user: User = {
    id: store.newId(),
    emailProven: false,
    password: null,
    role: 'owner',
    partner: null,
    notify: NOTIFY_OF_ALL,
    subscription: startSubscription('free', store.now()),
    notices: [],
    ...values,
  };
  store.users.push(user);
  return user;
}

export function startSession(
  store: Store,
  user: User,
  { byLink }: { byLink: boolean },
): SignedIn {
  const token = `session-${store.newId()}`;
  store.sessions.push({ token, user, linkedAt: byLink ? store.now() : null });
  return { token, user: presentUser(user) };
}

export function endSessions(store: Store, user: User, except?: Session): void {
  store.sessions = store.sessions.filter(
    (session) => session.user !== user || session === except,
  );
}
