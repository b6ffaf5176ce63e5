import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  pushToken: string | null;
  /** Android does not tell "refused" from "never asked", and nobody should be asked twice. */
  askedToNotify: boolean;
  /** False once the passenger has turned background location off. */
  followInBackground: boolean;
}

const initialState: DeviceState = { pushToken: null, askedToNotify: false, followInBackground: true };

/** What this installation remembers about its messages, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (device, { payload }: PayloadAction<Partial<DeviceState>>) => ({ ...device, ...payload }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
