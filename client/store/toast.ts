import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageTarget } from '@/lib/pushService';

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
