import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { catalogueApi } from '@/store/catalogue';
import { type Draft, draftChanged } from '@/store/draft';
import { AFRESH } from '@/store/journeyQueries';
import { mayHaveBooked } from '@/store/sendBooking';
import { selectLiveTrip, selectUnpaidTrip } from '@/store/trips';
import { syncOpenTrips } from '@/store/tripSync';

import { useBookRide } from './useBookRide';
import type { Offer } from './useOffer';
import { useAppDispatch, useAppSelector, useIsOnline } from './useStore';

interface RideRequest {
  send: () => void;
  /** No booking can be made now, whatever the passenger chooses. */
  isBarred: boolean;
  isSending: boolean;
  /** Why the last try made no trip, until the passenger changes something. */
  error: unknown;
}

/** The sheet's Request. `onBooked` is also called when a trip whose answer was lost turns up later. */
export function useRequest({ booking, reprice }: Offer, onBooked: (tripId: string) => void): RideRequest {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const draft = useAppSelector((state) => state.draft);
  const liveTripId = useAppSelector((state) => selectLiveTrip(state)?.id);
  const hasUnpaidTrip = useAppSelector((state) => selectUnpaidTrip(state) !== null);
  const { book, isBooking, error } = useBookRide();
  const [sent, setSent] = useState<Draft | null>(null);

  const isRefused = error !== undefined && !mayHaveBooked(error);
  const bookedId = sent && !isRefused ? liveTripId : undefined;
  const leave = useEffectEvent(onBooked);
  useEffect(() => {
    if (bookedId) leave(bookedId);
  }, [bookedId]);

  // A refusal means that the sheet was out of date: in its fares, its ways to pay, or the trips it knew of.
  const catchUp = useEffectEvent(() => {
    if (booking) reprice();
    void dispatch(catalogueApi.endpoints.config.initiate(undefined, AFRESH));
    void dispatch(syncOpenTrips());
  });
  useEffect(() => {
    if (isRefused) catchUp();
  }, [isRefused]);

  return {
    send() {
      if (!booking) return;
      // The default is the cheapest type, and a change of rates must not swap the taxi that was asked for.
      const asked = { ...draft, taxiTypeId: booking.taxiTypeId };
      dispatch(draftChanged(asked));
      setSent(asked);
      void book(booking);
    },
    isBarred: !isOnline || liveTripId !== undefined || hasUnpaidTrip,
    isSending: isBooking || bookedId !== undefined,
    error: shallowEqual(sent, draft) ? error : undefined,
  };
}
