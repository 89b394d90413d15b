import {
  codeNow,
  confirm,
  handOver,
  issue,
  lockOut,
  movementsOf,
  nextWeek,
  noticesOf,
  ok,
  onBothServers,
  repeat,
  returnOf,
  revoke,
  shown,
} from './support';

const EVENTS = [
  'deposit',
  'pickup',
  'return',
  'failed_attempts',
  'code_expired',
];
const ALL_ON = Object.fromEntries(EVENTS.map((event) => [event, true]));

onBothServers((world) => {
  /** Causes each event once, in the order of `EVENTS`. */
  async function causeEveryEvent({ owner, staff, key }) {
    await handOver(owner, staff, key, 'deposit');
    const pickup = await handOver(owner, staff, key, 'pickup', {
      allowReturn: true,
    });
    await confirm(staff, key, returnOf(pickup));
    await lockOut(staff, await issue(owner, key, 'pickup'));
    await issue(owner, key, 'pickup');
    await world.pass({ hours: 25 });
    await world.runExpiryJob();
  }

  const eventsOf = async (owner) =>
    (await noticesOf(owner)).map(({ event }) => event).reverse();

  test('each event tells the key’s owner, and nobody else, newest first', async () => {
    const stage = await world.keyWithOwner();
    const bystander = await world.owner();

    await causeEveryEvent(stage);

    expect(await noticesOf(stage.owner)).toMatchObject(
      EVENTS.toReversed().map((event) => ({
        event,
        keyId: stage.key.id,
        title: expect.stringContaining('Beach flat'),
      })),
    );
    expect(await noticesOf(bystander)).toEqual([]);
  });

  test('a hand-over names the shop and the recipient', async () => {
    const { owner } = await world.keyWithGuest();
    const [{ body }] = await noticesOf(owner, 'pickup');
    expect(body).toMatch(/Café Aurora.*Cleaner/);
  });

  test('the 50 latest are listed', async () => {
    const { owner, staff, key } = await world.keyWithOwner();
    await repeat(51, (nth) =>
      handOver(owner, staff, key, nth % 2 ? 'pickup' : 'deposit'),
    );
    const timesOf = (rows) => rows.map(({ at }) => at);
    expect(timesOf(await noticesOf(owner))).toEqual(
      timesOf(await movementsOf(owner, { limit: 50 })),
    );
  });

  describe('the switches', () => {
    test('start on, and change one at a time', async () => {
      const owner = await world.owner();
      await ok(
        owner.updateAccount({ notify: { deposit: false, pickup: false } }),
      );

      const user = await ok(owner.updateAccount({ notify: { pickup: true } }));

      expect(user.notify).toEqual({ ...ALL_ON, deposit: false });
      expect(await ok(owner.getAccount())).toEqual(user);
    });

    test.each(EVENTS)(
      'with %s off none is written, and History is unaffected',
      async (event) => {
        const stage = await world.keyWithOwner();
        const { owner } = stage;

        await ok(owner.updateAccount({ notify: { [event]: false } }));
        await causeEveryEvent(stage);
        await ok(owner.updateAccount({ notify: ALL_ON }));

        expect(await eventsOf(owner)).toEqual(
          EVENTS.filter((each) => each !== event),
        );
        expect(await movementsOf(owner)).toHaveLength(3);
      },
    );
  });

  describe('the expiry job', () => {
    test('tells once of each code that ran out, and of no other', async () => {
      const { owner, key } = await world.keyAtShop();
      await issue(owner, key, 'pickup', { recipientNickname: 'Courier' });
      await ok(revoke(owner, await issue(owner, key, 'pickup')));
      const upcoming = await issue(owner, key, 'pickup', nextWeek());
      await world.pass({ hours: 25 });

      await repeat(2, world.runExpiryJob);

      expect(await noticesOf(owner, 'code_expired')).toMatchObject([
        { body: expect.stringContaining('Courier') },
      ]);
      expect(await codeNow(owner, key, upcoming)).toMatchObject({
        status: 'active',
      });
    });

    test('says of a return code that the key has not come back', async () => {
      const { owner } = await world.keyWithGuest();
      await world.pass({ hours: 25 });
      await world.runExpiryJob();
      expect(await noticesOf(owner, 'code_expired')).toMatchObject([
        { body: expect.stringContaining('has not come back') },
      ]);
    });
  });

  describe('pickup codes need sharing again', () => {
    let owner, home, away, key;
    beforeEach(async () => {
      ({ owner, staff: home, key } = await world.keyWithOwner());
      away = await world.staff();
    });

    const lastNoticeSaysSo = async () =>
      (await noticesOf(owner))[0].body.includes('share them again');

    async function stay(from, to) {
      await handOver(owner, from, key, 'deposit');
      const pickup = await handOver(owner, from, key, 'pickup', {
        allowReturn: true,
      });
      await issue(owner, key, 'pickup', nextWeek());
      await ok(to.confirmCode(shown(key, returnOf(pickup))));
    }

    test('when the key is deposited away from home', async () => {
      await issue(owner, key, 'pickup', nextWeek());
      await handOver(owner, away, key, 'deposit');
      expect(await lastNoticeSaysSo()).toBe(true);
    });

    test('when it is returned away from home', async () => {
      await stay(home, away);
      expect(await lastNoticeSaysSo()).toBe(true);
    });

    test('when it comes home, having left another partner', async () => {
      await stay(away, home);
      expect(await lastNoticeSaysSo()).toBe(true);
    });

    test('not when it comes back to the home that it left', async () => {
      await stay(home, home);
      expect(await lastNoticeSaysSo()).toBe(false);
    });

    test('not when none is active', async () => {
      await ok(revoke(owner, await issue(owner, key, 'pickup')));
      await issue(owner, key, 'deposit');
      await handOver(owner, away, key, 'deposit');
      expect(await lastNoticeSaysSo()).toBe(false);
    });
  });
});
