import { DateTime } from 'luxon';
import {
  askForCode,
  codeNow,
  confirm,
  handOver,
  idsOf,
  inHours,
  invalid,
  isJustNow,
  issue,
  keyNow,
  keysOf,
  lockOut,
  movementsOf,
  nextWeek,
  noticesOf,
  ok,
  onBothServers,
  outcome,
  refused,
  repeat,
  replace,
  revoke,
  validate,
} from './support';

const EIGHT_CHARACTERS = /^[23456789ABCDEFGHJKMNPQRSTUVWXYZ]{8}$/;

onBothServers((world) => {
  describe('a new code', () => {
    test('has eight characters, and the terms that were asked for', async () => {
      const { owner, key } = await world.keyAtShop();
      const terms = {
        ...nextWeek(),
        allowReturn: true,
        recipientNickname: 'Cleaner',
      };

      const pickup = await issue(owner, key, 'pickup', terms);

      expect(pickup).toMatchObject({
        ...terms,
        type: 'pickup',
        status: 'active',
        failedAttempts: 0,
        parentCodeId: null,
        code: expect.stringMatching(EIGHT_CHARACTERS),
        returnCode: expect.stringMatching(EIGHT_CHARACTERS),
      });
      expect(pickup.returnCode).not.toBe(pickup.code);
    });

    test('by default starts now, for nobody in particular, with no return', async () => {
      const { owner, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');
      expect(pickup).toMatchObject({
        allowReturn: false,
        returnCode: null,
        recipientNickname: null,
      });
      expect(isJustNow(pickup.validFrom)).toBe(true);
    });

    test('is never shown again', async () => {
      const { owner, staff, key, pickup, back } = await world.keyWithGuest();
      const unused = await issue(owner, key, 'deposit');
      await lockOut(staff, back);

      const replies = JSON.stringify([
        await keysOf(owner),
        await keyNow(owner, key),
        await movementsOf(owner),
        await noticesOf(owner),
        await ok(revoke(owner, unused)),
      ]);
      for (const { code } of [pickup, back, unused])
        expect(replies).not.toContain(code);
    });

    test.each([
      [
        'a return code',
        { type: 'return' },
        invalid('type', 'pickup or deposit'),
      ],
      [
        'a deposit that allows a return',
        { type: 'deposit', allowReturn: true },
        invalid('allowReturn', 'pickup'),
      ],
      [
        'valid at once because its start was misspelt',
        { valid_from: inHours(20) },
        invalid('body', 'valid_from'),
      ],
    ])('can’t be %s', async (_name, terms, refusal) => {
      const { owner, key } = await world.keyWithOwner();
      expect(await refused(askForCode(owner, key, terms))).toEqual(refusal);
    });
  });

  describe('the window', () => {
    let owner, staff, key;
    beforeEach(async () => {
      ({ owner, staff, key } = await world.keyAtShop());
    });

    test('opens at validFrom and closes at expiresAt', async () => {
      const pickup = await issue(owner, key, 'pickup', {
        validFrom: inHours(1),
        expiresAt: inHours(2),
      });
      const after = async (minutes) => {
        await world.pass({ minutes });
        return validate(staff, key, pickup);
      };
      expect(await after(59)).toBe('code_not_yet_valid');
      expect(await after(1)).toBe('ok');
      expect(await after(59)).toBe('ok');
      expect(await after(1)).toBe('code_expired');
    });

    test('The expiry job is stopped; a code is shown one second after its expiry: Code expired', async () => {
      const pickup = await issue(owner, key, 'pickup', {
        expiresAt: inHours(1),
      });
      await world.pass({ hours: 1, seconds: 1 });
      expect(await confirm(staff, key, pickup)).toBe('code_expired');
      expect(await codeNow(owner, key, pickup)).toMatchObject({
        status: 'expired',
      });
    });

    test('Valid from 14:00, submitted at 14:03: created', async () => {
      const validFrom = inHours(-3 / 60);
      const pickup = await issue(owner, key, 'pickup', { validFrom });
      expect(pickup.validFrom).toBe(validFrom);
      expect(await confirm(staff, key, pickup)).toBe('ok');
    });

    test('comes in with any offset, and goes out in UTC', async () => {
      const window = nextWeek();
      const inZone = (time, zone) => DateTime.fromISO(time, { zone }).toISO();
      const pickup = await issue(owner, key, 'pickup', {
        validFrom: inZone(window.validFrom, 'America/New_York'),
        expiresAt: inZone(window.expiresAt, 'Asia/Kathmandu'),
      });
      expect(pickup).toMatchObject(window);
    });

    test('may end 30 days from now', async () => {
      const expiresAt = inHours(30 * 24 - 0.01);
      expect(await outcome(askForCode(owner, key, { expiresAt }))).toBe('ok');
    });

    test.each([
      ['in the past', -2, -1, 'future'],
      ['before it starts', 2, 1, 'after the start'],
      ['as it starts', 2, 2, 'after the start'],
      ['over 30 days from now', 29 * 24, 30 * 24 + 0.1, '30 days'],
    ])('can’t end %s', async (_name, from, until, cause) => {
      const terms = { expiresAt: inHours(until), validFrom: inHours(from) };
      expect(await refused(askForCode(owner, key, terms))).toEqual(
        invalid('expiresAt', cause),
      );
    });
  });

  describe('a code may be made', () => {
    test.each(['keyWithOwner', 'keyAtShop', 'keyWithGuest'])(
      'whatever the state: %s',
      async (stage) => {
        const { owner, key } = await world[stage]();
        expect(await outcome(askForCode(owner, key, { type: 'pickup' }))).toBe(
          'ok',
        );
        expect(await outcome(askForCode(owner, key, { type: 'deposit' }))).toBe(
          'ok',
        );
      },
    );

    test('not before the key has a partner', async () => {
      const owner = await world.owner();
      const key = await ok(
        owner.addKey({ label: 'Garage', fobCode: await world.fob() }),
      );
      expect(await outcome(askForCode(owner, key))).toBe('no_partner');
    });

    test('with an inactive partner only while it holds the key', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      await world.updatePartner(staff.partner, { active: false });
      await handOver(owner, staff, key, 'pickup');
      expect(await outcome(askForCode(owner, key))).toBe('no_partner');
    });

    test('until the key has 100 active ones, dormant ones aside', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const lockedOut = await issue(owner, key, 'pickup');
      await lockOut(staff, lockedOut);
      const [first, second] = await repeat(100, (index) =>
        issue(owner, key, 'pickup', { allowReturn: index < 5 }),
      );

      expect(await outcome(askForCode(owner, key))).toBe('too_many_codes');
      expect(await outcome(replace(owner, lockedOut))).toBe('too_many_codes');
      expect(await outcome(replace(owner, first))).toBe('ok');

      await ok(revoke(owner, second));
      expect(await outcome(askForCode(owner, key))).toBe('ok');
    });
  });

  describe('a key lists', () => {
    const endCodes = (owner, key, count) =>
      repeat(count, async () =>
        ok(revoke(owner, await issue(owner, key, 'pickup'))),
      );

    test('its active codes, soonest first, then the 20 latest others', async () => {
      const { owner, key } = await world.keyWithOwner();
      const later = await issue(owner, key, 'pickup', nextWeek());
      const sooner = await issue(owner, key, 'deposit');
      const ended = await endCodes(owner, key, 22);

      const { codes } = await keyNow(owner, key);
      expect(idsOf(codes)).toEqual(
        idsOf([sooner, later, ...ended.slice(2).reverse()]),
      );
    });

    test('a code that locked its guest out, however old it is', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const old = await issue(owner, key, 'pickup');
      await endCodes(owner, key, 20);
      await lockOut(staff, old);

      const { codes } = await keyNow(owner, key);
      expect(codes).toHaveLength(20);
      expect(codes[0]).toMatchObject({ id: old.id, canReplace: true });
    });
  });
});
