import { Linking } from 'react-native';
import { appLinkFor } from '../../core/signIn';
import { createLinks } from '../../src/device/links';
import { settle } from './support/settle';

const first = appLinkFor('first');
const second = appLinkFor('second');
const handler = jest.fn();

const launchBy = (url: string | null) =>
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
const open = (url: string) =>
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });

beforeEach(() => {
  handler.mockClear();
  launchBy(null);
});

test('the link that launched the app is handed over once', async () => {
  launchBy(first);
  const links = createLinks();
  const stop = links.onOpen(handler);
  await settle();
  stop();
  links.onOpen(handler);
  await settle();

  expect(handler.mock.calls).toEqual([[first]]);
});

test('it is not lost to a handler that leaves at once', async () => {
  launchBy(first);
  const links = createLinks();
  links.onOpen(jest.fn())();
  await settle();
  links.onOpen(handler);
  await settle();

  expect(handler.mock.calls).toEqual([[first]]);
});

test('a link that comes before the app is ready waits for it', async () => {
  const links = createLinks();
  open(first);
  links.onOpen(handler);
  await settle();
  open(second);

  expect(handler.mock.calls).toEqual([[first], [second]]);
});

test('a link reopens an app that was left by Android’s back button', async () => {
  launchBy(first);
  const links = createLinks();
  const unmount = links.onOpen(handler);
  await settle();
  unmount();

  launchBy(second);
  links.onOpen(handler);
  await settle();

  expect(handler.mock.calls).toEqual([[first], [second]]);
});
