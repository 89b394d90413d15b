import {
  comeToFront,
  fill,
  happen,
  openTab,
  pass,
  press,
  screen,
} from '../support';
import { CODE_FIELD, startVisit, verdict } from './visit';

test('the camera reports one QR 30 times: one scan', async () => {
  const { phone, key, issued } = await startVisit();
  await happen(() => {
    for (let frame = 0; frame < 30; frame++) phone.scanner.scan(key.fobCode);
  });
  expect(screen.getByText(key.fobCode)).toBeVisible();
  expect(phone.scanner.running.get()).toBe(false);

  await fill(CODE_FIELD, issued.code);
  await press('Check code');
  expect(phone.line.callsTo('validateCode')).toHaveLength(1);
});

test('a QR that is no fob gets a message, and scanning goes on', async () => {
  const { key, scan } = await startVisit();
  await scan('https://example.test/menu');
  expect(screen.getByText('That QR is not a Keygreet fob')).toBeVisible();

  await pass(3000);
  expect(screen.getByText('Hold the fob’s QR inside the frame')).toBeVisible();
  await scan();
  expect(screen.getByText(key.fobCode)).toBeVisible();
});

test('the camera runs only while the counter is in view', async () => {
  const { phone } = await startVisit();
  expect(phone.scanner.running.get()).toBe(true);
  await openTab('Held here');
  expect(phone.scanner.running.get()).toBe(false);
  await openTab('Counter');
  expect(phone.scanner.running.get()).toBe(true);
});

test('a fob code is typed in any case and without its KG, and a slip is named', async () => {
  const { key, issued } = await startVisit();
  await press('Type the fob code');
  await fill('Fob code', 'KG-7HQ0-M4RD');
  await press('Continue');
  expect(
    screen.getByText('Fob codes never contain 0, O, 1, I or L'),
  ).toBeVisible();

  await fill('Fob code', key.fobCode.slice('KG-'.length).toLowerCase());
  await press('Continue');
  await fill(CODE_FIELD, issued.code);
  await press('Check code');
  expect(verdict()).toHaveTextContent(/^OK/);
});

test('with the camera denied staff type, and aren’t asked again at each visit', async () => {
  const { phone, key, issued } = await startVisit({
    before: ({ scanner }) => scanner.permission.set('askable'),
  });
  const ask = jest.spyOn(phone.scanner.service, 'requestPermission');
  expect(screen.getByText(/may not use the camera/)).toBeVisible();

  await fill('Fob code', key.fobCode);
  await press('Continue');
  await fill(CODE_FIELD, issued.code);
  await press('Check code');
  await press('Confirm');
  await press('Next visitor');
  expect(screen.getByLabelText('Fob code')).toHaveDisplayValue('');
  expect(ask).not.toHaveBeenCalled();

  phone.scanner.permission.set('granted');
  await press('Scan instead');
  expect(phone.scanner.running.get()).toBe(true);
});

test('a camera refused for good leads to the settings, and works on return', async () => {
  const { phone } = await startVisit({
    before: ({ scanner }) => scanner.permission.set('blocked'),
  });
  expect(screen.queryByText('Scan instead')).toBeNull();
  await press('Open Settings');
  expect(phone.links.settingsOpened.get()).toBe(1);

  phone.scanner.permission.set('granted');
  await comeToFront();
  expect(phone.scanner.running.get()).toBe(true);
});

test('a phone with no camera types, and isn’t sent to the settings', async () => {
  await startVisit({ before: ({ scanner }) => scanner.hasCamera.set(false) });
  expect(screen.getByText(/The camera isn’t available/)).toBeVisible();
  expect(screen.getByLabelText('Fob code')).toBeVisible();
  expect(screen.queryByText('Open Settings')).toBeNull();
});
