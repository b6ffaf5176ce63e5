import { act, screen } from '@testing-library/react-native';

import type { AppStore } from '@/store';
import { pollStarted } from '@/store/tracking';
import { pollLiveTrip } from '@/store/tripSync';
import type { TripStatus } from '@shared/tripStatus';

import { northOf } from '../../demo/testing/actors';
import { type RideOptions, rideTo } from '../../demo/testing/rides';
import { openApp, server, somewhere } from './openApp';

/** The next poll, without the wait for it. */
export async function poll(store: AppStore) {
  await act(async () => {
    store.dispatch(pollStarted(0));
    await store.dispatch(pollLiveTrip());
    await store.flush();
  });
}

/** Launches the app during a new trip, and waits for Trip live. */
export async function openOnTrip(status: TripStatus, booking: RideOptions['booking'] = {}) {
  const pickup = somewhere();
  const ride = await rideTo(server, status, { booking: { pickup, drop: northOf(pickup, 10 / 1.3), ...booking } });
  const store = await openApp(ride.passenger);
  await screen.findByLabelText('Trip progress');
  return { ...ride, store };
}
