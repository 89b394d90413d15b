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
import { fromKeyMenu } from '../keys/steps';
import { goOffline } from '../support/session';

async function hostOnKeys(before?) {
  const world = createWorld({ plan: 'host' });
  const key = await world.addKey('Beach flat');
  const phone = await openApp(world, { as: world.owner, before });
  async function deposit() {
    await world.handOver(key, 'deposit');
    await happen();
    return phone.push.sent.get().at(-1);
  }
  return { world, phone, deposit };
}

test('a hand-over is shown once, however often it is pushed', async () => {
  const { phone, deposit } = await hostOnKeys();
  const notice = await deposit();
  await happen(() => phone.push.send(notice));

  expect(phone.notifier.tray.get()).toMatchObject([
    { title: 'Beach flat deposited' },
  ]);
});

test.each([
  ['Keys', () => happen(), 'At partner'],
  ['Key detail', () => press(/Beach flat/), 'At Café Aurora'],
  ['a key’s timeline', () => press(/Beach flat/), 'Deposited'],
  ['History', () => openTab('History'), 'Beach flat deposited'],
])('%s updates by itself', async (_, open, words) => {
  const { deposit } = await hostOnKeys();
  await open();
  expect(screen.queryByText(words)).toBeNull();
  await deposit();

  expect(screen.getByText(words)).toBeVisible();
});

test('a reply that set out before the hand-over doesn’t hide it', async () => {
  const { phone, deposit } = await hostOnKeys();
  const release = phone.line.holdReply('getKey');
  await press(/Beach flat/);
  await deposit();
  await happen(release);

  expect(screen.getByText('At Café Aurora')).toBeVisible();
});

test('without the phone’s permission a notice shows in the app, and nothing is asked', async () => {
  const { phone, deposit } = await hostOnKeys(({ notifier }) =>
    notifier.permission.set('askable'),
  );
  await deposit();

  expect(
    screen.getByText('Beach flat deposited. Left at Café Aurora.'),
  ).toBeOnTheScreen();
  expect(phone.notifier.permission.get()).toBe('askable');
});

test('a tap opens the key', async () => {
  const { phone, deposit } = await hostOnKeys();
  const notice = await deposit();
  await openTab('Account');
  await happen(() => phone.notifier.tap(notice));

  expect(screen.getByText('At Café Aurora')).toBeVisible();
});

test.each([
  ['on top', () => happen()],
  ['beneath an untouched form', () => fromKeyMenu('Rename')],
])('a tap returns to its key, open %s', async (_, goOn) => {
  const { phone, deposit } = await hostOnKeys();
  const notice = await deposit();
  await press(/Beach flat/);
  await goOn();
  await happen(() => phone.notifier.tap(notice));
  expect(screen.getByText('At Café Aurora')).toBeVisible();

  await press('Back');
  expect(screen.getByRole('heading', { name: 'Keys' })).toBeVisible();
});

test('a form with typed text waits beneath the key that a tap opens', async () => {
  const { phone, deposit } = await hostOnKeys();
  const notice = await deposit();
  await press(/Beach flat/);
  await fromKeyMenu('Rename');
  await fill('Label', 'Beach house');
  await happen(() => phone.notifier.tap(notice));
  expect(screen.getByText('At Café Aurora')).toBeVisible();

  await press('Back');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Beach house');
});

test('a tap opens its own key while another is open', async () => {
  const { world, phone } = await hostOnKeys();
  const { id: keyId } = await world.addKey('Garage');
  await press(/Beach flat/);
  await happen(() => phone.notifier.tap({ keyId }));

  expect(screen.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('a tap that launches the app opens the key, with Keys behind it', async () => {
  const { world, phone, deposit } = await hostOnKeys();
  const notice = await deposit();
  await restartApp(world, phone, ({ notifier }) => notifier.tap(notice));
  expect(screen.getByText('At Café Aurora')).toBeVisible();

  await press('Back');
  expect(screen.getByRole('heading', { name: 'Keys' })).toBeVisible();
});

test('what was missed while the line was down shows when it is back', async () => {
  const { phone, deposit } = await hostOnKeys();
  await happen(() => goOffline(phone));
  expect(screen.getByText(/^Offline/)).toBeVisible();
  await deposit();
  await happen(() => phone.offline.set(false));

  expect(screen.getByText('At partner')).toBeVisible();
});

test('with its switch off, a hand-over shows when the app comes to the front', async () => {
  const { world, phone, deposit } = await hostOnKeys();
  await world.call(world.owner, 'updateAccount', {
    input: { notify: { deposit: false } },
  });
  await deposit();
  await comeToFront();

  expect(screen.getByText('At partner')).toBeVisible();
  expect(phone.notifier.tray.get()).toEqual([]);
});

test('a counter’s phone registers for nothing', async () => {
  const world = createWorld();
  const phone = await openApp(world, { as: world.staff });

  expect(phone.push.token.get()).toBeNull();
});
