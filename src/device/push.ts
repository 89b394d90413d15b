import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { PUSH_EVENT, type Notice } from '../../core/api/notifications';
import type { PushService } from '../services/push';

const RETRY_MS = 1000;

type PushSocket = Socket<{
  [PUSH_EVENT]: (notice: Notice, acknowledge: () => void) => void;
}>;

/**
 * Keeps the socket connected while the app is in front, until the returned
 * function is called. A suspended app can't answer, so it leaves, and the
 * server sends e-mail instead.
 */
function stayConnected(
  socket: PushSocket,
  onChange: (connected: boolean) => void,
): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let reportedDown = false;

  const leave = () => {
    clearTimeout(retry);
    reportedDown = false;
    socket.disconnect();
  };

  const recover = () => {
    // socket.io retries a lost line by itself, but not one that the server closed or refused.
    if (!socket.active) {
      const spreadOut = RETRY_MS * (1 + 2 * Math.random());
      retry = setTimeout(() => socket.connect(), spreadOut);
    }
    if (reportedDown) return;
    reportedDown = true;
    onChange(false);
  };

  socket.on('connect', () => {
    reportedDown = false;
    onChange(true);
  });
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') recover();
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthenticated') onChange(false);
    else recover();
  });

  const follow = (state: AppStateStatus) => {
    if (state === 'background') {
      leave();
    } else if (!socket.active) {
      clearTimeout(retry);
      socket.connect();
    }
  };
  const appState = AppState.addEventListener('change', follow);
  follow(AppState.currentState);

  return () => {
    appState.remove();
    leave();
  };
}

/** Push over the server's own socket. It runs in a browser too. */
export function createSocketPush(baseURL: string): PushService {
  const messageHandlers = new Set<(notice: Notice) => void>();
  const connectionHandlers = new Set<(connected: boolean) => void>();

  return {
    register(token) {
      const socket: PushSocket = io(baseURL, {
        auth: { token },
        autoConnect: false,
        forceNew: true,
        // Long polling would need sticky sessions in front of several server processes.
        transports: ['websocket'],
      });
      socket.on(PUSH_EVENT, (notice, acknowledge) => {
        // What nobody took stays unacknowledged, so that it goes by e-mail.
        if (messageHandlers.size === 0) return;
        messageHandlers.forEach((handler) => handler(notice));
        acknowledge();
      });
      return stayConnected(socket, (connected) =>
        connectionHandlers.forEach((handler) => handler(connected)),
      );
    },
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    onConnectionChange(handler) {
      connectionHandlers.add(handler);
      return () => connectionHandlers.delete(handler);
    },
  };
}
