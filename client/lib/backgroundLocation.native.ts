import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { BRAND } from '@/constants/theme';
import { i18n } from '@/i18n';

import { POLL_EVERY_MS } from './liveRide';

export const LOCATION_TASK = 'follow-live-trip';

const isAvailable = !isRunningInExpoGo();

/**
 * Location updates that keep the app running out of sight. Started while the app shows, they need only the
 * "while using" permission on both platforms.
 */
export const backgroundLocation = {
  isAvailable,

  isAllowed: async (): Promise<boolean> => (await Location.getForegroundPermissionsAsync()).granted,

  async askPermission(): Promise<void> {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted) await (canAskAgain ? Location.requestForegroundPermissionsAsync() : Linking.openSettings());
    else if (!(await Location.hasServicesEnabledAsync())) await Linking.openSettings();
  },

  start: (): Promise<void> =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      // Wi-Fi and masts are enough: the updates matter for their timing, not their place.
      accuracy: Location.Accuracy.Balanced,
      timeInterval: POLL_EVERY_MS,
      deferredUpdatesInterval: POLL_EVERY_MS - 1000,
      // A passenger who waits at the kerb is standing still.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('trip.background.serviceTitle'),
        notificationBody: i18n.t('trip.background.serviceBody'),
        notificationColor: BRAND.rose,
      },
    }),

  async stop(): Promise<void> {
    if (isAvailable && (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK))) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },
};
