import { mintFobs } from '../../../server/src/fobs/mint';
import { releaseFob } from '../../../server/src/fobs/release';
import { Fob, Partner } from '../../../server/src/db/models';
import { ok, outcome } from '../support/client';
import { addOwner } from '../support/rows';
import { useServer } from '../support/server';
import { keyAtShop } from '../support/stage';
import { issue, shown } from '../support/steps';
import { inTurn, outcomeOfWork } from './inTurn';
import { operatorOf } from './operator';

const server = useServer();
const operator = operatorOf(server);

async function expectEmptyShelf(staff) {
  expect((await ok(staff.listHeldFobs())).fobs).toEqual([]);
  expect((await Partner.findByPk(staff.partner.id)).held).toBe(0);
}

describe('fobs mint', () => {
  test('prints a code to a line', async () => {
    expect(await operator.text('fobs', 'mint', '2')).toMatch(
      /^(KG-\w{4}-\w{4}\n){2}Minted 2 fobs\.\n$/,
    );
  });

  test('sends 10,000 new fobs whole through a pipe', async () => {
    const code = await operator.json('fobs', 'mint', '10000');
    expect(code).toHaveLength(10_000);
    expect(await Fob.count({ where: { code, status: 'unlinked' } })).toBe(
      10_000,
    );
  });

  test('draws again for a code that is taken, or drawn twice', async () => {
    await Fob.create({ code: 'KG-2222-2222', status: 'retired' });
    const draws = [0, 1, 1, 2, 3].flatMap((index) => Array(8).fill(index));
    const source = { db: server.context.db, randomInt: () => draws.shift() };
    expect(await mintFobs(source, 3)).toEqual([
      'KG-3333-3333',
      'KG-4444-4444',
      'KG-5555-5555',
    ]);
  });
});

describe('fobs add', () => {
  test('takes codes as they are typed, and may be repeated', async () => {
    expect(
      await operator.json(
        'fobs',
        'add',
        'kg 7hq2 m4rd',
        'B8TW3ZNH',
        '7HQ2-M4RD',
      ),
    ).toEqual(['KG-7HQ2-M4RD', 'KG-B8TW-3ZNH']);
    expect(await operator.text('fobs', 'add', 'KG-7HQ2-M4RD')).toBe(
      'KG-7HQ2-M4RD\nRegistered 1 fob.\n',
    );
    const owner = await addOwner(server);
    expect(
      await outcome(owner.addKey({ label: 'Flat', fobCode: 'KG-7HQ2-M4RD' })),
    ).toBe('ok');
  });

  test('adds none if one is in use', async () => {
    const { key } = await keyAtShop(server);
    expect(
      await operator.mistake('fobs', 'add', 'KG-F2YD-7SGU', key.fobCode),
    ).toContain(`${key.fobCode}: This fob is already linked`);
    expect(await Fob.findByPk('KG-F2YD-7SGU')).toBeNull();
  });
});

describe('fobs release', () => {
  test('gives a key back to its owner, with no movement', async () => {
    const { owner, staff, key } = await keyAtShop(server);
    expect(
      await operator.json('fobs', 'release', key.fobCode.toLowerCase()),
    ).toEqual([key.fobCode]);

    await expectEmptyShelf(staff);
    expect(await ok(owner.getKey({ id: key.id }))).toMatchObject({
      state: 'with_owner',
      currentPartner: null,
    });
    expect((await ok(owner.listMovements())).movements).toHaveLength(1);
    expect((await ok(owner.getPlan())).transactionsUsed).toBe(1);
    expect(await operator.mistake('fobs', 'release', key.fobCode)).toContain(
      'not at any counter',
    );
  });

  test('frees the slot of a retired fob, which stays retired', async () => {
    const { owner, staff, key } = await keyAtShop(server);
    await ok(owner.deleteAccount({ abandonKeys: true }));
    expect(await operator.text('fobs', 'release', key.fobCode)).toBe(
      `Released ${key.fobCode} from Café Aurora.\n`,
    );
    await expectEmptyShelf(staff);
    expect((await Fob.findByPk(key.fobCode)).status).toBe('retired');
  });

  test('refuses an unknown fob', async () => {
    expect(await operator.mistake('fobs', 'release', 'KG-ZZZZ-ZZZZ')).toContain(
      'not a known fob',
    );
  });

  test.each([
    ['pickup', 'release', 'wrong_state'],
    ['release', 'pickup', 'key_not_here'],
    ['release', 'release', 'wrong_state'],
    ['deletion', 'release', 'ok'],
    ['release', 'deletion', 'ok'],
  ])(
    'frees the slot once when a %s races ahead of a %s',
    async (first, second, expected) => {
      const { owner, staff, key } = await keyAtShop(server);
      const code = await issue(owner, key, 'pickup');
      const rivals = {
        pickup: () => outcome(staff.confirmCode(shown(key, code))),
        deletion: () => outcome(owner.deleteAccount({ abandonKeys: true })),
        release: () =>
          outcomeOfWork(releaseFob(server.context.db, key.fobCode)),
      };
      expect(
        await inTurn(server, owner, rivals[first], rivals[second]),
      ).toEqual(['ok', expected]);
      await expectEmptyShelf(staff);
    },
  );
});
