import { nanoid } from '@reduxjs/toolkit';

import { refusalIn } from '@/lib/failure';
import { type Booking, type Trip, tripsApi } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

import type { AppStore } from '.';
import { api, call } from './api';
import { bookingSent, bookingSettled } from './pendingBooking';
import { keepingTrips, UNTRACKED } from './tripQueries';
import { readOpenTrips } from './tripSync';

const { book } = api.injectEndpoints({
  endpoints: (build) => ({
    book: build.mutation<Trip, { key: string; booking: Booking }>({
      queryFn: keepingTrips(({ key, booking }) =>
        call(tripsApi.book, { body: booking, headers: { 'Idempotency-Key': key } }),
      ),
    }),
  }),
}).endpoints;

export type BookingOutcome = { trip: Trip; error?: undefined } | { trip?: undefined; error: unknown };

/** No answer, or a fault in the server, leaves open whether the trip was made. */
export function mayHaveBooked(error: unknown): boolean {
  return error !== undefined && (refusalIn(error)?.status ?? 500) >= 500;
}

/** Books once, however often it is retried: the key is on disk before the request leaves. */
export async function sendBooking(store: AppStore, booking: Booking): Promise<BookingOutcome> {
  const pending = store.getState().pendingBooking;
  const isRetry = pending !== null && JSON.stringify(pending.booking) === JSON.stringify(booking);
  const attempt = isRetry ? pending : { key: nanoid(), booking };
  store.dispatch(bookingSent(attempt));
  await store.flush();

  const { data: trip, error } = await store.dispatch(book.initiate(attempt, UNTRACKED));
  if (mayHaveBooked(error)) {
    const found = (await store.dispatch(readOpenTrips.initiate(undefined, UNTRACKED))).data?.trip;
    return found ? { trip: found } : { error };
  }

  store.dispatch(bookingSettled());
  if (!trip) return { error };
  // The lost attempt made a trip that has since ended, and the passenger still wants a taxi.
  return isRetry && !isLive(trip.status) ? sendBooking(store, booking) : { trip };
}
