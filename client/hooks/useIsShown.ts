import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Whether anyone can see this screen: it is on top, and the app is not in the background. */
export function useIsShown(): boolean {
  // Unlike `useIsFocused`, this also serves a page outside any navigator.
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const appState = AppState.addEventListener('change', onChange);
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => {
        appState?.remove();
        stops.forEach((stop) => stop?.());
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background' && (navigation?.isFocused() ?? true),
  );
}
