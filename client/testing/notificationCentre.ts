import type { NotificationRequestInput } from 'expo-notifications';

type Tap = { notification: { request: NotificationRequestInput } };

const listeners = new Set<(tap: Tap) => void>();
let lastTap: Tap | null = null;

/** The phone's side of local notifications. */
export const notificationCentre = {
  shown: [] as NotificationRequestInput[],
  tap(request: NotificationRequestInput) {
    const tap = (lastTap = { notification: { request } });
    listeners.forEach((listener) => listener(tap));
  },
};

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: async (request: NotificationRequestInput) => void notificationCentre.shown.push(request),
  dismissAllNotificationsAsync: async () => void notificationCentre.shown.splice(0),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
