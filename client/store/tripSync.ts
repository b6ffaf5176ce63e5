import { refusalIn } from '@/lib/failure';
import { POLL_EVERY_MS } from '@/lib/liveRide';
import type { ResponseOf } from '@shared/contract/endpoint';
import { type Trip, type TripProgress, tripsApi } from '@shared/contract/trips';
import { blocksBooking } from '@shared/tripRules';
import { isLive } from '@shared/tripStatus';

import type { AppThunk } from '.';
import { api, call } from './api';
import { pollStarted, progressReceived } from './tracking';
import { keepingTrips, UNTRACKED } from './tripQueries';
import { selectLiveTrip, tripForgotten } from './trips';

type OpenTrips = ResponseOf<typeof tripsApi.active>;

/** The timer and the location task may both be running, and share one poll. */
const MIN_GAP_MS = POLL_EVERY_MS - 1000;

// Mutations, since a query would wait on an earlier request that hangs, and take its older answer.
export const { readOpenTrips, readTrip, readProgress } = api.injectEndpoints({
  endpoints: (build) => ({
    readOpenTrips: build.mutation<OpenTrips, void>({
      queryFn: keepingTrips<void, OpenTrips>(
        () => call(tripsApi.active, {}),
        ({ trip, unpaidTrip }) => [trip, unpaidTrip].filter((open) => open !== null),
      ),
    }),
    readTrip: build.mutation<Trip, string>({ queryFn: keepingTrips((id) => call(tripsApi.get, { params: { id } })) }),
    readProgress: build.mutation<TripProgress, string>({ query: (id) => call(tripsApi.progress, { params: { id } }) }),
  }),
}).endpoints;

/** Resolves to the trip as the server has it now, or to undefined if the server would not say. */
export function refreshTrip(tripId: string): AppThunk<Promise<Trip | undefined>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(readTrip.initiate(tripId, UNTRACKED));
    // Kept, a trip that the server no longer has would block booking for ever.
    if (refusalIn(error)?.status === 404) dispatch(tripForgotten(tripId));
    return data;
  };
}

/** Learns of open trips made elsewhere, and of what became of those that this device last saw open. */
export function syncOpenTrips(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data: open } = await dispatch(readOpenTrips.initiate(undefined, UNTRACKED));
    if (!open) return;
    const outdated = Object.values(getState().trips).filter(
      (trip) => (isLive(trip.status) || blocksBooking(trip)) && ![open.trip?.id, open.unpaidTrip?.id].includes(trip.id),
    );
    await Promise.all(outdated.map(({ id }) => dispatch(refreshTrip(id))));
  };
}

/** One poll of the live trip, if there is one. The whole trip is read again only when it has changed. */
export function pollLiveTrip(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const tripId = selectLiveTrip(getState())?.id;
    if (!tripId || Math.abs(Date.now() - getState().tracking.polledAtMs) < MIN_GAP_MS) return;
    dispatch(pollStarted(Date.now()));

    const { data: progress, error } = await dispatch(readProgress.initiate(tripId, UNTRACKED));
    const known = getState().trips[tripId];
    if (!known) return;
    if (progress ? progress.version > known.version : refusalIn(error)?.status === 404)
      await dispatch(refreshTrip(tripId));
    else if (progress) dispatch(progressReceived({ tripId, progress }));
  };
}
