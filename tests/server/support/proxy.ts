import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/**
 * A loopback relay to `target` whose line can fail: `cut` drops the open
 * connections, `refuse` also drops new ones, `stall` swallows everything
 * without closing anything, and `restore` mends it.
 */
export async function startProxy(target) {
  const open = new Set();
  let line = 'up';

  const track = (socket) => {
    open.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => socket.destroy())
      .on('close', () => open.delete(socket));
  };
  const relay = (from, to) =>
    from
      .on('data', (data) => line === 'up' && to.write(data))
      .on('close', () => to.destroy());
  const server = createServer((client) => {
    if (line === 'refused') return client.destroy();
    const upstream = connect(target);
    relay(track(client), upstream);
    relay(track(upstream), client);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const cut = () => open.forEach((socket) => socket.destroy());
  const become = (state) => {
    line = state;
    cut();
  };
  return {
    port: server.address().port,
    cut,
    refuse: () => become('refused'),
    restore: () => become('up'),
    stall: () => (line = 'stalled'),
  };
}

/** Its `url` reaches the same database through the relay. */
export async function proxyDatabase(databaseUrl) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const proxy = await startProxy(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}

/** Its `url` reaches the same mail catcher through the relay. */
export async function proxyMail(smtpUrl) {
  const { hostname: host, port } = new URL(smtpUrl);
  const proxy = await startProxy({ host, port });
  return { ...proxy, url: `smtp://127.0.0.1:${proxy.port}` };
}
