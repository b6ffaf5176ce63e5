import { AppState } from 'react-native';

import { backgroundLocation } from '@/lib/backgroundLocation';

import type { AppStore, AppThunk } from '.';
import { deviceChanged } from './device';
import { startPush } from './push';
import type { RootState } from './rootReducer';
import { backgroundChanged, type BackgroundStatus } from './tracking';
import { selectLiveTrip } from './trips';
import { pollLiveTrip } from './tripSync';

async function startOrStop(state: RootState): Promise<BackgroundStatus | null> {
  if (!backgroundLocation.isAvailable) return 'unavailable';
  const isWanted = selectLiveTrip(state) !== null && state.device.followInBackground;
  if (!isWanted || !(await backgroundLocation.isAllowed())) {
    await backgroundLocation.stop();
    return 'off';
  }
  // Both platforms let it start only while the app shows.
  if (AppState.currentState === 'background') return null;
  await backgroundLocation.start();
  return 'on';
}

/** Changes take turns, or a slow start could outlive the stop that follows it. */
let lastChange: Promise<void> = Promise.resolve();

/** Runs background location exactly while a trip is live and the passenger allows it. Never prompts. */
export function syncBackground(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    (lastChange = lastChange.then(async () => {
      // It cannot start with the phone's location turned off, which costs nothing but the background.
      const status = await startOrStop(getState()).catch(() => 'off' as const);
      if (status) dispatch(backgroundChanged(status));
    }));
}

export function chooseBackground(followInBackground: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(deviceChanged({ followInBackground }));
    if (followInBackground) await backgroundLocation.askPermission();
    await dispatch(syncBackground());
  };
}

/** What the location task does each time it wakes, perhaps in a process that has no screen. */
export async function followInBackground(store: AppStore): Promise<void> {
  await store.restored;
  startPush(store);
  await store.dispatch(pollLiveTrip());
  await store.flush();
  if (!selectLiveTrip(store.getState())) await store.dispatch(syncBackground());
}
