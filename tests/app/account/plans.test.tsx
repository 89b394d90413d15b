import { refusal } from '../../../core/refusals';
import {
  comeToFront,
  createWorld,
  fill,
  happen,
  openApp,
  openTab,
  press,
  restartApp,
  screen,
} from '../support';

beforeEach(() => jest.setSystemTime(new Date('2027-01-07T12:00')));

async function openPlans(world, before?) {
  const phone = await openApp(world, { as: world.owner, before });
  await openTab('Account');
  await press(/Plans/);
  return phone;
}

const planOf = (world) => world.call(world.owner, 'getPlan');
const button = (name) => screen.queryByRole('button', { name });

function expectToSee(...phrases) {
  for (const words of phrases) expect(screen.getByText(words)).toBeVisible();
}

describe('the current plan', () => {
  test('shows what is used, held and left, beside the store’s prices', async () => {
    const world = createWorld({ plan: 'host' });
    const key = await world.addKey();
    await world.handOver(key, 'deposit');
    await world.issueCode(key, { allowReturn: true });
    await openPlans(world);

    expectToSee('This month on Host', 'Renews 7 Feb', '1 of 5', 'Current');
    expectToSee('1 used', '2 held by active codes', '37 left');
    expectToSee('€2.50 for each transaction', '€19 a month', '€79 a month');
    expect(button(/Host/)).toBeNull();
  });

  test('on Flexible is its count times its price', async () => {
    const world = createWorld();
    world.server.setPlan(world.owner.user.id, {
      plan: 'flexible',
      transactionsUsed: 6,
    });
    await openPlans(world);
    expectToSee('€15.00', '6 transactions × €2.50');
  });

  test('with no app store, still shows each plan’s terms', async () => {
    await openPlans(createWorld(), ({ services }) => (services.billing = null));
    expectToSee(
      /Purchases aren’t available/,
      '25 keys · 300 transactions',
      'Billed for each transaction',
    );
    expect(button(/Subscribe|Restore/)).toBeNull();
  });
});

describe('subscribing', () => {
  test('after a refusal shows its reason, then returns to what was typed', async () => {
    const world = createWorld();
    await world.addKey();
    await openApp(world, {
      as: world.owner,
      before: ({ scanner }) => scanner.permission.set('blocked'),
    });
    await press('Add key');
    await fill('Label', 'Studio 3B');
    await fill('Fob code', world.server.addFob());
    await press('Add key');
    expectToSee('The Free plan covers 1 key, and you already have 1');

    await press('Subscribe to Host');
    expect(await planOf(world)).toMatchObject({ plan: 'host' });
    expect(screen.getByDisplayValue('Studio 3B')).toBeVisible();
  });

  test.each([
    ['cancel', 'Purchase cancelled. Your plan hasn’t changed.'],
    ['failure', 'The purchase didn’t go through. Your plan hasn’t changed.'],
  ])('%s leaves the plan as it was, and says so', async (outcome, words) => {
    const phone = await openPlans(createWorld(), ({ billing }) =>
      billing.outcome.set(outcome),
    );
    await press('Subscribe to Pro');

    expectToSee(words, 'This month on Free');
    expect(phone.line.callsTo('choosePlan')).toHaveLength(0);
  });

  test('to fewer keys than the owner has asks first', async () => {
    const world = createWorld({ plan: 'host' });
    for (const label of ['Flat', 'Studio', 'Van', 'Office'])
      await world.addKey(label);
    await openPlans(world);

    await press('Subscribe to Flexible');
    expectToSee('Flexible covers 3 of your 4 keys', 'Flat\nStudio\nVan');
    await press('Cancel');
    expect(await planOf(world)).toMatchObject({ plan: 'host' });

    await press('Subscribe to Flexible');
    await press('Subscribe anyway');
    expectToSee('4 of 3', 'Only your 3 oldest keys get new codes.');
  });

  test('waits for the store’s prices, and for a connection', async () => {
    const phone = await openPlans(createWorld(), ({ billing }) =>
      jest
        .spyOn(billing.service, 'getPlans')
        .mockRejectedValueOnce(new Error('store is down')),
    );
    expect(button('Subscribe to Host')).toBeDisabled();
    await press('Try again');
    expect(button('Subscribe to Host')).toBeEnabled();

    await happen(() => phone.offline.set(true));
    await comeToFront();
    expect(button('Subscribe to Host')).toBeDisabled();
  });

  test('renews a plan that is past due', async () => {
    const world = createWorld();
    world.server.setPlan(world.owner.user.id, {
      plan: 'host',
      status: 'past_due',
    });
    await openPlans(world);
    expectToSee('Past due', /can’t make new codes/);

    await press('Renew Host');
    expectToSee('Renews 7 Feb');
    expect(screen.queryByText(/can’t make new codes/)).toBeNull();
  });
});

