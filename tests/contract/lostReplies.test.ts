import {
  confirm,
  failedAttempts,
  guessBlindly,
  issue,
  keyNow,
  movementsOf,
  noticesOf,
  ok,
  onBothServers,
  outcome,
  planOf,
  repeat,
  returnOf,
  revoke,
  shown,
  showWithWrongFob,
  UNKNOWN_FOB,
} from './support';

onBothServers((world) => {
  let owner, staff, key, pickup, press, wrongPress;
  beforeEach(async () => {
    ({ owner, staff, key } = await world.keyAtShop());
    pickup = await issue(owner, key, 'pickup', { allowReturn: true });
    press = { ...shown(key, pickup), press: 'one-press' };
    wrongPress = { ...press, fobCode: UNKNOWN_FOB };
  });

  test('Confirm commits and its reply is lost; Try again: the same success, one movement', async () => {
    const receipt = await ok(staff.confirmCode(press));

    expect(await ok(staff.confirmCode(press))).toEqual(receipt);

    expect(await movementsOf(owner)).toMatchObject([
      { type: 'pickup' },
      { type: 'deposit' },
    ]);
    expect(await noticesOf(owner, 'pickup')).toHaveLength(1);
    expect(await planOf(owner)).toMatchObject({ transactionsUsed: 2 });
  });

  describe('a confirmed press', () => {
    beforeEach(() => ok(staff.confirmCode(press)));

    test('succeeds again after 24 hours', async () => {
      await world.pass({ hours: 24 });
      expect(await outcome(staff.confirmCode(press))).toBe('ok');
    });

    test('succeeds again past the rate limit', async () => {
      await guessBlindly(staff, 30);
      expect(await confirm(staff, key, pickup)).toBe('rate_limited');
      expect(await outcome(staff.confirmCode(press))).toBe('ok');
    });

    test('succeeds again though the owner has left since', async () => {
      await ok(owner.deleteAccount({ abandonKeys: true }));
      expect(await outcome(staff.confirmCode(press))).toBe('ok');
    });

    test('succeeds again however its code is spelt', async () => {
      const code = pickup.code.toLowerCase();
      expect(await outcome(staff.confirmCode({ ...press, code }))).toBe('ok');
    });

    test('does not move the key again once it has come back', async () => {
      await ok(staff.confirmCode(shown(key, returnOf(pickup))));
      await ok(staff.confirmCode(press));
      expect(await keyNow(owner, key)).toMatchObject({ state: 'at_partner' });
      expect(await movementsOf(owner)).toHaveLength(3);
    });

    test.each([
      [
        'another Idempotency-Key',
        () => staff.confirmCode({ ...press, press: 'another' }),
      ],
      ['no Idempotency-Key', () => staff.confirmCode(shown(key, pickup))],
      ['the other call', () => staff.validateCode(press)],
      [
        'another staff account',
        async () => (await world.staffOf(staff.partner)).confirmCode(press),
      ],
      ['another fob', () => staff.confirmCode(wrongPress)],
    ])('with %s is a new attempt', async (_name, call) => {
      expect(await outcome(call())).toBe('code_used');
    });

    test('with another code is a new hand-over', async () => {
      const receipt = await ok(
        staff.confirmCode({ ...press, code: pickup.returnCode }),
      );
      expect(receipt.action).toBe('return');
      expect(await movementsOf(owner)).toHaveLength(3);
    });
  });

  describe.each(['validateCode', 'confirmCode'])(
    'a refused press of %s',
    (button) => {
      test('counts once, against the code and against the staff account', async () => {
        const outcomes = await repeat(31, () =>
          outcome(staff[button](wrongPress)),
        );
        expect(outcomes).toEqual(Array(31).fill('fob_mismatch'));
        expect(await failedAttempts(owner, key, pickup)).toBe(1);
      });

      test('that was the fifth gets its refusal again, and notifies once', async () => {
        await repeat(4, () => showWithWrongFob(staff, pickup));
        expect(await outcome(staff[button](wrongPress))).toBe('fob_mismatch');
        expect(await outcome(staff[button](wrongPress))).toBe('fob_mismatch');
        expect(await noticesOf(owner, 'failed_attempts')).toHaveLength(1);
      });

      test('that recorded nothing is judged afresh', async () => {
        const early = { ...press, code: pickup.returnCode };
        expect(await outcome(staff[button](early))).toBe('code_not_yet_valid');
        await ok(staff.confirmCode(shown(key, pickup)));
        expect(await outcome(staff[button](early))).toBe('ok');
      });
    },
  );

  test('Try again of a Validate never repeats an OK that no longer holds', async () => {
    await ok(staff.validateCode(press));
    await ok(revoke(owner, pickup));
    expect(await outcome(staff.validateCode(press))).toBe('code_revoked');
  });
});
