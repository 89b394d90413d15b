import {
  confirm,
  fobsAt,
  freeSlotsAt,
  handOver,
  homedKey,
  invalid,
  isSignedIn,
  issue,
  keysOf,
  movementsOf,
  noticesOf,
  ok,
  onBothServers,
  outcome,
  PASSWORD,
  planOf,
  refused,
  repeat,
  signInAgain,
  signInByLink,
  signUp,
  tryPassword,
} from './support';

const NEW_PASSWORD = 'nine quiet otters';

onBothServers((world) => {
  describe.each([
    [
      'changing the password',
      (person, proof?) =>
        person.changePassword({ password: NEW_PASSWORD, ...proof }),
    ],
    ['deleting the account', (person, proof?) => person.deleteAccount(proof)],
  ])('%s', (_name, act) => {
    test('takes the current password', async () => {
      const person = await signUp(world);
      expect(await refused(act(person))).toEqual(
        invalid('currentPassword', 'Enter'),
      );
      expect(await refused(act(person, { currentPassword: 'wrong' }))).toEqual(
        invalid('currentPassword', 'not your'),
      );
      expect(await outcome(act(person, { currentPassword: PASSWORD }))).toBe(
        'ok',
      );
    });

    test('or a sign-in by link, on this phone, in the last 15 minutes', async () => {
      const { email } = await world.owner();
      const stale = await signInByLink(world, email);
      await world.pass({ minutes: 1 });
      const fresh = await signInByLink(world, email);
      await world.pass({ minutes: 14 });

      expect(await outcome(act(stale))).toBe('invalid');
      expect(await outcome(act(fresh))).toBe('ok');
    });

    test('is no way around the limit on wrong passwords', async () => {
      const person = await signUp(world);
      await repeat(10, () => act(person, { currentPassword: 'wrong' }));
      expect(await outcome(act(person, { currentPassword: PASSWORD }))).toBe(
        'rate_limited',
      );
    });
  });

  describe('a new password', () => {
    test('replaces the old one, and ends the other sessions', async () => {
      const person = await signUp(world);
      const tablet = await signInAgain(world, person);

      await ok(
        person.changePassword({
          password: NEW_PASSWORD,
          currentPassword: PASSWORD,
        }),
      );

      expect(await isSignedIn(person)).toBe(true);
      expect(await isSignedIn(tablet)).toBe(false);
      expect(await tryPassword(world, person, PASSWORD)).toBe(
        'bad_credentials',
      );
      expect(await tryPassword(world, person, NEW_PASSWORD)).toBe('ok');
    });

    test.each([
      ['short', 'at least 12'],
      ['qwerty123456', 'too common'],
    ])('can’t be "%s"', async (password, cause) => {
      const owner = await world.owner();
      expect(await refused(owner.changePassword({ password }))).toEqual(
        invalid('password', cause),
      );
    });
  });

  describe('an owner’s deletion', () => {
    const abandon = (owner) => ok(owner.deleteAccount({ abandonKeys: true }));

    test('first names the keys that are still out', async () => {
      const { owner, staff } = await world.keyWithGuest();
      await handOver(
        owner,
        staff,
        await world.anotherKey(owner, staff, 'Loft'),
        'deposit',
      );
      await world.anotherKey(owner, staff, 'Garage');

      const { error, reason } = await refused(owner.deleteAccount());

      expect(error).toBe('keys_still_out');
      expect(reason).toMatch(/Beach flat, Loft.*neither collect nor return/);
      expect(reason).not.toContain('Garage');
      expect(await keysOf(owner)).toHaveLength(3);
    });

    test('closes every way in', async () => {
      const person = await signUp(world);
      const tablet = await signInAgain(world, person);

      await ok(person.deleteAccount({ currentPassword: PASSWORD }));

      expect(await isSignedIn(person)).toBe(false);
      expect(await isSignedIn(tablet)).toBe(false);
      expect(await tryPassword(world, person, PASSWORD)).toBe(
        'bad_credentials',
      );
      expect(
        await outcome(world.client().redeemLink({ token: person.link })),
      ).toBe('bad_link');
    });

    test('leaves nothing to the next account at that address', async () => {
      const { owner } = await world.keyWithGuest();
      await abandon(owner);

      const next = await signUp(world, owner.email);

      expect(await keysOf(next)).toEqual([]);
      expect(await movementsOf(next)).toEqual([]);
      expect(await noticesOf(next)).toEqual([]);
      expect(await planOf(next)).toMatchObject({
        plan: 'free',
        transactionsUsed: 0,
      });
    });

    test('removes the codes that guests hold', async () => {
      const { owner, staff, key, back } = await world.keyWithGuest();
      const pickup = await issue(owner, key, 'pickup');
      await abandon(owner);
      expect(await confirm(staff, key, back)).toBe('code_unknown');
      expect(await confirm(staff, key, pickup)).toBe('code_unknown');
      expect(await fobsAt(staff)).toEqual([]);
    });

    test('leaves a held fob in its slot and on the counter’s list, marked retired', async () => {
      const { owner, staff } = await world.keyAtShop();
      const [held] = await fobsAt(staff);
      await abandon(owner);
      expect(await fobsAt(staff)).toEqual([{ ...held, retired: true }]);
      expect(await freeSlotsAt(staff)).toBe(29);
    });

    test('spares an archived key’s fob, which may be someone else’s by now', async () => {
      const { owner, staff, key } = await world.keyWithOwner();
      await ok(owner.archiveKey({ id: key.id }));
      await ok(owner.deleteAccount());
      const reused = await homedKey(await world.owner(), staff, key.fobCode);
      expect(reused.fobCode).toBe(key.fobCode);
    });
  });

  test('a staff member’s deletion leaves the owner’s history and the shop’s fobs', async () => {
    const { owner, staff } = await world.keyAtShop();
    const history = await movementsOf(owner);

    await ok(staff.deleteAccount());

    expect(await isSignedIn(staff)).toBe(false);
    expect(await movementsOf(owner)).toEqual(history);
    expect(await fobsAt(await world.staffOf(staff.partner))).toHaveLength(1);
  });
});
