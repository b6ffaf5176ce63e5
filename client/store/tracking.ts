import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Trip, TripProgress } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

import { tripsReceived } from './trips';

/** `unavailable` where the platform has no background location; `off` where it is not wanted or not allowed. */
export type BackgroundStatus = 'on' | 'off' | 'unavailable';

interface TrackingState {
  progress: Record<string, TripProgress>;
  polledAtMs: number;
  /** Null until known. */
  background: BackgroundStatus | null;
}

const initialState: TrackingState = { progress: {}, polledAtMs: 0, background: null };

function progressOf({ version, etaMin, driver }: Trip): TripProgress {
  return { version, etaMin, position: driver?.position ?? null };
}

/** Answers can overtake each other. The taxi moves without the version growing, so its report's time breaks ties. */
function keepIfNewer({ progress }: TrackingState, tripId: string, next: TripProgress): void {
  const known = progress[tripId];
  const isNewer =
    next.version === known?.version
      ? (next.position?.updatedAt ?? '') > (known.position?.updatedAt ?? '')
      : next.version > (known?.version ?? -1);
  if (isNewer) progress[tripId] = next;
}

/** What changes with every poll. It is kept apart from `trips` so that a moving taxi writes nothing to disk. */
export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    pollStarted(tracking, { payload }: PayloadAction<number>) {
      tracking.polledAtMs = payload;
    },
    progressReceived(tracking, { payload }: PayloadAction<{ tripId: string; progress: TripProgress }>) {
      keepIfNewer(tracking, payload.tripId, payload.progress);
    },
    backgroundChanged(tracking, { payload }: PayloadAction<BackgroundStatus>) {
      tracking.background = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tripsReceived, (tracking, { payload }) => {
      for (const trip of payload) if (isLive(trip.status)) keepIfNewer(tracking, trip.id, progressOf(trip));
    }),
});

export const { pollStarted, progressReceived, backgroundChanged } = trackingSlice.actions;

/** The taxi's latest position and ETA. An ETA from another version may be to another place, so it is never mixed in. */
export const selectProgress = createSelector(
  (state: { tracking: TrackingState }, trip: Trip) => state.tracking.progress[trip.id],
  (_state: unknown, trip: Trip) => trip,
  (polled, trip): TripProgress => (polled?.version === trip.version ? polled : progressOf(trip)),
);
