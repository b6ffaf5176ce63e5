import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { MessageTarget, PushMessage } from './pushService';

const CHANNEL_ID = 'trips';

const isAway = (): boolean => AppState.currentState === 'background';

// A toast says it while the app shows, so there the notification only waits in the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: isAway(),
    shouldPlaySound: isAway(),
    shouldShowList: true,
    shouldSetBadge: false,
  }),
});

async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('trip.message.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule({ title, body, target }: PushMessage): Promise<void> {
  await prepareChannel();
  await Notifications.scheduleNotificationAsync({
    // A trip's newer message takes the place of its older one.
    identifier: target.screen === 'Contact' ? target.screen : target.tripId,
    content: { title, body, data: { target }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

/** Local notifications. One that the system refuses costs nothing else, so failures go no further than the log. */
export const notifications = {
  /** The passenger is elsewhere, where a toast would go unseen. */
  isAway,

  askPermission(): void {
    // Android shows its prompt only once a channel exists.
    prepareChannel()
      .then(() => Notifications.requestPermissionsAsync())
      .catch(console.warn);
  },

  show(message: PushMessage): void {
    schedule(message).catch(console.warn);
  },

  clear(): void {
    Notifications.dismissAllNotificationsAsync().catch(console.warn);
  },

  /** Also reports the tap that started the app. */
  onTap(open: (target: MessageTarget) => void): () => void {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const target = response?.notification.request.content.data?.target as MessageTarget | undefined;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      open(target);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
