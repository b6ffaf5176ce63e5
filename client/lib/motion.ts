import { Platform } from 'react-native';

/** Spread into an animation's options. A browser has no native driver, and warns if asked for one. */
export const OFF_THREAD = { useNativeDriver: Platform.OS !== 'web' };
