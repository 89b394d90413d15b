import { once } from 'node:events';
import type { Server } from 'node:http';
import { DEADLINE_MS } from './deadline';

/** Takes no more connections, and ends each open one once its call is answered. */
export async function closeGently(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const overdue = setTimeout(
    () => server.closeAllConnections(),
    DEADLINE_MS + 500,
  );
  await once(server.close(), 'close');
  clearInterval(idle);
  clearTimeout(overdue);
}
