import { io } from 'socket.io-client';

const sockets = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

/**
 * A phone with the app open: its `socket`, and its `notices`, without repeats.
 * Rejects with the server's refusal if it is not let in.
 */
export function openPhone(
  { baseURL },
  { token },
  { acknowledges = true } = {},
) {
  const socket = io(baseURL, {
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: 500,
  });
  sockets.push(socket);
  const notices = [];
  socket.on('notification', (notice, acknowledge) => {
    if (!notices.some(({ id }) => id === notice.id)) notices.push(notice);
    if (acknowledges) acknowledge();
  });
  return new Promise((resolve, reject) => {
    socket
      .once('connect', () => resolve({ socket, notices }))
      .once('connect_error', reject);
  });
}
