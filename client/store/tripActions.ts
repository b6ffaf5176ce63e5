import type { ResponseOf } from '@shared/contract/endpoint';
import { type Cancellation, type SharedTrip, type Trip, tripsApi } from '@shared/contract/trips';

import type { AppThunk } from '.';
import { api, call } from './api';
import { keepingTrips, UNTRACKED } from './tripQueries';
import { refreshTrip } from './tripSync';

export const tripActionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    cancelTrip: build.mutation<Trip, { id: string; body: Cancellation }>({
      queryFn: keepingTrips(({ id, body }) => call(tripsApi.cancel, { params: { id }, body })),
    }),
    shareLink: build.mutation<ResponseOf<typeof tripsApi.share>, string>({
      query: (id) => call(tripsApi.share, { params: { id } }),
    }),
    followedTrip: build.query<SharedTrip, string>({ query: (token) => call(tripsApi.follow, { params: { token } }) }),
  }),
});

export interface CancelFailure {
  error: unknown;
  /** The trip as the server had it afterwards. Without it, the cancellation may still have gone through. */
  trip: Trip | undefined;
}

/** Resolves to null once the trip is cancelled. An answer can be lost, so the server is asked before any failure is told. */
export function cancelTrip(id: string, body: Cancellation): AppThunk<Promise<CancelFailure | null>> {
  return async (dispatch) => {
    const { error } = await dispatch(tripActionsApi.endpoints.cancelTrip.initiate({ id, body }, UNTRACKED));
    if (!error) return null;
    const trip = await dispatch(refreshTrip(id));
    return trip?.status === 'cancelled' ? null : { error, trip };
  };
}
