import {
  codeNow,
  confirm,
  handOver,
  issue,
  keyNow,
  lockOut,
  noticesOf,
  ok,
  onBothServers,
  outcome,
  replace,
  returnOf,
  revoke,
  shown,
  validate,
} from './support';

onBothServers((world) => {
  describe('before the pickup, a return code', () => {
    let owner, staff, key, pickup, back;
    beforeEach(async () => {
      ({ owner, staff, key } = await world.keyAtShop());
      pickup = await issue(owner, key, 'pickup', { allowReturn: true });
      back = returnOf(pickup);
    });

    test('is not listed, and can be neither revoked nor replaced', async () => {
      expect(await codeNow(owner, key, back)).toBeUndefined();
      expect(await outcome(revoke(owner, back))).toBe('not_found');
      expect(await outcome(replace(owner, back))).toBe('not_found');
    });

    test('is woken neither by Validate nor by another guest’s pickup', async () => {
      expect(await validate(staff, key, pickup)).toBe('ok');
      await handOver(owner, staff, key, 'pickup', { allowReturn: true });
      expect(await confirm(staff, key, back)).toBe('code_not_yet_valid');
    });

    test.each([
      ['is revoked', () => ok(revoke(owner, pickup))],
      ['is replaced', () => ok(replace(owner, pickup))],
      ['is locked out', () => lockOut(staff, pickup)],
    ])('ends unlisted when its pickup code %s', async (_name, end) => {
      await end();
      expect(await validate(staff, key, back)).toBe('code_revoked');
      expect(await codeNow(owner, key, back)).toBeUndefined();
    });

    test('expires with its pickup code, unlisted and with no notice of its own', async () => {
      await world.pass({ hours: 25 });
      await world.runExpiryJob();
      expect(await validate(staff, key, back)).toBe('code_expired');
      expect(await codeNow(owner, key, back)).toBeUndefined();
      expect(await noticesOf(owner, 'code_expired')).toMatchObject([
        { body: expect.stringContaining('pickup code') },
      ]);
    });
  });

  describe('after the pickup', () => {
    let owner, staff, key, pickup, back;
    beforeEach(async () => {
      ({ owner, staff, key, pickup, back } = await world.keyWithGuest());
    });

    test('the return code is active until the pickup code’s expiry', async () => {
      expect(await codeNow(owner, key, back)).toMatchObject({
        type: 'return',
        status: 'active',
        parentCodeId: pickup.id,
        expiresAt: pickup.expiresAt,
        recipientNickname: 'Cleaner',
      });
      expect(await keyNow(owner, key)).toMatchObject({
        dueBackAt: pickup.expiresAt,
      });
    });

    test('it brings the key to any active partner, and its home stays', async () => {
      const elsewhere = await world.staff();
      expect(await confirm(elsewhere, key, back)).toBe('ok');
      expect(await keyNow(owner, key)).toMatchObject({
        state: 'at_partner',
        dueBackAt: null,
        currentPartner: { id: elsewhere.partner.id },
        homePartner: { id: staff.partner.id },
      });
    });

    test('the owner can revoke it', async () => {
      await ok(revoke(owner, back));
      expect(await confirm(staff, key, back)).toBe('code_revoked');
    });

    test('Pickup, return, then the pickup code again: Code already used', async () => {
      expect(await confirm(staff, key, back)).toBe('ok');
      expect(await confirm(staff, key, pickup)).toBe('code_used');
    });

    test('A stay is extended and the return code has expired: the owner’s deposit code brings the key in', async () => {
      await world.pass({ days: 3 });
      expect(await confirm(staff, key, back)).toBe('code_expired');

      await handOver(owner, staff, key, 'deposit');

      expect(await keyNow(owner, key)).toMatchObject({ state: 'at_partner' });
      expect(await codeNow(owner, key, back)).toMatchObject({
        status: 'expired',
      });
    });

    const byDeposit = () => handOver(owner, staff, key, 'deposit');
    const byHand = () => ok(owner.reclaimKey({ id: key.id }));

    describe.each([
      ['by a deposit code', byDeposit],
      ['by hand', byHand],
    ])('when the key comes back %s', (_name, comeBack) => {
      test('the return code is revoked', async () => {
        await comeBack();
        expect(await validate(staff, key, back)).toBe('code_revoked');
      });

      test('a locked-out return code can no longer be rescued', async () => {
        await lockOut(staff, back);
        await comeBack();
        expect(await codeNow(owner, key, back)).toMatchObject({
          canReplace: false,
        });
        expect(await outcome(replace(owner, back))).toBe('wrong_state');
      });
    });

    test.each([
      [
        'with its return code',
        () => ok(staff.confirmCode(shown(key, back))),
        'code_used',
      ],
      ['with a deposit code', byDeposit, 'code_revoked'],
      ['by hand', () => byHand().then(byDeposit), 'code_revoked'],
    ])(
      'if this stay ends %s, only the next guest’s return code acts in the next',
      async (_name, endStay, refusal) => {
        const next = await issue(owner, key, 'pickup', { allowReturn: true });
        await endStay();

        expect(await confirm(staff, key, next)).toBe('ok');
        expect(await confirm(staff, key, back)).toBe(refusal);
        expect(await confirm(staff, key, returnOf(next))).toBe('ok');
      },
    );
  });
});
