import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, render } from '@testing-library/react-native';

import { App } from '@/App';
import { tokenVault } from '@/lib/tokenVault';
import { type AppStore, createAppStore } from '@/store';
import { api } from '@/store/api';

import { actorsAt, type Passenger } from '../../demo/testing/actors';

configure({ asyncUtilTimeout: 20_000 });

/** The real server, which all screen tests share. Keep a test's taxis away from other tests' with `somewhere`. */
export const server = actorsAt(process.env.EXPO_PUBLIC_API_URL!, process.env.TEST_ADMIN_TOKEN!);

export function somewhere(label = 'Test Street 1') {
  return { label, lat: Math.random() * 100 - 50, lng: Math.random() * 340 - 170 };
}

let openStore: AppStore | undefined;

export async function closeApp() {
  if (!openStore) return;
  await cleanupAsync();
  await openStore.flush();
  openStore.dispatch(api.util.resetApiState());
  openStore = undefined;
  // The store tells its subscribers on the next frame, which must not outlive the test.
  await new Promise(requestAnimationFrame);
}

/** Starts the app on what the device has saved, as after being killed. */
export async function reopenApp(): Promise<AppStore> {
  await closeApp();
  const store = (openStore = createAppStore());
  render(<App store={store} />);
  await act(() => store.restored);
  return store;
}

/** Starts the whole app on a fresh install, signed in if given a passenger. */
export async function openApp(passenger?: Passenger): Promise<AppStore> {
  await closeApp();
  await AsyncStorage.clear();
  await (passenger ? tokenVault.write(passenger.token) : tokenVault.clear());
  return reopenApp();
}

afterEach(closeApp);
