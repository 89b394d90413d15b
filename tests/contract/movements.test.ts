import {
  handOver,
  invalid,
  movementsOf,
  ok,
  onBothServers,
  outcome,
  refused,
  repeat,
  shown,
} from './support';

onBothServers((world) => {
  test('a movement says which key went where, when and with whom', async () => {
    const { owner, key, back } = await world.keyWithGuest();
    const kiosk = await world.staff({ name: 'Harbour Kiosk' });
    const { at } = await ok(kiosk.confirmCode(shown(key, back)));
    await ok(owner.updateKey({ id: key.id, label: 'Loft' }));

    expect(await movementsOf(owner)).toMatchObject([
      {
        type: 'return',
        keyId: key.id,
        keyLabel: 'Loft',
        partnerId: kiosk.partner.id,
        partnerName: 'Harbour Kiosk',
        recipientNickname: 'Cleaner',
        at,
      },
      {
        type: 'pickup',
        partnerName: 'Café Aurora',
        recipientNickname: 'Cleaner',
      },
      { type: 'deposit', partnerName: 'Café Aurora', recipientNickname: null },
    ]);
  });

  describe('of 52 movements of two keys', () => {
    let owner, keys, all;
    beforeAll(async () => {
      const staff = await world.staff();
      owner = await world.owner();
      keys = await repeat(2, () => world.anotherKey(owner, staff));
      await repeat(26, async (round) => {
        for (const key of keys) {
          await handOver(owner, staff, key, round % 2 ? 'pickup' : 'deposit');
        }
        await world.pass({ hours: 1 });
      });
      all = await movementsOf(owner, { limit: 200 });
    });

    async function pagesOf(filter) {
      const { movements, nextCursor: cursor } = await ok(
        owner.listMovements(filter),
      );
      return cursor
        ? [movements, ...(await pagesOf({ ...filter, cursor }))]
        : [movements];
    }

    test('the newest comes first', () => {
      const times = all.map(({ at }) => at);
      expect(times).toHaveLength(52);
      expect(times).toEqual(times.toSorted().reverse());
    });

    test('a page holds 50, and the cursor leads to the rest', async () => {
      expect(await pagesOf({})).toEqual([all.slice(0, 50), all.slice(50)]);
    });

    test('a last page that is full has no cursor', async () => {
      expect(await pagesOf({ limit: 26 })).toEqual([
        all.slice(0, 26),
        all.slice(26),
      ]);
    });

    test.each([0, 201])('a limit of %i is refused', async (limit) => {
      expect(await refused(owner.listMovements({ limit }))).toEqual(
        invalid('limit', '1 to 200'),
      );
    });

    test('keyId leaves one key’s', async () => {
      const keyId = keys[0].id;
      expect(await movementsOf(owner, { keyId })).toEqual(
        all.filter((each) => each.keyId === keyId),
      );
    });

    // Each odd place holds the first movement of a round, an hour after the last.
    test('from is included, and to is not', async () => {
      const [from, to] = [all[9].at, all[3].at];
      expect(await movementsOf(owner, { from })).toEqual(all.slice(0, 10));
      expect(await movementsOf(owner, { to })).toEqual(all.slice(4));
      expect(await movementsOf(owner, { from, to })).toEqual(all.slice(4, 10));
    });

    test('filters hold from page to page', async () => {
      const filter = {
        keyId: keys[0].id,
        from: all[9].at,
        to: all[3].at,
        limit: 2,
      };
      expect(await pagesOf(filter)).toEqual([[all[5], all[7]], [all[9]]]);
    });

    test('another owner sees none', async () => {
      const other = await world.owner();
      expect(await ok(other.listMovements())).toEqual({
        movements: [],
        nextCursor: null,
      });
      expect(await outcome(other.listMovements({ keyId: keys[0].id }))).toBe(
        'not_found',
      );
    });
  });

  test('a hand-over between two pages neither repeats nor hides a movement', async () => {
    const { owner, staff, key, back } = await world.keyWithGuest();
    const { nextCursor: cursor } = await ok(owner.listMovements({ limit: 1 }));
    await ok(staff.confirmCode(shown(key, back)));
    expect(await movementsOf(owner, { cursor })).toMatchObject([
      { type: 'deposit' },
    ]);
  });
});
