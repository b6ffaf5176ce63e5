import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes the app when it has no key. `app.config.ts` notes which platforms were given one. */
export function canDrawMap(): boolean {
  return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
}
