import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface MessageNotification {
  messageId: string;
  threadId: string;
  title: string;
  body: string;
}

const CHANNEL = 'messages';

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function readPermission(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return answer.canAskAgain && !answer.granted ? 'askable' : 'denied';
}

const threadOf = ({ request }: Notifications.Notification): unknown =>
  request.content.data?.threadId;

export const notifications = {
  /** Names our kind of notification in Android's settings. It must exist before one is shown. */
  async prepare(name: string): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async permission(): Promise<Permission> {
    return readPermission(await Notifications.getPermissionsAsync());
  },

  async askPermission(): Promise<Permission> {
    return readPermission(await Notifications.requestPermissionsAsync());
  },

  /** Null where the app cannot open them. */
  openSystemSettings: (() => Linking.openSettings()) as (() => Promise<void>) | null,

  async show({ messageId, threadId, title, body }: MessageNotification): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: messageId,
      content: { title, body, sound: true, data: { threadId } },
      // Means "now" on both systems. A null trigger would use Android's fallback channel.
      trigger: { channelId: CHANNEL },
    });
  },

  /** Takes a thread's notifications out of the tray, or without one all of them. */
  async dismiss(threadId?: string): Promise<void> {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      if (threadId === undefined || threadOf(shown) === threadId) {
        await Notifications.dismissNotificationAsync(shown.request.identifier);
      }
    }
  },

  /** Reports each tap, starting with the one that launched the app. Returns a way to stop. */
  onTap(open: (threadId: string) => void): () => void {
    const follow = (tap: Notifications.NotificationResponse | null): void => {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      const threadId = threadOf(tap.notification);
      if (typeof threadId === 'string') open(threadId);
    };
    const listener = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => listener.remove();
  },
};
