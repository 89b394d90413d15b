import {
  codeNow,
  handOver,
  inHours,
  issue,
  keyNow,
  movementsOf,
  ok,
  onBothServers,
  refused,
  revoke,
  shown,
  UNKNOWN_CODE,
  UNKNOWN_FOB,
} from './support';

onBothServers((world) => {
  async function pickupReady(terms?) {
    const stage = await world.keyAtShop();
    return {
      ...stage,
      code: await issue(stage.owner, stage.key, 'pickup', terms),
    };
  }
  async function depositReady() {
    const stage = await world.keyWithOwner();
    return { ...stage, code: await issue(stage.owner, stage.key, 'deposit') };
  }
  async function returnReady() {
    const stage = await world.keyWithGuest();
    return { ...stage, code: stage.back };
  }
  const earlyPickup = () => pickupReady({ validFrom: inHours(1) });
  const pickupWithReturn = () => pickupReady({ allowReturn: true });

  // Each of these spoils a visit in one way.
  const mistyped = (visit) => (visit.typed = UNKNOWN_CODE);
  const used = ({ staff, key, code }) =>
    ok(staff.confirmCode(shown(key, code)));
  const revoked = ({ owner, code }) => ok(revoke(owner, code));
  const late = () => world.pass({ hours: 25 });
  const itsReturnCode = (visit) => (visit.typed = visit.code.returnCode);
  const unknownFob = (visit) => (visit.scanned = UNKNOWN_FOB);
  const unlinkedFob = async (visit) => (visit.scanned = await world.fob());
  const anotherKeysFob = async (visit) =>
    (visit.scanned = (
      await world.anotherKey(visit.owner, visit.staff)
    ).fobCode);
  const atAnotherShop = async (visit) => (visit.staff = await world.staff());
  const keyCollected = ({ owner, staff, key }) =>
    handOver(owner, staff, key, 'pickup');
  const keyDeposited = ({ owner, staff, key }) =>
    handOver(owner, staff, key, 'deposit');
  const shopInactive = ({ staff }) =>
    world.updatePartner(staff.partner, { active: false });
  async function shopFull({ owner, staff }) {
    await handOver(
      owner,
      staff,
      await world.anotherKey(owner, staff),
      'deposit',
    );
    await world.updatePartner(staff.partner, { capacity: 1 });
  }

  async function arrange([ready, ...spoilers]) {
    const visit = await ready();
    for (const spoil of spoilers) await spoil(visit);
    const { key, code, scanned = key.fobCode, typed = code.code } = visit;
    return { ...visit, entered: { fobCode: scanned, code: typed } };
  }

  const PASSES = [
    ['a deposit', 'deposit', [depositReady]],
    ['a pickup', 'pickup', [pickupReady]],
    ['a return', 'return', [returnReady]],
    ['a deposit away from home', 'deposit', [depositReady, atAnotherShop]],
    ['a return to another shop', 'return', [returnReady, atAnotherShop]],
    ['a return to a full shop', 'return', [returnReady, shopFull]],
    ['a pickup at a full shop', 'pickup', [pickupReady, shopFull]],
    ['a pickup at an inactive shop', 'pickup', [pickupReady, shopInactive]],
  ];

  // In the order in which they win: each row has a visit that a later row fits too.
  const REFUSALS = [
    {
      error: 'code_unknown',
      reason: 'Code not recognised',
      counted: 1,
      visits: {
        'characters that match no code': [pickupReady, mistyped],
        'the same, at a full and inactive shop': [
          depositReady,
          mistyped,
          shopFull,
          shopInactive,
        ],
      },
    },
    {
      error: 'code_used',
      reason: 'Code already used',
      counted: 0,
      visits: {
        'a used deposit code': [depositReady, used],
        'a used pickup code': [pickupReady, used],
        'a used return code': [returnReady, used],
        'a used code, late and with the wrong fob': [
          pickupReady,
          used,
          late,
          unknownFob,
        ],
      },
    },
    {
      error: 'code_revoked',
      reason: 'Code revoked',
      counted: 0,
      visits: {
        'a revoked code': [pickupReady, revoked],
        'the same, late and with the wrong fob': [
          pickupReady,
          revoked,
          late,
          unknownFob,
        ],
      },
    },
    {
      error: 'code_expired',
      reason: 'Code expired',
      counted: 0,
      visits: {
        'a code past its expiry': [pickupReady, late],
        'the same, once the job has marked it': [
          pickupReady,
          late,
          world.runExpiryJob,
        ],
        'the same, with the wrong fob': [pickupReady, late, unknownFob],
      },
    },
    {
      error: 'code_not_yet_valid',
      reason: 'Code not valid yet',
      counted: 0,
      visits: {
        'an early code': [earlyPickup],
        'the same, with the wrong fob': [earlyPickup, unknownFob],
        'a return code before its pickup': [pickupWithReturn, itsReturnCode],
      },
    },
    {
      error: 'fob_mismatch',
      reason: 'Fob does not match code',
      counted: 1,
      visits: {
        'another key’s fob': [pickupReady, anotherKeysFob],
        'a fob with no key': [depositReady, unlinkedFob],
        'a fob that was never minted': [returnReady, unknownFob],
        'the wrong fob at the wrong shop': [
          pickupReady,
          unknownFob,
          atAnotherShop,
        ],
      },
    },
    {
      error: 'key_not_here',
      reason: 'Key is not at this location',
      counted: 0,
      visits: {
        'a pickup at another shop': [pickupReady, atAnotherShop],
        'the same, where it is inactive': [
          pickupReady,
          atAnotherShop,
          shopInactive,
        ],
        'a pickup after someone else’s': [pickupReady, keyCollected],
      },
    },
    {
      error: 'key_already_held',
      reason: 'Key is already at a partner',
      counted: 0,
      visits: {
        'a deposit of a key that is here': [depositReady, keyDeposited],
        'the same, at a full and inactive shop': [
          depositReady,
          keyDeposited,
          shopFull,
          shopInactive,
        ],
        'a deposit of a key that another shop holds': [
          depositReady,
          keyDeposited,
          atAnotherShop,
        ],
      },
    },
    {
      error: 'partner_inactive',
      reason: 'This location is not taking keys',
      counted: 0,
      visits: {
        'a deposit at an inactive shop': [depositReady, shopInactive],
        'the same, where it is full': [depositReady, shopFull, shopInactive],
        'a return to an inactive shop': [returnReady, shopInactive],
      },
    },
    {
      error: 'partner_full',
      reason: 'This location is full',
      counted: 0,
      visits: { 'a deposit at a full shop': [depositReady, shopFull] },
    },
  ];

  describe.each(['validateCode', 'confirmCode'])('%s', (button) => {
    test.each(PASSES)('passes %s', async (_name, action, steps) => {
      const { staff, key, entered } = await arrange(steps);
      expect(await ok(staff[button](entered))).toMatchObject({
        fobCode: key.fobCode,
        action,
      });
    });

    describe.each(REFUSALS)('$reason', ({ error, reason, counted, visits }) => {
      test.each(Object.entries(visits))('%s', async (_name, steps) => {
        const { owner, staff, key, code, entered } = await arrange(steps);
        const { state } = await keyNow(owner, key);
        const { status } = await codeNow(owner, key, code);
        const movements = await movementsOf(owner);

        expect(await refused(staff[button](entered))).toEqual({
          error,
          reason,
        });

        expect(await codeNow(owner, key, code)).toMatchObject({
          status,
          failedAttempts: counted,
        });
        expect(await keyNow(owner, key)).toMatchObject({ state });
        expect(await movementsOf(owner)).toEqual(movements);
      });
    });
  });
});
