import { within } from '@testing-library/react-native';
import {
  comeToFront,
  createWorld,
  fill,
  happen,
  HOUR_MS,
  press,
  restartApp,
  screen,
} from '../support';
import {
  button,
  fromKeyMenu,
  heading,
  openKey,
  shownCodes,
  text,
} from './steps';

async function menu() {
  await press('Key actions');
  const [sheet] = screen.UNSAFE_getAllByProps({ 'aria-modal': true });
  const [, ...actions] = within(sheet!)
    .getAllByText(/./)
    .map(({ props }) => props.children);
  await press('Close');
  return actions;
}

test('the primary button is the next step', async () => {
  const world = createWorld();
  const input = { label: 'Beach flat', fobCode: world.server.addFob() };
  const key = await world.call(world.owner, 'addKey', { input });
  await openKey(world);
  expect(button('Choose partner')).toBeOnTheScreen();
  expect(button(/code$/)).toBeNull();

  await world.call(world.owner, 'updateKey', {
    id: key.id,
    input: { homePartnerId: world.shop.id },
  });
  await comeToFront();
  expect(button(/code$/)).toHaveTextContent('Deposit code');

  await world.handOver(key, 'deposit');
  await happen();
  expect(heading('At Café Aurora')).toBeOnTheScreen();
  expect(text('Deposited')).toBeOnTheScreen();
  expect(button(/code$/)).toHaveTextContent('New access code');
});

test('a home that has stopped taking keys leads to another', async () => {
  const world = createWorld();
  await world.addKey();
  world.server.updatePartner(world.shop.id, { active: false });
  await openKey(world);

  expect(text(/Café Aurora is no longer taking keys/)).toBeOnTheScreen();
  expect(await menu()).toEqual(['Choose partner', 'Rename', 'Archive key']);
});

test('the menu offers only what the key’s state allows', async () => {
  const world = createWorld();
  const key = await world.addKey();
  await openKey(world);
  const always = ['New access code', 'Deposit code', 'Choose partner'];
  expect(await menu()).toEqual([...always, 'Rename', 'Archive key']);

  await world.handOver(key, 'deposit');
  expect(await menu()).toEqual([...always, 'Rename']);

  await world.handOver(key, 'pickup');
  expect(await menu()).toEqual([...always, 'I have this key', 'Rename']);
});

test('a stay is extended and the return code has expired: the owner’s deposit code brings the key in', async () => {
  const world = createWorld();
  const key = await world.addKey();
  await world.handOver(key, 'deposit');
  await world.handOver(key, 'pickup', { allowReturn: true });
  jest.setSystemTime(Date.now() + 48 * HOUR_MS);
  const phone = await openKey(world);
  expect(heading('This key has not come back')).toBeOnTheScreen();

  await press('Deposit code');
  await press('Create code');
  await press('Share');
  const [, code] = /deposit code: (.+)/.exec(
    phone.share.messages.get().join(),
  )!;
  await press('Done');

  await world.confirm(key, code!);
  await happen();
  expect(heading('At Café Aurora')).toBeOnTheScreen();
});

describe('I have this key', () => {
  async function openCollectedKey(allowReturn: boolean) {
    const world = createWorld();
    const key = await world.addKey();
    await world.handOver(key, 'deposit');
    await world.handOver(key, 'pickup', { allowReturn });
    return openKey(world);
  }

  test('takes one tap where no return code is at stake', async () => {
    await openCollectedKey(false);
    await press('I have this key');
    expect(heading('With you')).toBeOnTheScreen();
  });

  test('asks first where it would revoke a return code', async () => {
    const phone = await openCollectedKey(true);
    expect(text('Return')).toBeOnTheScreen();
    await press('I have this key');
    expect(text(/return code will be revoked/)).toBeOnTheScreen();
    expect(phone.line.callsTo('reclaimKey')).toEqual([]);

    await press('I have this key');
    expect(heading('With you')).toBeOnTheScreen();
    expect(text('Return')).toBeNull();
  });
});

test('a new label shows on the key and in the list', async () => {
  const world = createWorld();
  await world.addKey();
  await openKey(world);
  await fromKeyMenu('Rename');
  await fill('Label', ' Dune  house ');
  await press('Save');

  expect(heading('Dune house')).toBeOnTheScreen();
  await press('Back');
  expect(button(/Dune house/)).toBeOnTheScreen();
});

test('archiving asks first, and the key then opens read-only', async () => {
  const world = createWorld();
  await world.issueCode(await world.addKey());
  const phone = await openKey(world);
  await fromKeyMenu('Archive key');
  expect(phone.line.callsTo('archiveKey')).toEqual([]);
  await press('Archive key');
  expect(heading('No keys yet')).toBeOnTheScreen();

  await press('Archived keys');
  await press(/Beach flat/);
  expect(heading('Archived')).toBeOnTheScreen();
  expect(heading('Timeline')).toBeOnTheScreen();
  expect(button(/actions|code|partner/)).toBeNull();
});

test('after a cold start offline, the key opens with its code and timeline', async () => {
  const world = createWorld();
  await world.handOver(await world.addKey(), 'deposit');
  const phone = await openKey(world);
  await press('New access code');
  await press('Create code');
  const [code] = shownCodes();

  await restartApp(world, phone, ({ offline }) => offline.set(true));
  await press(/Beach flat/);
  expect(text(/^Offline – last updated/)).toBeOnTheScreen();
  expect(shownCodes()).toEqual([code]);
  expect(text('Deposited')).toBeOnTheScreen();
});
