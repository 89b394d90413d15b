import {
  createWorld,
  fill,
  happen,
  inHours,
  pass,
  press,
  screen,
} from '../support';
import { button, heading, openForm, shownCodes, text } from './steps';

const NICKNAME = 'Recipient nickname (optional)';

test('a deposit code says where to go, and shows when it has been used', async () => {
  const world = createWorld();
  const { key } = await openForm(world);
  await press('Allow return', 'switch');
  await press('Deposit', 'radio');
  expect(screen.queryByRole('switch')).toBeNull();
  await press('Create code');

  expect(heading('Where to go')).toBeOnTheScreen();
  expect(text('Rua das Flores 12, Lisboa')).toBeOnTheScreen();
  expect(shownCodes()).toHaveLength(1);

  await world.confirm(key, shownCodes()[0]!);
  await happen();
  expect(heading('Code used')).toBeOnTheScreen();
  expect(shownCodes()).toEqual([]);
});

test('it warns while two pickup windows overlap', async () => {
  const world = createWorld();
  const key = await world.addKey();
  await world.issueCode(key, {
    validFrom: inHours(5),
    recipientNickname: 'Cleaner',
  });
  await openForm(world, key);
  expect(text('Overlaps another pickup code')).toBeOnTheScreen();
  expect(text(/Cleaner.*Whoever comes first/)).toBeOnTheScreen();

  await press('4 hours', 'radio');
  expect(text(/Overlaps/)).toBeNull();
});

test('it counts the transactions, and warns before the last ones go', async () => {
  const world = createWorld();
  world.server.setPlan(world.owner.user.id, { transactionsUsed: 2 });
  await openForm(world);
  expect(text('Uses 1 of the 2 transactions you have left')).toBeOnTheScreen();

  await press('Allow return', 'switch');
  expect(text(/^Uses your last 2 transactions/)).toBeOnTheScreen();
});

test('a refusal by plan opens Plans, and the form keeps what was typed', async () => {
  const world = createWorld({ plan: 'host' });
  world.server.setPlan(world.owner.user.id, { transactionsUsed: 40 });
  await openForm(world);
  expect(text('You have no transactions left this month.')).toBeOnTheScreen();
  await fill(NICKNAME, 'Weekend guest');
  await press('Allow return', 'switch');
  await press('Create code');
  expect(heading('Plans')).toBeOnTheScreen();

  world.server.setPlan(world.owner.user.id, { plan: 'pro' });
  await press('Back');
  await press('Create code');
  await press('Done');
  expect(text('Pickup and return · Weekend guest')).toBeOnTheScreen();
});

test('offline, nothing is queued, and Try again makes the code', async () => {
  const world = createWorld();
  const { phone, key } = await openForm(world);
  const codes = async () =>
    (await world.call(world.owner, 'getKey', { id: key.id })).codes;
  await fill(NICKNAME, 'Cleaner');
  await happen(() => phone.offline.set(true));
  await press('Create code');
  expect(text('Cannot verify – no connection')).toBeOnTheScreen();

  await happen(() => phone.offline.set(false));
  await pass(60_000);
  expect(await codes()).toEqual([]);

  await press('Try again');
  expect(await codes()).toMatchObject([{ recipientNickname: 'Cleaner' }]);
});

test('a slow server gets one request, and after 15 seconds a retry is offered', async () => {
  const { phone } = await openForm(createWorld());
  phone.line.holdReply('issueCode');
  await press('Create code');
  expect(button('Create code')).toBeBusy();
  await press('Create code');

  await pass(15_000);
  expect(button('Try again')).toBeEnabled();
  expect(phone.line.callsTo('issueCode')).toHaveLength(1);
});

test('after a lost reply, Try again leaves one code, even on the last transaction', async () => {
  const world = createWorld();
  world.server.setPlan(world.owner.user.id, { transactionsUsed: 3 });
  const { phone } = await openForm(world);
  phone.line.loseReply('issueCode');
  await press('Create code');
  expect(text(/Overlaps/)).toBeNull();
  await fill(NICKNAME, 'Cleaner');
  phone.line.loseReply('issueCode');
  await press('Try again');
  await press('Try again');

  expect(heading('Code ready')).toBeOnTheScreen();
  expect(await world.call(world.owner, 'getPlan')).toMatchObject({
    transactionsHeld: 1,
  });
});

test('Try again spares the codes that another phone made', async () => {
  const world = createWorld();
  const key = await world.addKey();
  jest.setSystemTime(new Date().setSeconds(60, 0));
  const expiresAt = inHours(4);
  await world.issueCode(key, { expiresAt });
  const { phone } = await openForm(world, key);
  await press('4 hours', 'radio');
  await happen(() => phone.offline.set(true));
  await press('Create code');
  await world.issueCode(key, { expiresAt });
  await happen(() => phone.offline.set(false));
  phone.line.answerWith('issueCode', 502, 'Bad gateway');
  await press('Try again');
  await world.issueCode(key, { expiresAt, recipientNickname: 'Cleaner' });
  await press('Try again');

  expect(await world.call(world.owner, 'getPlan')).toMatchObject({
    transactionsHeld: 4,
  });
});

test('a code that arrives after the form was left joins its key, and takes no screen away', async () => {
  const { phone } = await openForm(createWorld());
  const release = phone.line.holdReply('issueCode');
  await press('Create code');
  await press('Back');

  await happen(release);
  expect(heading('Beach flat')).toBeOnTheScreen();
  expect(shownCodes()).toHaveLength(1);
});

test('a label is shown as typed, whatever it looks like', async () => {
  const world = createWorld();
  const label = 'Beach flat <b>&amp; {{x}} $t(title)';
  await openForm(world, await world.addKey(label));
  expect(text(label)).toBeOnTheScreen();
});

test('leaving asks only once something has been entered', async () => {
  await openForm(createWorld());
  await fill(NICKNAME, 'Cleaner');
  await press('Back');
  await press('Keep editing');

  await fill(NICKNAME, '');
  await press('1 week', 'radio');
  await press('Back');
  expect(heading('Beach flat')).toBeOnTheScreen();
});
