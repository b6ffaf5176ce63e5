import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes the app when it has no key. `app.config.ts` notes which platforms were given one. */
export function canDrawMap(): boolean {
  // Expo Go ignores ours: it has its own key on Android, and no Google Maps on iOS.
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) return Platform.OS === 'android';
  return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
}
