import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import { catalogueSlice } from './catalogue';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { draftSlice } from './draft';
import { pendingBookingSlice } from './pendingBooking';
import { profileSlice } from './profile';
import { sessionSlice, signedIn, signedOut } from './session';
import { settingsSlice } from './settings';
import { signInSlice } from './signIn';
import { ticketsSlice } from './tickets';
import { toastSlice } from './toast';
import { trackingSlice } from './tracking';
import { tripsSlice } from './trips';
import { whereaboutsSlice } from './whereabouts';

const slices = combineSlices(
  api,
  catalogueSlice,
  connectionSlice,
  deviceSlice,
  draftSlice,
  pendingBookingSlice,
  profileSlice,
  sessionSlice,
  settingsSlice,
  signInSlice,
  ticketsSlice,
  toastSlice,
  trackingSlice,
  tripsSlice,
  whereaboutsSlice,
);

export type RootState = ReturnType<typeof slices>;

// prettier-ignore
export const PERSISTED: (keyof RootState)[] = [
  'catalogue',
  'device',
  'draft',
  'pendingBooking',
  'profile',
  'settings',
  'signIn',
  'tickets',
  'trips',
];

/** Everything else is the passenger's, and goes when they do. The query cache is reset by its own action. */
const OF_THE_DEVICE: (keyof RootState)[] = ['api', 'catalogue', 'connection', 'device', 'settings', 'signIn'];

export const passengerChanged = isAnyOf(signedIn, signedOut);

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const kept =
    state && passengerChanged(action) ? Object.fromEntries(OF_THE_DEVICE.map((key) => [key, state[key]])) : state;
  return slices(kept, action);
}
