import {
  codeNow,
  confirm,
  issue,
  lockOut,
  ok,
  onBothServers,
  outcome,
  planOf,
  replace,
  returnOf,
  revoke,
  shown,
  showWithWrongFob,
  validate,
} from './support';

onBothServers((world) => {
  let owner, staff, key, pickup;
  beforeEach(async () => {
    ({ owner, staff, key } = await world.keyAtShop());
    pickup = await issue(owner, key, 'pickup', {
      allowReturn: true,
      recipientNickname: 'Cleaner',
    });
  });

  describe.each([
    ['Revoke', revoke],
    ['Replace', replace],
  ])('%s is refused', (_name, act) => {
    test('for a used code, whose return code stays good', async () => {
      await ok(staff.confirmCode(shown(key, pickup)));
      expect(await outcome(act(owner, pickup))).toBe('wrong_state');
      expect(await validate(staff, key, returnOf(pickup))).toBe('ok');
    });

    test('for an expired code', async () => {
      await world.pass({ hours: 25 });
      expect(await outcome(act(owner, pickup))).toBe('wrong_state');
    });

    test('for someone else’s code', async () => {
      expect(await outcome(act(await world.owner(), pickup))).toBe('not_found');
      expect(await validate(staff, key, pickup)).toBe('ok');
    });
  });

  describe('Revoke', () => {
    test('ends that code alone, and may be repeated', async () => {
      const sibling = await issue(owner, key, 'pickup');

      const revoked = await ok(revoke(owner, pickup));

      expect(revoked).toMatchObject({
        id: pickup.id,
        status: 'revoked',
        canReplace: false,
      });
      expect(await ok(revoke(owner, pickup))).toEqual(revoked);
      expect(await validate(staff, key, sibling)).toBe('ok');
    });

    test('can’t be undone by Replace', async () => {
      await ok(revoke(owner, pickup));
      expect(await outcome(replace(owner, pickup))).toBe('wrong_state');
    });
  });

  describe('Replace', () => {
    test('gives new characters and a clean record, on the same terms', async () => {
      await showWithWrongFob(staff, pickup);

      const fresh = await ok(replace(owner, pickup));

      expect(fresh).toMatchObject({
        type: 'pickup',
        status: 'active',
        validFrom: pickup.validFrom,
        expiresAt: pickup.expiresAt,
        recipientNickname: 'Cleaner',
        failedAttempts: 0,
      });
      expect(await confirm(staff, key, pickup)).toBe('code_revoked');
      expect(await confirm(staff, key, fresh)).toBe('ok');
    });

    test('gives a pickup its return code anew', async () => {
      const fresh = await ok(replace(owner, pickup));
      await ok(staff.confirmCode(shown(key, fresh)));
      expect(await confirm(staff, key, returnOf(pickup))).toBe('code_revoked');
      expect(await confirm(staff, key, returnOf(fresh))).toBe('ok');
    });

    test('keeps a return code’s type and parent', async () => {
      await ok(staff.confirmCode(shown(key, pickup)));

      const fresh = await ok(replace(owner, returnOf(pickup)));

      expect(fresh).toMatchObject({
        type: 'return',
        parentCodeId: pickup.id,
        expiresAt: pickup.expiresAt,
        returnCode: null,
      });
      expect(await confirm(staff, key, returnOf(pickup))).toBe('code_revoked');
      expect(await confirm(staff, key, fresh)).toBe('ok');
    });

    test.each([
      ['is past due', { status: 'past_due' }],
      ['is used up', { transactionsUsed: 300 }],
    ])(
      'works, and holds nothing more, when the plan %s',
      async (_name, subscription) => {
        await world.setPlan(owner, subscription);
        expect(await outcome(replace(owner, pickup))).toBe('ok');
        expect(await planOf(owner)).toMatchObject({ transactionsHeld: 2 });
      },
    );

    test('works once on each code', async () => {
      const fresh = await ok(replace(owner, pickup));
      expect(await outcome(replace(owner, pickup))).toBe('wrong_state');
      expect(await outcome(replace(owner, fresh))).toBe('ok');
    });

    test('rescues a locked-out return code', async () => {
      await ok(staff.confirmCode(shown(key, pickup)));
      await lockOut(staff, returnOf(pickup));
      const fresh = await ok(replace(owner, returnOf(pickup)));
      expect(await confirm(staff, key, fresh)).toBe('ok');
    });
  });

  describe('a code that failed attempts revoked', () => {
    beforeEach(() => lockOut(staff, pickup));

    test('is rescued with its return code', async () => {
      const fresh = await ok(replace(owner, pickup));
      expect(await confirm(staff, key, fresh)).toBe('ok');
      expect(await confirm(staff, key, returnOf(fresh))).toBe('ok');
    });

    test.each([
      ['has been rescued once', () => ok(replace(owner, pickup))],
      ['has been revoked by its owner too', () => ok(revoke(owner, pickup))],
      ['has expired', () => world.pass({ hours: 25 })],
    ])('can be rescued until it %s', async (_name, end) => {
      expect(await codeNow(owner, key, pickup)).toMatchObject({
        canReplace: true,
      });
      await end();
      expect(await codeNow(owner, key, pickup)).toMatchObject({
        status: 'revoked',
        canReplace: false,
      });
      expect(await outcome(replace(owner, pickup))).toBe('wrong_state');
    });
  });
});