describe('Restore', () => {
  test.each([
    [
      'report was lost',
      ({ line }) => line.answerWith('choosePlan', 502, 'Bad gateway'),
    ],
    [
      'report met a rate limit',
      ({ line }) => line.answerWith('choosePlan', 429, refusal('rate_limited')),
    ],
    ['reply was lost', ({ line }) => line.loseReply('choosePlan')],
  ])(
    'recovers a purchase whose %s, and nobody pays twice',
    async (_, mishap) => {
      await openPlans(createWorld(), mishap);
      await press('Subscribe to Host');
      expectToSee(/You have paid/);
      expect(button('Subscribe to Pro')).toBeDisabled();

      await press('Restore purchases');
      expectToSee('This month on Host');
      expect(screen.queryByText(/You have paid|hasn’t changed/)).toBeNull();
    },
  );

  test('runs before any purchase, so a restart can’t make anyone pay twice', async () => {
    const world = createWorld();
    const dropReport = ({ line }) => line.answerWith('choosePlan', 502, '');
    const earlier = await openPlans(world, dropReport);
    await press('Subscribe to Host');

    const { billing } = await restartApp(world, earlier, dropReport);
    const purchase = jest.spyOn(billing.service, 'purchase');
    await openTab('Account');
    await press(/Plans/);
    await press('Subscribe to Host');
    expectToSee('This month on Free');
    await press('Subscribe to Host');

    expectToSee('This month on Host');
    expect(purchase).not.toHaveBeenCalled();
  });

  test('doesn’t stand in the way of buying another plan', async () => {
    await openPlans(createWorld());
    await press('Subscribe to Host');
    await press('Subscribe to Pro');
    expectToSee('This month on Pro');
  });

  test('says when the store holds nothing new', async () => {
    await openPlans(createWorld());
    await press('Restore purchases');
    expectToSee(/no newer purchase/);

    await press('Subscribe to Host');
    expect(screen.queryByText(/no newer purchase/)).toBeNull();
    await press('Restore purchases');
    expectToSee(/no newer purchase/);
  });

  test('shows why the server refused a receipt', async () => {
    const world = createWorld();
    const phone = await openPlans(world);
    const { purchase } = await phone.billing.service.purchase('pro');
    await world.call(world.server.addOwner(), 'choosePlan', {
      input: purchase,
    });

    await press('Restore purchases');
    expectToSee(
      'This purchase belongs to another account. Your plan hasn’t changed.',
    );
  });
});

describe('going back to Free', () => {
  test.each([
    [
      'active',
      /You keep Host until 7 Feb/,
      ['Ends 7 Feb', 'You switch to Free on 7 Feb'],
    ],
    ['past_due', /on Free at once/, ['This month on Free', '2 of 1']],
  ])('from a plan that is %s', async (status, promise, result) => {
    const world = createWorld({ plan: 'host' });
    await world.addKey('Flat');
    await world.addKey('Studio');
    world.server.setPlan(world.owner.user.id, { status });
    await openPlans(world);

    await press(/Switch to Free/);
    expectToSee(promise, 'Only your oldest key would get new codes');
    await press('Switch to Free');
    expectToSee(...result);
  });
});
