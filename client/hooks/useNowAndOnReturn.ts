import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `task` now, whenever it changes, and each time the passenger comes back to the app. */
export function useNowAndOnReturn(task: () => unknown): void {
  useEffect(() => {
    task();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && task());
    return () => subscription.remove();
  }, [task]);
}
