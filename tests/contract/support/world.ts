import { Duration } from 'luxon';
import { clientFor, ok } from '../../server/support/client';
import { eventually } from '../../server/support/eventually';
import { handOver, homedKey } from '../../server/support/steps';
import { checked } from './checked';
import { useMemoryServer } from './memoryServer';
import { useRealServer } from './realServer';
import { returnOf } from './steps';

/** Declares the same tests once for each server. */
export function onBothServers(declareTests) {
  describe.each([
    ['in memory', useMemoryServer],
    ['on PostgreSQL', useRealServer],
  ])('%s', (_name, start) => {
    declareTests(worldOf(start()));
  });
}

/** All that a test does other than through the API. The tests of a file share it. */
function worldOf(server) {
  const linksRead = new Set();

  const world = {
    client: (token?) => checked(clientFor(server.connection(), token)),
    fob: async () => server.addFob(),
    partner: async (values?) => server.addPartner(values),
    updatePartner: async ({ id }, values) => server.updatePartner(id, values),
    setPlan: async ({ id }, values) => server.setPlan(id, values),
    runExpiryJob: async () => server.expireCodes(),

    /** `{ hours: 2 }`. Don't compare a time read before it with one read after. */
    pass: async (duration) =>
      server.pass(Duration.fromObject(duration).toMillis()),

    /** The token of a mailed link that no test has read yet. */
    nextLink: (email) =>
      eventually(() => {
        const token = server
          .linksMailedTo(email)
          .find((each) => !linksRead.has(each));
        expect(token).toBeDefined();
        linksRead.add(token);
        return token;
      }),

    /** A signed-in client that also has the account's `id`, `email` and `partner`. */
    async person(token) {
      const client = world.client(token);
      const { id, email, partner } = await ok(client.getAccount());
      return { ...client, id, email, partner };
    },

    /** Signed in by link just now. */
    async owner(subscription = { plan: 'pro' }) {
      const owner = await world.person(await server.addOwner());
      await world.setPlan(owner, subscription);
      return owner;
    },

    staffOf: async (partner) => world.person(await server.addStaff(partner)),

    /** Of a new shop. */
    staff: async (shop?) => world.staffOf(await world.partner(shop)),

    anotherKey: async (owner, staff, label?) =>
      homedKey(owner, staff, await world.fob(), label),

    /** A new owner's "Beach flat", with a new "Café Aurora" as its home. */
    async keyWithOwner(subscription?) {
      const owner = await world.owner(subscription);
      const staff = await world.staff();
      return { owner, staff, key: await world.anotherKey(owner, staff) };
    },

    async keyAtShop(subscription?) {
      const { owner, staff, key } = await world.keyWithOwner(subscription);
      await handOver(owner, staff, key, 'deposit');
      return { owner, staff, key };
    },

    /** "Cleaner" has used `pickup`, and holds the return code `back`, good for 24 hours. */
    async keyWithGuest(subscription?) {
      const { owner, staff, key } = await world.keyAtShop(subscription);
      const pickup = await handOver(owner, staff, key, 'pickup', {
        allowReturn: true,
        recipientNickname: 'Cleaner',
      });
      return { owner, staff, key, pickup, back: returnOf(pickup) };
    },
  };
  return world;
}
