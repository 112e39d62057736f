import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Notice {
  id: string;
  roundId: string;
  title: string;
  body: string;
  /** Milliseconds since 1970. */
  at: number;
}

export interface PushService {
  /** Asks the user if need be, and resolves to whether notices may be shown. */
  register(): Promise<boolean>;
  /** Replaces any notice with the same id. */
  schedule(notice: Notice): Promise<void>;
  /** Tells of each notice that is tapped, even the one that opened the app. Returns the function that stops it. */
  onReceive(handler: (roundId: string) => void): () => void;
  cancelScheduled(): Promise<void>;
  dismissShown(): Promise<void>;
}

const CHANNEL = 'reminders';

/** Local notifications: no push vendor is involved. */
export const push: PushService = {
  async register() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    // Android asks only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Round reminders',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule({ id, roundId, title, body, at }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { roundId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  onReceive(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const roundId = response?.notification.request.content.data?.roundId;
      if (typeof roundId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(roundId);
    }
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },

  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),
};
