import { randomUUID } from 'node:crypto';
import {
  askForCode,
  confirm,
  handOver,
  homedKey,
  invalid,
  issue,
  keyNow,
  keysOf,
  lockOut,
  movementsOf,
  noticesOf,
  ok,
  onBothServers,
  outcome,
  planOf,
  refused,
  replace,
  returnOf,
  UNKNOWN_FOB,
  validate,
} from './support';

onBothServers((world) => {
  const link = (owner, fobCode, label = 'Garage') =>
    owner.addKey({ label, fobCode });
  const reclaim = (owner, { id }) => owner.reclaimKey({ id });
  const archive = (owner, { id }) => owner.archiveKey({ id });

  describe('adding a key', () => {
    test('the first is with its owner, and is the free key', async () => {
      const owner = await world.owner({ plan: 'free' });
      const fobCode = await world.fob();
      expect(await keysOf(owner)).toEqual([]);

      const key = await ok(link(owner, fobCode.toLowerCase(), ' Beach  flat '));

      expect(key).toMatchObject({
        label: 'Beach flat',
        fobCode,
        state: 'with_owner',
        isFreeKey: true,
        homePartner: null,
        currentPartner: null,
      });
      expect(await keysOf(owner)).toEqual([key]);
      expect(await keyNow(owner, key)).toEqual({ ...key, codes: [] });
    });

    test('its label has 1 to 40 characters', async () => {
      const owner = await world.owner();
      const fobCode = await world.fob();
      expect(await refused(link(owner, fobCode, ' '))).toEqual(
        invalid('label', 'Enter'),
      );
      expect(await refused(link(owner, fobCode, 'a'.repeat(41)))).toEqual(
        invalid('label', '40'),
      );
      expect(await outcome(link(owner, fobCode, '🔑'.repeat(40)))).toBe('ok');
    });

    test('an unknown, linked or retired fob is refused, each in its own words', async () => {
      const owner = await world.owner();
      const { owner: other, key } = await world.keyWithOwner();

      const unknown = await refused(link(owner, UNKNOWN_FOB));
      const linked = await refused(link(owner, key.fobCode));
      await ok(other.deleteAccount());
      const retired = await refused(link(owner, key.fobCode));

      expect([unknown, linked, retired]).toEqual([
        {
          error: 'fob_unknown',
          reason: expect.stringContaining('not a known'),
        },
        {
          error: 'fob_linked',
          reason: expect.stringContaining('already linked'),
        },
        { error: 'fob_retired', reason: expect.stringContaining('retired') },
      ]);
      expect(await keysOf(owner)).toEqual([]);
    });
  });

  describe('changing a key', () => {
    test('its label and its home change independently', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const { id } = key;
      const newHome = await world.partner();

      expect(await ok(owner.updateKey({ id, label: 'Loft' }))).toMatchObject({
        label: 'Loft',
        homePartner: { id: staff.partner.id },
      });
      expect(
        await ok(owner.updateKey({ id, homePartnerId: newHome.id })),
      ).toMatchObject({
        label: 'Loft',
        homePartner: { id: newHome.id },
        currentPartner: { id: staff.partner.id },
      });
    });

    test('its home must be an active partner, or nothing changes', async () => {
      const { owner, key } = await world.keyWithOwner();
      const closed = await world.partner({ active: false });
      const moveTo = (homePartnerId) =>
        outcome(owner.updateKey({ id: key.id, label: 'Loft', homePartnerId }));

      expect(await moveTo(randomUUID())).toBe('not_found');
      expect(await moveTo(closed.id)).toBe('partner_inactive');
      expect(await keysOf(owner)).toEqual([key]);
    });
  });

  describe('I have this key', () => {
    test('sets a collected key back to its owner, and is no movement', async () => {
      const { owner, key } = await world.keyWithGuest();
      expect(await ok(reclaim(owner, key))).toMatchObject({
        state: 'with_owner',
        dueBackAt: null,
      });
      expect(await movementsOf(owner)).toHaveLength(2);
      expect(await noticesOf(owner)).toHaveLength(2);
      expect(await planOf(owner)).toMatchObject({
        transactionsUsed: 2,
        transactionsHeld: 0,
      });
    });

    test.each(['keyWithOwner', 'keyAtShop'])(
      'is refused for a %s',
      async (stage) => {
        const { owner, key } = await world[stage]();
        expect(await outcome(reclaim(owner, key))).toBe('wrong_state');
      },
    );
  });

  describe('archiving', () => {
    test.each(['keyAtShop', 'keyWithGuest'])(
      'is refused for a %s',
      async (stage) => {
        const { owner, key } = await world[stage]();
        expect(await outcome(archive(owner, key))).toBe('wrong_state');
      },
    );

    test('moves the key to the archived list, and keeps its history', async () => {
      const { owner, key } = await world.keyWithGuest();
      const history = await movementsOf(owner);
      await ok(reclaim(owner, key));

      const archived = await ok(archive(owner, key));

      expect(archived).toMatchObject({ state: 'archived', isFreeKey: false });
      expect(await keysOf(owner)).toEqual([]);
      expect(await keysOf(owner, { archived: true })).toEqual([archived]);
      expect(await movementsOf(owner, { keyId: key.id })).toEqual(history);
    });

    test('revokes the key’s codes, beyond rescue', async () => {
      const { owner, staff, key } = await world.keyWithOwner();
      const pickup = await issue(owner, key, 'pickup', { allowReturn: true });
      const lockedOut = await issue(owner, key, 'deposit');
      await lockOut(staff, lockedOut);

      await ok(archive(owner, key));

      expect(await validate(staff, key, pickup)).toBe('code_revoked');
      expect(await validate(staff, key, returnOf(pickup))).toBe('code_revoked');
      expect(await outcome(replace(owner, lockedOut))).toBe('wrong_state');
    });

    test('is final', async () => {
      const { owner, key } = await world.keyWithOwner();
      await ok(archive(owner, key));
      expect(await outcome(askForCode(owner, key))).toBe('wrong_state');
      expect(await outcome(reclaim(owner, key))).toBe('wrong_state');
      expect(await outcome(archive(owner, key))).toBe('wrong_state');
      expect(
        await outcome(owner.updateKey({ id: key.id, label: 'Loft' })),
      ).toBe('wrong_state');
    });

    test('frees the key’s place in the plan', async () => {
      const { owner, key } = await world.keyWithOwner({ plan: 'free' });
      await ok(archive(owner, key));
      expect(await outcome(link(owner, await world.fob()))).toBe('ok');
    });

    test('frees the fob for a key that inherits nothing', async () => {
      const { owner, staff, key } = await world.keyWithOwner();
      const oldPickup = await issue(owner, key, 'pickup');
      await ok(archive(owner, key));

      const next = await world.owner();
      const reused = await homedKey(next, staff, key.fobCode);
      await handOver(next, staff, reused, 'deposit');

      expect(await confirm(staff, reused, oldPickup)).toBe('code_revoked');
      expect((await keyNow(next, reused)).codes).toHaveLength(1);
      expect(await movementsOf(owner)).toEqual([]);
    });

    test('passes the free key on to the oldest that is left', async () => {
      const { owner, staff, key } = await world.keyWithOwner();
      await world.anotherKey(owner, staff, 'Second');
      await world.anotherKey(owner, staff, 'A third');

      await ok(archive(owner, key));

      expect(await keysOf(owner)).toMatchObject([
        { label: 'Second', isFreeKey: true },
        { label: 'A third', isFreeKey: false },
      ]);
    });
  });
});
