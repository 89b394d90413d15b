import { refuse } from '../../core/refusals';
import { LINK_MINUTES, MAX_OPEN_LINKS } from '../../core/signIn';
import type { Handlers } from './adapter';
import { enforceLimit, msLeft } from './limits';
import { acceptPassword, checkPassword } from './passwords';
import type { Store } from './store';
import { createUser, endSessions, startSession, userAt } from './users';

export const LINK_SECONDS = LINK_MINUTES * 60;

function mailLink(store: Store, email: string): void {
  const token = `link-${store.newId()}`;
  store.links.push({ email, token, sentAt: store.now(), spent: false });
}

export const signInHandlers: Handlers<
  'signUp' | 'signIn' | 'requestLink' | 'redeemLink' | 'signOut'
> = {
  signUp(store, { input }) {
    const { email } = input;
    const password = acceptPassword(input.password);
    if (userAt(store, email)) refuse('email_taken');
    mailLink(store, email);
    const user = createUser(store, { email, password });
    return startSession(store, user, { byLink: false });
  },

  signIn(store, { input: { email, password } }) {
    const user = userAt(store, email);
    return checkPassword(store, email, password) && user
      ? startSession(store, user, { byLink: false })
      : refuse('bad_credentials');
  },

  requestLink(store, { input: { email } }) {
    const open = store.links.filter(
      (link) => link.email === email && !link.spent,
    );
    enforceLimit(
      store,
      open.map((link) => link.sentAt),
      { attempts: MAX_OPEN_LINKS, seconds: LINK_SECONDS },
    );
    mailLink(store, email);
  },

  redeemLink(store, { session, input }) {
    const link = store.links.find(({ token }) => token === input.token);
    if (!link || link.spent || msLeft(store, link.sentAt, LINK_SECONDS) <= 0)
      refuse('bad_link');
    link.spent = true;

    const { email } = link;
    const user = userAt(store, email) ?? createUser(store, { email });
    if (!user.emailProven && session?.user !== user) {
      user.password = null;
      endSessions(store, user);
    }
    user.emailProven = true;
    return startSession(store, user, { byLink: true });
  },

  signOut(store, { session }) {
    store.sessions = store.sessions.filter((each) => each !== session);
  },
};
