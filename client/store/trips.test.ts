import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Trip } from '@shared/contract/trips';

import { createAppStore } from '.';
import { progressReceived, selectProgress } from './tracking';
import { tripsReceived } from './trips';

const atMinute = (minute: number) => new Date(minute * 60_000).toISOString();
const tripAt = (minute: number, route = '') =>
  ({ id: `trip-${minute}`, version: 1, status: 'completed', requestedAt: atMinute(minute), route }) as Trip;

async function storeWith(trips: Trip[]) {
  const store = createAppStore();
  await store.restored;
  store.dispatch(tripsReceived(trips));
  await store.flush();
  return { store, cache: (await AsyncStorage.getItem('persist:taxi'))! };
}

it('saves the newest 200 trips, and keeps the rest in memory', async () => {
  const trips = Array.from({ length: 250 }, (_, minute) => tripAt(minute));
  const { store, cache } = await storeWith(trips);
  expect(Object.values(JSON.parse(JSON.parse(cache).trips))).toEqual(trips.slice(50).reverse());
  expect(Object.keys(store.getState().trips)).toHaveLength(250);
});

it('saves fewer when their routes are long', async () => {
  const { cache } = await storeWith(Array.from({ length: 200 }, (_, minute) => tripAt(minute, 'a'.repeat(20_000))));
  expect(cache.length).toBeLessThan(1_100_000);
  expect(cache).toContain('trip-199');
});

it('ignores a position that an earlier answer has overtaken', async () => {
  const trip = { ...tripAt(0), status: 'accepted' } as const;
  const { store } = await storeWith([trip]);
  const reports = [2, 1].map((minute) => ({
    version: 1,
    etaMin: 5 - minute,
    position: { lat: minute, lng: 0, heading: 0, updatedAt: atMinute(minute) },
  }));
  for (const progress of reports) store.dispatch(progressReceived({ tripId: trip.id, progress }));
  expect(selectProgress(store.getState(), trip)).toEqual(reports[0]);
});
