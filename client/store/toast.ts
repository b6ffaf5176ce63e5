import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Where a tap on a message leads. */
export type MessageTarget = { screen: 'TripLive' | 'Payment' | 'Receipt'; tripId: string } | { screen: 'Contact' };

export interface Toast {
  title: string;
  body?: string;
  target?: MessageTarget;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
