import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PaymentMethod, Place } from '@shared/contract/fields';

export const ENDS = ['pickup', 'drop'] as const;
export type End = (typeof ENDS)[number];

/** A booking being put together. Null fields take their defaults: here, the first type, the profile's method. */
export interface Draft {
  pickup: Place | null;
  drop: Place | null;
  taxiTypeId: string | null;
  roundTrip: boolean;
  waitMinutes: number;
  paymentMethod: PaymentMethod | null;
}

const initialState: Draft = {
  pickup: null,
  drop: null,
  taxiTypeId: null,
  roundTrip: false,
  waitMinutes: 0,
  paymentMethod: null,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftStarted: (_draft, { payload }: PayloadAction<Partial<Draft>>) => ({ ...initialState, ...payload }),
    draftChanged: (draft, { payload }: PayloadAction<Partial<Draft>>) => ({ ...draft, ...payload }),
  },
});

export const { draftStarted, draftChanged } = draftSlice.actions;
