import { NOTIFICATIONS_LISTED } from '../../core/api/notifications';
import type { NoticeSubject, NoticeText } from '../../core/notices';
import type { Handlers } from './adapter';
import type { Code, Store } from './store';

/** Tells the code's owner, unless they have switched this event off. */
export function notify(
  store: Store,
  code: Code,
  words: (subject: NoticeSubject) => NoticeText,
  at = store.now(),
): void {
  const { id: keyId, label: keyLabel, owner } = code.key;
  const text = words({ ...code, keyLabel });
  if (!owner.notify[text.event]) return;

  const notice = { ...text, id: store.newId(), keyId, at: at.toISOString() };
  owner.notices.unshift(notice);
  const phones = store.sessions.filter(({ user }) => user === owner);
  store.pushes.emit({ notice, tokens: phones.map(({ token }) => token) });
}

export const notificationHandlers: Handlers<'listNotifications'> = {
  listNotifications: (_store, { session }) => ({
    notifications: session.user.notices.slice(0, NOTIFICATIONS_LISTED),
  }),
};
