import { afterAll, expect, it, vi } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { tripsApi } from '@shared/contract/trips';

import { refusalOf } from '../../../demo/testing/actors';
import { book, offeredTripId, remoteJourney, type Ride, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { addSeconds } from '../../clock';

// No chore ever runs here, so only the call itself can notice a deadline.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => void vi.useRealTimers());

let now = new Date();
const server = sharedServer({ clock: { now: () => now } });

async function overdue(status: 'requested' | 'accepted', seconds: number) {
  const ride = await rideTo(server, status, { booking: remoteJourney() });
  now = addSeconds(now, seconds);
  return ride;
}

it.each<[string, (ride: Ride) => Promise<unknown>, object]>([
  ['reading it', ({ read }) => read(), { status: 'no_driver' }],
  ['the poll', ({ passenger, params }) => passenger.call(tripsApi.progress, { params }), { version: 2 }],
  ['the active trip', ({ passenger }) => passenger.call(tripsApi.active, {}), { trip: null }],
  ['history', ({ passenger }) => passenger.call(tripsApi.list, { query: {} }), { trips: [{ status: 'no_driver' }] }],
  ['booking again', ({ passenger }) => book(passenger), { status: 'requested' }],
])('a search is over at 90 s for %s', async (_call, call, answer) => {
  expect(await call(await overdue('requested', 90))).toMatchObject(answer);
});

it('an offer is gone at 15 s', async () => {
  const { driver, params } = await overdue('requested', 15);
  expect(await offeredTripId(driver)).toBeNull();
  expect(await refusalOf(driver.call(drivingApi.accept, { params }))).toMatchObject({ status: 409 });
});

it('cancelling on a silent driver costs nothing', async () => {
  const { passenger, params } = await overdue('accepted', 180);
  const cancelled = await passenger.call(tripsApi.cancel, { params, body: { reason: 'Not coming' } });
  expect(cancelled).toMatchObject({ cancelledBy: 'system', cancelFee: '0.00' });
});

it('a silent driver has lost the trip', async () => {
  const { driver, params } = await overdue('accepted', 180);
  expect(await refusalOf(driver.call(drivingApi.arrive, { params }))).toMatchObject({ status: 409 });
  expect(await driver.call(drivingApi.job, {})).toMatchObject({ trip: null });
});
