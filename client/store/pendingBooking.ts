import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Booking } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

import { draftStarted } from './draft';
import { tripsReceived } from './trips';

interface PendingBooking {
  key: string;
  booking: Booking;
}

/** A booking that was sent and has no sure answer yet. Sending it again under its key cannot make a second trip. */
export const pendingBookingSlice = createSlice({
  name: 'pendingBooking',
  initialState: null as PendingBooking | null,
  reducers: {
    bookingSent: (_pending, { payload }: PayloadAction<PendingBooking>) => payload,
    bookingSettled: () => null,
  },
  extraReducers: (builder) =>
    builder
      .addCase(draftStarted, () => null)
      .addCase(tripsReceived, (pending, { payload }) =>
        payload.some(({ status }) => isLive(status)) ? null : pending,
      ),
});

export const { bookingSent, bookingSettled } = pendingBookingSlice.actions;
