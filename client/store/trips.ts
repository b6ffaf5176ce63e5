import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Trip } from '@shared/contract/trips';
import { blocksBooking } from '@shared/tripRules';
import { isLive } from '@shared/tripStatus';

type TripsById = Record<string, Trip>;

/** Every trip this device has seen. All screens read trips from here, so they agree and work offline. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: {} as TripsById,
  reducers: {
    tripsReceived(trips, { payload }: PayloadAction<Trip[]>) {
      for (const trip of payload) {
        // Answers can overtake each other, so only a newer one counts.
        if (trip.version > (trips[trip.id]?.version ?? -1)) trips[trip.id] = trip;
      }
    },
    tripForgotten(trips, { payload }: PayloadAction<string>) {
      delete trips[payload];
    },
  },
});

export const { tripsReceived, tripForgotten } = tripsSlice.actions;

function newestFirst(trips: TripsById): Trip[] {
  return Object.values(trips).sort((left, right) =>
    left.requestedAt + left.id < right.requestedAt + right.id ? 1 : -1,
  );
}

/** The cache is one stored value, which Android cannot read back beyond about 2 MB. */
const MOST_SAVED = { trips: 200, characters: 1_000_000 };

/** The newest trips, as many as the cache has room for. Older ones stay in memory, for History to page through. */
export function tripsWorthSaving(trips: TripsById): TripsById {
  const saved: TripsById = {};
  let characters = 0;
  for (const trip of newestFirst(trips).slice(0, MOST_SAVED.trips)) {
    characters += JSON.stringify(trip).length;
    if (characters > MOST_SAVED.characters) break;
    saved[trip.id] = trip;
  }
  return saved;
}

export const selectTripsNewestFirst = createSelector(tripsSlice.selectSlice, newestFirst);

export const selectLiveTrip = createSelector(
  selectTripsNewestFirst,
  (trips): Trip | null => trips.find((trip) => isLive(trip.status)) ?? null,
);

export const selectUnpaidTrip = createSelector(
  selectTripsNewestFirst,
  (trips): Trip | null => trips.find(blocksBooking) ?? null,
);
