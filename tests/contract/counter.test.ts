import {
  confirm,
  failedAttempts,
  fobsAt,
  freeSlotsAt,
  handOver,
  invalid,
  issue,
  keyNow,
  movementsOf,
  noticesOf,
  ok,
  onBothServers,
  planOf,
  refused,
  repeat,
  revoke,
  shown,
  validate,
} from './support';

onBothServers((world) => {
  describe('Validate looks, Confirm spends', () => {
    test('Validate, Cancel, validate: still active, no movement', async () => {
      const { owner, staff, key } = await world.keyWithOwner();
      const deposit = await issue(owner, key, 'deposit');

      expect(await validate(staff, key, deposit)).toBe('ok');
      expect(await validate(staff, key, deposit)).toBe('ok');

      expect(await keyNow(owner, key)).toMatchObject({
        state: 'with_owner',
        codes: [{ status: 'active' }],
      });
      expect(await movementsOf(owner)).toEqual([]);
      expect(await noticesOf(owner)).toEqual([]);
      expect(await planOf(owner)).toMatchObject({ transactionsUsed: 0 });
    });

    test('Confirm alone spends the code, moves the key, records, counts and notifies', async () => {
      const { owner, staff, key } = await world.keyWithOwner();
      const deposit = await issue(owner, key, 'deposit');

      const { at } = await ok(staff.confirmCode(shown(key, deposit)));

      expect(await keyNow(owner, key)).toMatchObject({
        state: 'at_partner',
        stateSince: at,
        currentPartner: { id: staff.partner.id },
        codes: [{ status: 'used', canReplace: false }],
      });
      expect(await movementsOf(owner)).toMatchObject([{ type: 'deposit', at }]);
      expect(await noticesOf(owner)).toMatchObject([{ event: 'deposit', at }]);
      expect(await planOf(owner)).toMatchObject({ transactionsUsed: 1 });
    });

    test('a pickup leaves the key with the recipient', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      await handOver(owner, staff, key, 'pickup');
      expect(await keyNow(owner, key)).toMatchObject({
        state: 'with_recipient',
        currentPartner: null,
        dueBackAt: null,
      });
    });

    test('Confirm judges afresh', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');
      expect(await validate(staff, key, pickup)).toBe('ok');
      await ok(revoke(owner, pickup));
      expect(await confirm(staff, key, pickup)).toBe('code_revoked');
    });

    test('a code that the wrong shop turned away, however often, works at the right one', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const pickup = await issue(owner, key, 'pickup');
      const elsewhere = await world.staff();
      await repeat(6, () => confirm(elsewhere, key, pickup));
      expect(await confirm(staff, key, pickup)).toBe('ok');
    });
  });

  describe('as people type', () => {
    const inHalves = (code, between) =>
      code.slice(0, 4) + between + code.slice(4);
    const fullWidth = (text) =>
      text.replace(/./g, (each) =>
        String.fromCharCode(each.charCodeAt(0) + 0xfee0),
      );

    test.each([
      [
        '" t7mk 4wq9 " for T7MK4WQ9',
        'code',
        (code) => ` ${inHalves(code.toLowerCase(), ' ')} `,
      ],
      ['a code with a dash', 'code', (code) => inHalves(code, '-')],
      ['a code with a long dash', 'code', (code) => inHalves(code, ' – ')],
      ['a code in full-width characters', 'code', fullWidth],
      ['a fob code in lower case', 'fobCode', (fob) => fob.toLowerCase()],
      ['a fob code with spaces', 'fobCode', (fob) => fob.replaceAll('-', ' ')],
      ['a fob code in one piece', 'fobCode', (fob) => fob.replaceAll('-', '')],
      ['a fob code without its KG', 'fobCode', (fob) => fob.slice(3)],
      ['a fob code in full-width characters', 'fobCode', fullWidth],
    ])('%s: matches', async (_name, field, retype) => {
      const { owner, staff, key } = await world.keyWithOwner();
      const exact = shown(key, await issue(owner, key, 'deposit'));
      const typed = { ...exact, [field]: retype(exact[field]) };
      expect(await ok(staff.validateCode(typed))).toEqual({
        fobCode: key.fobCode,
        action: 'deposit',
      });
    });

    test.each([
      ['a single space', 'code', ' ', '8 characters'],
      ['a short code', 'code', 'T7MK4WQ', '8 characters'],
      ['a long code', 'code', 'T7MK4WQ99', '8 characters'],
      ['a code with a sign', 'code', 'T7MK4WQ?', 'only the letters'],
      ...[...'0O1IL'].map((stray) => [
        `a code with ${stray}`,
        'code',
        `T7MK4WQ${stray}`,
        'Codes never contain 0, O, 1, I or L',
      ]),
      ['an unfinished fob code', 'fobCode', 'KG-7HQ2-M4', '8 characters'],
      ['a fob code with O', 'fobCode', 'KG-7HO2-M4RD', 'never contain'],
    ])('%s: malformed, and not counted', async (_name, field, typed, cause) => {
      const { owner, staff, key } = await world.keyWithOwner();
      const deposit = await issue(owner, key, 'deposit');
      const entered = { ...shown(key, deposit), [field]: typed };
      expect(await refused(staff.confirmCode(entered))).toEqual(
        invalid(field, cause),
      );
      expect(await failedAttempts(owner, key, deposit)).toBe(0);
    });
  });

  describe('the fobs held', () => {
    test('are this shop’s alone, in order, until they are collected', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      const others = await repeat(3, () => world.anotherKey(owner, staff));
      for (const other of others)
        await handOver(owner, staff, other, 'deposit');
      await world.keyAtShop();
      expect(await freeSlotsAt(staff)).toBe(26);

      await handOver(owner, staff, key, 'pickup');

      const fobCodes = (rows) => rows.map(({ fobCode }) => fobCode);
      const colleague = await world.staffOf(staff.partner);
      expect(fobCodes(await fobsAt(colleague))).toEqual(
        fobCodes(others).sort(),
      );
      expect(await freeSlotsAt(staff)).toBe(27);
    });

    test('a pickup frees the last slot for the next deposit', async () => {
      const { owner, staff, key } = await world.keyAtShop();
      await world.updatePartner(staff.partner, { capacity: 1 });
      const waiting = await world.anotherKey(owner, staff);
      const deposit = await issue(owner, waiting, 'deposit');
      expect(await confirm(staff, waiting, deposit)).toBe('partner_full');

      await handOver(owner, staff, key, 'pickup');
      expect(await confirm(staff, waiting, deposit)).toBe('ok');
    });

    test('a return to a full shop never shows free slots below 0', async () => {
      const { owner, staff, key, back } = await world.keyWithGuest();
      await world.updatePartner(staff.partner, { capacity: 1 });
      await handOver(
        owner,
        staff,
        await world.anotherKey(owner, staff),
        'deposit',
      );

      expect(await confirm(staff, key, back)).toBe('ok');
      expect(await fobsAt(staff)).toHaveLength(2);
      expect(await freeSlotsAt(staff)).toBe(0);
    });
  });

  test('staff are told the fob, the action and the time, and nothing else', async () => {
    const { staff, key, back } = await world.keyWithGuest();
    const { fobCode } = key;

    const approval = await ok(staff.validateCode(shown(key, back)));
    const receipt = await ok(staff.confirmCode(shown(key, back)));

    expect(approval).toEqual({ fobCode, action: 'return' });
    expect(receipt).toEqual({ ...approval, at: expect.any(String) });
    expect(await ok(staff.listHeldFobs())).toEqual({
      capacity: 30,
      fobs: [{ fobCode, since: receipt.at, retired: false }],
    });
  });
});
