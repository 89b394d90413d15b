import type { Notice } from '../../core/api/notifications';
import type { PushService } from '../../src/services/push';
import { createCell, createChannel, type Cell } from './signals';

export interface FakePush {
  service: PushService;
  /** The session that the app has registered, if any. */
  token: Cell<string | null>;
  /** All that was sent, oldest first, whether or not it arrived. */
  sent: Cell<Notice[]>;
  /** Records the notice, and delivers it if the app is registered. */
  send: (notice: Notice) => void;
}

export function createFakePush(): FakePush {
  const token = createCell<string | null>(null);
  const sent = createCell<Notice[]>([]);
  const messages = createChannel<Notice>();
  const connection = createChannel<boolean>();
  return {
    token,
    sent,
    send(notice) {
      sent.set([...sent.get(), notice]);
      if (token.get() !== null) messages.emit(notice);
    },
    service: {
      register(session) {
        token.set(session);
        connection.emit(true);
        return () => token.set(null);
      },
      onMessage: messages.listen,
      onConnectionChange: connection.listen,
    },
  };
}
