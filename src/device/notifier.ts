import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Notice } from '../../core/api/notifications';
import type { NotifierService } from '../services/notifier';
import type { Permission } from '../services/permission';
import { lightColors } from '../theme/colors';
import { i18n } from '../translations';
import { createInbox } from './inbox';

const CHANNEL = 'keys';

/** Android reads a notification as HTML, and a key's label is in it. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

async function show(notice: Notice): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL,
    name: i18n.t('device:channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: notice.id,
    title: asText(notice.title),
    body: asText(notice.body),
    data: { keyId: notice.keyId },
    android: {
      channelId: CHANNEL,
      smallIcon: 'ic_notification',
      color: lightColors.brand,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asText(notice.body) },
      timestamp: Date.parse(notice.at),
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  });
}

function trackPermission(): Pick<
  NotifierService,
  'permission' | 'requestPermission'
> {
  // Android 13 and later say "denied" before the first prompt too. Only asking tells them apart.
  let androidWillPrompt = Platform.OS === 'android' && Platform.Version >= 33;

  async function permission(): Promise<Permission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'askable';
      case AuthorizationStatus.DENIED:
        return androidWillPrompt ? 'askable' : 'blocked';
      default:
        return (await notifee.isChannelBlocked(CHANNEL))
          ? 'blocked'
          : 'granted';
    }
  }

  async function requestPermission(): Promise<Permission> {
    if (Platform.OS === 'ios') {
      await notifee.requestPermission();
    } else if (androidWillPrompt) {
      const answer = await PermissionsAndroid.request(
        'android.permission.POST_NOTIFICATIONS',
      );
      androidWillPrompt = answer !== 'never_ask_again';
    }
    return permission();
  }

  return { permission, requestPermission };
}

function trackTaps(): NotifierService['onOpen'] {
  const tappedKeys = createInbox();
  // Android reports the tap that launches the app twice: as an event, and when asked.
  const seen = new Set<string | undefined>();

  function take(notification: Notification | undefined) {
    const keyId = notification?.data?.keyId;
    if (typeof keyId !== 'string' || seen.has(notification?.id)) return;
    seen.add(notification?.id);
    tappedKeys.put(keyId);
  }

  function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) take(detail.notification);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));

  return (handler) => {
    if (Platform.OS === 'android') {
      void notifee
        .getInitialNotification()
        .then((launch) => take(launch?.notification));
    }
    return tappedKeys.listen(handler);
  };
}

/** Call it as the bundle loads: Notifee sends background events before anything renders. */
export function createNotifier(): NotifierService {
  return {
    ...trackPermission(),
    show,
    clear: () => notifee.cancelDisplayedNotifications(),
    onOpen: trackTaps(),
  };
}
