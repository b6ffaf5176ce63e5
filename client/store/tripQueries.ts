import type { Dispatch } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { Failure } from '@/lib/failure';
import { type Trip, tripsApi } from '@shared/contract/trips';

import { api, type ApiCall, call } from './api';
import { tripsReceived } from './trips';

type Outcome<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined };
type Send = (apiCall: ApiCall) => Outcome<unknown> | PromiseLike<Outcome<unknown>>;

/** For a mutation whose caller awaits its outcome, so that the query cache need not keep it. */
export const UNTRACKED = { track: false };

/** A `queryFn` for a call that answers with trips: they are in the store before its caller goes on. */
export function keepingTrips<Arg, Answer = Trip>(
  toCall: (arg: Arg) => ApiCall,
  tripsIn: (answer: Answer) => Trip[] = (answer) => [answer as Trip],
): (arg: Arg, queryApi: BaseQueryApi, extra: unknown, send: Send) => Promise<Outcome<NoInfer<Answer>>> {
  return async (arg, { dispatch }: { dispatch: Dispatch }, _extra, send) => {
    const outcome = (await send(toCall(arg))) as Outcome<Answer>;
    if (!outcome.error) dispatch(tripsReceived(tripsIn(outcome.data)));
    return outcome;
  };
}

export const tripQueries = api.injectEndpoints({
  endpoints: (build) => ({
    trip: build.query<Trip, string>({ queryFn: keepingTrips((id) => call(tripsApi.get, { params: { id } })) }),
  }),
});
