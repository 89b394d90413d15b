import {
  comeToFront,
  createWorld,
  fill,
  happen,
  openApp,
  pass,
  press,
  screen,
} from '../support';
import { heading, text } from './steps';

const FOB = 'KG-7HQ2-M4RD';

async function typeKey(fobCode: string, label: string) {
  await press('Add key');
  await press('Type the code instead');
  await fill('Fob code', fobCode);
  await fill('Label', label);
}

/** A field's error is also its hint for screen readers. */
const helpOf = (field: string) =>
  screen.getByLabelText(field).props.accessibilityHint;

test('a scanned fob and a label make the free key', async () => {
  const world = createWorld();
  const phone = await openApp(world, { as: world.owner });
  await press('Add key');
  await happen(() => phone.scanner.scan(world.server.addFob(FOB)));
  await fill('Label', 'Beach flat');
  await press('Add key');

  expect(heading('Beach flat')).toBeOnTheScreen();
  expect(heading('With you')).toBeOnTheScreen();
  expect(text('Free key')).toBeOnTheScreen();
  await press('Back');
  expect(heading('Keys')).toBeOnTheScreen();
  expect(text(FOB)).toBeOnTheScreen();
});

test('typed entry takes over when the camera is denied', async () => {
  const world = createWorld();
  world.server.addFob(FOB);
  await openApp(world, {
    as: world.owner,
    before: ({ scanner }) => scanner.permission.set('blocked'),
  });
  await press('Add key');
  expect(text(/The camera is turned off/)).toBeOnTheScreen();

  await fill('Fob code', ' 7hq2 m4rd');
  await fill('Label', 'Beach flat');
  await press('Add key');
  expect(text(FOB)).toBeOnTheScreen();
});

test('a camera that is off is offered again only on return from the settings', async () => {
  const world = createWorld();
  const phone = await openApp(world, {
    as: world.owner,
    before: ({ scanner }) => scanner.permission.set('blocked'),
  });
  await press('Add key');
  expect(text('Scan with the camera')).toBeNull();

  phone.scanner.permission.set('granted');
  await comeToFront();
  await press('Scan with the camera');
  expect(phone.scanner.running.get()).toBe(true);
});

test('mistakes are named beside their fields, and nothing is sent', async () => {
  const world = createWorld();
  const phone = await openApp(world, { as: world.owner });
  await typeKey('KG-7HQ2-M4R0', '  ');
  await press('Add key');
  expect(helpOf('Fob code')).toMatch(/never contain 0/);
  expect(helpOf('Label')).toBe('Enter a label');

  await fill('Label', 'x'.repeat(41));
  expect(helpOf('Label')).toBe('Use at most 40 characters');
  expect(phone.line.callsTo('addKey')).toEqual([]);
});

test('the server’s word on a fob stands beside the fob code', async () => {
  const world = createWorld({ plan: 'host' });
  const linked = await world.addKey();
  await openApp(world, { as: world.owner });
  await typeKey(linked.fobCode, 'Studio 3B');
  await press('Add key');
  expect(helpOf('Fob code')).toBe('This fob is already linked to a key');

  await fill('Fob code', FOB);
  await press('Add key');
  expect(helpOf('Fob code')).toMatch(/not a known Keygreet fob/);
});

test('a key beyond the plan opens Plans, and the form keeps what was typed', async () => {
  const world = createWorld();
  await world.addKey();
  await openApp(world, { as: world.owner });
  await typeKey(world.server.addFob(FOB), 'Studio 3B');
  expect(text('Your plan has no room for another key.')).toBeOnTheScreen();
  await press('Add key');
  expect(heading('Plans')).toBeOnTheScreen();

  world.server.setPlan(world.owner.user.id, { plan: 'host' });
  await press('Back');
  await press('Add key');
  expect(heading('Studio 3B')).toBeOnTheScreen();
  expect(text(FOB)).toBeOnTheScreen();
});

test('notifications are asked for after the first key, and only then', async () => {
  const world = createWorld({ plan: 'host' });
  const { notifier } = await openApp(world, { as: world.owner });
  notifier.permission.set('askable');
  await typeKey(world.server.addFob(), 'Beach flat');
  expect(notifier.permission.get()).toBe('askable');
  await press('Add key');
  expect(notifier.permission.get()).toBe('granted');

  notifier.permission.set('askable');
  await press('Back');
  await typeKey(world.server.addFob(), 'Studio 3B');
  await press('Add key');
  expect(heading('Studio 3B')).toBeOnTheScreen();
  expect(notifier.permission.get()).toBe('askable');
});

test('leaving asks before what was typed is lost', async () => {
  const world = createWorld();
  await openApp(world, { as: world.owner });
  await typeKey(FOB, 'Beach flat');

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Beach flat');
});

test('a key whose reply was lost opens as soon as the server lists it', async () => {
  const world = createWorld();
  const phone = await openApp(world, { as: world.owner });
  await typeKey(world.server.addFob(FOB), 'Beach flat');
  phone.line.holdReply('addKey');
  await press('Add key');
  await happen(() => phone.offline.set(true));
  await pass(15_000);
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Beach flat');

  await happen(() => phone.offline.set(false));
  await happen();
  expect(heading('Beach flat')).toBeOnTheScreen();
  expect(text(/Can’t reach Keygreet/)).toBeNull();
});
