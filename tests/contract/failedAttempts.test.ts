import {
  codeNow,
  confirm,
  failedAttempts,
  fobsAt,
  guessBlindly,
  inHours,
  issue,
  nextWeek,
  noticesOf,
  ok,
  onBothServers,
  repeat,
  returnOf,
  shown,
  showWithWrongFob,
  UNKNOWN_FOB,
  validate,
} from './support';

onBothServers((world) => {
  const guess = (staff, key, nth = 0) =>
    validate(staff, key, { code: `ZZZZZZZ${nth + 2}` });

  describe('a wrong fob', () => {
    test('counts every time, at any counter, and only against the code shown', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const [pickup, sibling] = await repeat(2, () =>
        issue(owner, key, 'pickup'),
      );
      const scanned = await world.anotherKey(owner, staff);
      const ofScanned = await issue(owner, scanned, 'deposit');

      await validate(staff, scanned, pickup);
      await validate(staff, scanned, pickup);
      await confirm(await world.staff(), scanned, pickup);

      expect(await failedAttempts(owner, key, pickup)).toBe(3);
      expect(await failedAttempts(owner, key, sibling)).toBe(0);
      expect(await failedAttempts(owner, scanned, ofScanned)).toBe(0);
    });

    test('four times leaves the code working and the owner undisturbed', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');
      await repeat(4, () => showWithWrongFob(staff, pickup));
      expect(await confirm(staff, key, pickup)).toBe('ok');
      expect(await noticesOf(owner, 'failed_attempts')).toEqual([]);
    });

    test('the fifth time gets its ordinary refusal, revokes the code and notifies once', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');

      expect(await repeat(6, () => showWithWrongFob(staff, pickup))).toEqual([
        ...Array(5).fill('fob_mismatch'),
        'code_revoked',
      ]);

      expect(await confirm(staff, key, pickup)).toBe('code_revoked');
      expect(await codeNow(owner, key, pickup)).toMatchObject({
        status: 'revoked',
        failedAttempts: 5,
      });
      expect(await noticesOf(owner, 'failed_attempts')).toMatchObject([
        { keyId: key.id, body: expect.stringContaining('5 failed attempts') },
      ]);
    });
  });

  describe('an unknown code', () => {
    test('counts against each code that would pass for this fob, here and now', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const neighbour = await world.anotherKey(owner, staff);
      const [first, second] = await repeat(2, () =>
        issue(owner, key, 'pickup'),
      );
      const ranOut = await issue(owner, key, 'pickup', {
        expiresAt: inHours(1),
      });
      const upcoming = await issue(owner, key, 'pickup', nextWeek());
      const deposit = await issue(owner, key, 'deposit');
      const ofNeighbour = await issue(owner, neighbour, 'deposit');
      await world.pass({ hours: 2 });

      expect(await guess(staff, key)).toBe('code_unknown');

      expect(await failedAttempts(owner, key, first)).toBe(1);
      expect(await failedAttempts(owner, key, second)).toBe(1);
      expect(await failedAttempts(owner, key, ranOut)).toBe(0);
      expect(await failedAttempts(owner, key, upcoming)).toBe(0);
      expect(await failedAttempts(owner, key, deposit)).toBe(0);
      expect(await failedAttempts(owner, neighbour, ofNeighbour)).toBe(0);
    });

    test('does not count against a pickup at another shop', async () => {
      const { owner, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');
      expect(await guess(await world.staff(), key)).toBe('code_unknown');
      expect(await failedAttempts(owner, key, pickup)).toBe(0);
    });

    test('counts against a return code only once that is active', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup', { allowReturn: true });
      await guess(staff, key, 0);
      await ok(staff.confirmCode(shown(key, pickup)));
      await guess(await world.staff(), key, 1);
      expect(await failedAttempts(owner, key, returnOf(pickup))).toBe(1);
    });

    test('gets the same refusal whether or not the fob is known', async () => {
      const staff = await world.staff();
      expect(await guess(staff, { fobCode: UNKNOWN_FOB })).toBe('code_unknown');
      expect(await guess(staff, { fobCode: await world.fob() })).toBe(
        'code_unknown',
      );
    });

    test('is one guess however often, and by whomever, it is typed', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');

      await repeat(6, (index) => guess(staff, key, index % 2));
      await confirm(await world.staffOf(staff.partner), key, {
        code: 'zzzz zzz2',
      });

      expect(await failedAttempts(owner, key, pickup)).toBe(2);
    });

    test('five different ones revoke every code that they counted against', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const [first, second] = await repeat(2, () =>
        issue(owner, key, 'pickup'),
      );

      expect(await repeat(5, (nth) => guess(staff, key, nth))).toEqual(
        Array(5).fill('code_unknown'),
      );

      expect(await validate(staff, key, first)).toBe('code_revoked');
      expect(await validate(staff, key, second)).toBe('code_revoked');
      expect(await noticesOf(owner, 'failed_attempts')).toHaveLength(2);
    });

    test('adds up with wrong fobs', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');
      await repeat(3, (nth) => guess(staff, key, nth));
      await repeat(2, () => showWithWrongFob(staff, pickup));
      expect(await validate(staff, key, pickup)).toBe('code_revoked');
    });
  });

  describe('a staff account', () => {
    let owner, staff, key, pickup;
    beforeEach(async () => {
      ({ owner, staff, key } = await world.keyAtShop());
      pickup = await issue(owner, key, 'pickup');
    });

    test('gets 429 from both calls after 30 failed attempts of either kind', async () => {
      await guessBlindly(staff, 29);
      expect(await validate(staff, key, pickup)).toBe('ok');
      expect(await showWithWrongFob(staff, pickup)).toBe('fob_mismatch');

      expect(await validate(staff, key, pickup)).toBe('rate_limited');
      expect(await confirm(staff, key, pickup)).toBe('rate_limited');
    });

    test('is paused only for the rest of that minute', async () => {
      await guessBlindly(staff, 1);
      await world.pass({ seconds: 20 });
      await guessBlindly(staff, 29);

      const { headers } = await staff.validateCode(shown(key, pickup));
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(40);

      await world.pass({ seconds: 40 });
      expect(await confirm(staff, key, pickup)).toBe('ok');
    });

    test('harms no code while it is paused, and holds up no colleague', async () => {
      await guessBlindly(staff, 30);
      expect(await showWithWrongFob(staff, pickup)).toBe('rate_limited');
      expect(await guess(staff, key)).toBe('rate_limited');

      expect(await failedAttempts(owner, key, pickup)).toBe(0);
      expect(await fobsAt(staff)).toHaveLength(1);
      expect(
        await confirm(await world.staffOf(staff.partner), key, pickup),
      ).toBe('ok');
    });

    test('is not paused by failures in different minutes', async () => {
      await guessBlindly(staff, 20);
      await world.pass({ seconds: 61 });
      await guessBlindly(staff, 20);
      expect(await validate(staff, key, pickup)).toBe('ok');
    });

    test('is not paused by refusals that are no failed attempts', async () => {
      const early = await issue(owner, key, 'pickup', nextWeek());
      await repeat(30, () => validate(staff, key, early));
      await repeat(30, () => validate(staff, key, { code: 'OOOO' }));
      expect(await validate(staff, key, pickup)).toBe('ok');
    });
  });
});
