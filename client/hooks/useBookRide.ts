import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import type { AppStore } from '@/store';
import { type BookingOutcome, sendBooking } from '@/store/sendBooking';
import type { Booking } from '@shared/contract/trips';

interface BookRide {
  /** Never rejects. A call made while one is on its way shares that one's outcome. */
  book: (booking: Booking) => Promise<BookingOutcome>;
  isBooking: boolean;
  /** Why the last call made no trip. */
  error: unknown;
}

/** The one way to request a taxi. */
export function useBookRide(): BookRide {
  const store = useStore() as AppStore;
  const onItsWay = useRef<Promise<BookingOutcome> | null>(null);
  const [state, setState] = useState<Omit<BookRide, 'book'>>({ isBooking: false, error: undefined });

  const send = async (booking: Booking): Promise<BookingOutcome> => {
    setState({ isBooking: true, error: undefined });
    const outcome = await sendBooking(store, booking);
    onItsWay.current = null;
    setState({ isBooking: false, error: outcome.error });
    return outcome;
  };

  return { ...state, book: (booking) => (onItsWay.current ??= send(booking)) };
}
