import {
  bookmarkNow,
  committedBetween,
} from '../../server/src/notifications/feed';
import { Notification } from '../../server/src/db/models';
import { clientFor, ok } from './support/client';
import { useDeployment } from './support/deployment';
import { eventually } from './support/eventually';
import { openPhone } from './support/phone';
import { spawnServer } from './support/processes';
import { proxyDatabase } from './support/proxy';
import { addOwner } from './support/rows';
import { keyWithOwner } from './support/stage';
import { handOver } from './support/steps';

const deployment = useDeployment();
let line, here, there;

const startThere = (PORT = '0') =>
  spawnServer({ ...deployment.environment, DATABASE_URL: line.url, PORT });

beforeAll(async () => {
  line = await proxyDatabase(deployment.environment.DATABASE_URL);
  [here, there] = await Promise.all([
    spawnServer(deployment.environment),
    startThere(),
  ]);
});

const hears = (phone, ...events) =>
  eventually(() =>
    expect(phone.notices.map(({ event }) => event)).toEqual(events),
  );

test('a push reaches all the owner’s phones on any process, and nobody else’s', async () => {
  const { owner, staff, key } = await keyWithOwner(here);
  const phones = [await openPhone(here, owner), await openPhone(there, owner)];
  const others = [
    await openPhone(here, await addOwner(here)),
    await openPhone(here, staff),
  ];

  await handOver(owner, staff, key, 'deposit');

  const { notifications } = await ok(owner.listNotifications());
  for (const phone of phones) {
    await eventually(() => expect(phone.notices).toEqual(notifications));
  }
  expect(others.flatMap((phone) => phone.notices)).toEqual([]);
});

test('a phone that signed out through another process gets nothing, and can’t come back', async () => {
  const { owner, staff, key } = await keyWithOwner(here);
  const password = 'a long enough password';
  await ok(owner.changePassword({ password }));
  const second = await ok(owner.signIn({ email: owner.email, password }));
  const [stays, leaves] = [
    await openPhone(there, owner),
    await openPhone(there, second),
  ];

  await ok(clientFor({ baseURL: here.baseURL }, second.token).signOut());
  await handOver(owner, staff, key, 'deposit');

  await hears(stays, 'deposit');
  await eventually(() => expect(leaves.socket.connected).toBe(false));
  expect(leaves.notices).toEqual([]);
  await expect(openPhone(there, second)).rejects.toThrow('unauthenticated');
});

test.each([undefined, 'no-such-token', { $ne: null }])(
  'the token %j opens no line',
  async (token) => {
    await expect(openPhone(here, { token })).rejects.toThrow('unauthenticated');
  },
);

test.each(['stop', 'kill'])(
  'a push survives a restart of the server (%s)',
  async (end) => {
    const { owner, staff, key } = await keyWithOwner(here);
    const phone = await openPhone(there, owner);

    await there[end]();
    await handOver(owner, staff, key, 'deposit');
    there = await startThere(there.port);
    await hears(phone, 'deposit');

    await handOver(owner, staff, key, 'pickup');
    await hears(phone, 'deposit', 'pickup');
  },
);

test('a push survives the loss of the database, again and again', async () => {
  const { owner, staff, key } = await keyWithOwner(here);
  const phone = await openPhone(there, owner);
  const events = [];

  // More outages than the pool has connections, so that a leak would show.
  for (let outage = 0; outage < 12; outage++) {
    line.refuse();
    await expect(openPhone(there, owner)).rejects.toThrow('unavailable');
    events.push(outage % 2 ? 'pickup' : 'deposit');
    await handOver(owner, staff, key, events.at(-1));
    line.restore();
    await hears(phone, ...events);
  }
});

test('a notification that commits after a later one is not skipped', async () => {
  const { db } = deployment;
  const { owner, key } = await keyWithOwner(here);
  const write = (title, transaction?) =>
    Notification.create(
      {
        ownerId: owner.id,
        keyId: key.id,
        event: 'deposit',
        title,
        body: '',
        at: new Date(),
      },
      { transaction },
    );

  const bookmarks = [await bookmarkNow(db)];
  await db.transaction(async (transaction) => {
    await write('slow', transaction);
    await write('quick');
    bookmarks.push(await bookmarkNow(db));
  });
  bookmarks.push(await bookmarkNow(db));

  expect(await committedBetween(db, bookmarks[0], bookmarks[1])).toMatchObject([
    { title: 'quick' },
  ]);
  expect(await committedBetween(db, bookmarks[1], bookmarks[2])).toMatchObject([
    { title: 'slow' },
  ]);
});
