import library, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNotifier } from '../../src/device/notifier';
import { notice } from './support/notice';
import { settle } from './support/settle';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const notifee = jest.mocked(library);
const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = AuthorizationStatus;
const androidPrompt = jest.spyOn(PermissionsAndroid, 'request');

const systemSays = (authorizationStatus: AuthorizationStatus) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

function onAndroid(apiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('the permission', () => {
  test.each([
    ['askable', NOT_DETERMINED],
    ['blocked', DENIED],
    ['granted', AUTHORIZED],
    ['granted', PROVISIONAL],
  ])('is %s on iOS at status %d, without a prompt', async (result, status) => {
    systemSays(status);
    expect(await createNotifier().permission()).toBe(result);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test('is asked for on iOS', async () => {
    systemSays(NOT_DETERMINED);
    notifee.requestPermission.mockImplementationOnce(async () => {
      systemSays(AUTHORIZED);
    });
    expect(await createNotifier().requestPermission()).toBe('granted');
  });

  test('stays askable on Android 13 until it is refused for good', async () => {
    onAndroid(33);
    systemSays(DENIED);
    const notifier = createNotifier();
    expect(await notifier.permission()).toBe('askable');

    androidPrompt.mockResolvedValueOnce('denied');
    expect(await notifier.requestPermission()).toBe('askable');
    androidPrompt.mockResolvedValueOnce('never_ask_again');
    expect(await notifier.requestPermission()).toBe('blocked');

    systemSays(AUTHORIZED);
    expect(await notifier.permission()).toBe('granted');
  });

  test('is blocked when it is off on Android 12, which has no prompt', async () => {
    onAndroid(32);
    systemSays(DENIED);
    expect(await createNotifier().requestPermission()).toBe('blocked');
    expect(androidPrompt).not.toHaveBeenCalled();
  });

  test('is blocked when only the channel is off', async () => {
    onAndroid();
    systemSays(AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await createNotifier().permission()).toBe('blocked');
  });
});

describe('a notice', () => {
  test('is shown under its own id, on a channel that exists', async () => {
    await createNotifier().show(notice);

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(channel.name).toBe('Hand-overs and codes');
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: notice.id,
      title: notice.title,
      body: notice.body,
      data: { keyId: notice.keyId },
      android: { channelId: channel.id, pressAction: { id: 'default' } },
    });
  });

  test.each([
    ['android', 'B&amp;B &lt;top floor>'],
    ['ios', 'B&B <top floor>'],
  ])('keeps a label as text on %s', async (system, shown) => {
    jest.replaceProperty(Platform, 'OS', system);
    const label = 'B&B <top floor>';
    await createNotifier().show({ ...notice, title: label, body: label });

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: shown,
      body: shown,
    });
  });
});

describe('a tap', () => {
  const detail = { notification: { id: 'n', data: { keyId: 'key-1' } } };
  const handler = jest.fn();
  const inFront = (type: EventType) =>
    notifee.onForegroundEvent.mock.lastCall[0]({ type, detail });
  const inBackground = (type: EventType) =>
    notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail });

  test('opens the key, which delivery and dismissal do not', () => {
    createNotifier().onOpen(handler);
    inFront(EventType.DELIVERED);
    inFront(EventType.DISMISSED);
    expect(handler).not.toHaveBeenCalled();

    inFront(EventType.PRESS);
    expect(handler.mock.calls).toEqual([['key-1']]);
  });

  test('waits for an app that is not ready yet', async () => {
    const notifier = createNotifier();
    await inBackground(EventType.PRESS);
    notifier.onOpen(handler);
    await settle();

    expect(handler.mock.calls).toEqual([['key-1']]);
  });

  test('that launches the app on Android opens the key once', async () => {
    onAndroid();
    notifee.getInitialNotification.mockResolvedValueOnce(detail);
    createNotifier().onOpen(handler);
    await settle();
    expect(handler.mock.calls).toEqual([['key-1']]);

    await inBackground(EventType.PRESS);
    expect(handler).toHaveBeenCalledTimes(1);
  });
});
