import { getForegroundPermissionsAsync } from 'expo-location';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { toastShown } from '@/store/toast';
import { locationRead } from '@/store/whereabouts';

import { useAppDispatch } from './useStore';

/** Asks for the location permission again or, where the system no longer asks, leads to its switch. */
export function useEnableLocation(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return async () => {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    if (status === 'denied' && Platform.OS === 'web') dispatch(toastShown({ title: t('home.allowInBrowser') }));
    else if (status === 'denied' && !canAskAgain) await Linking.openSettings();
    else await dispatch(locationRead({ askAgain: true }));
  };
}
