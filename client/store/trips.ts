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
  },
});

export const { tripsReceived } = tripsSlice.actions;

export const selectTripsNewestFirst = createSelector(tripsSlice.selectSlice, (trips): Trip[] =>
  Object.values(trips).sort((left, right) => (left.requestedAt + left.id < right.requestedAt + right.id ? 1 : -1)),
);

export const selectLiveTrip = createSelector(
  selectTripsNewestFirst,
  (trips): Trip | null => trips.find((trip) => isLive(trip.status)) ?? null,
);

export const selectUnpaidTrip = createSelector(
  selectTripsNewestFirst,
  (trips): Trip | null => trips.find(blocksBooking) ?? null,
);
