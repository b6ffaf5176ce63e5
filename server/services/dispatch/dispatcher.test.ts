import { expect, it } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import { tripsApi } from '@shared/contract/trips';

import { type Driver, northOf, refusalOf } from '../../../demo/testing/actors';
import { book, offeredTripId, remoteJourney, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { addSeconds } from '../../clock';

const server = sharedServer();

/** A trip that has just been booked, with a driver at each of these distances. */
async function search(...distancesKm: number[]) {
  const journey = remoteJourney();
  const drivers = await Promise.all(distancesKm.map((km) => server.addDriver(northOf(journey.pickup, km))));
  const passenger = await server.addPassenger();
  const params = { id: (await book(passenger, journey)).id };
  return {
    ...journey,
    passenger,
    params,
    drivers,
    holders: async () => (await Promise.all(drivers.map(offeredTripId))).map((id) => id === params.id),
    status: async () => (await passenger.call(tripsApi.get, { params })).status,
  };
}

async function expectRefusedAndFree(driver: Driver, params: { id: string }) {
  expect(await refusalOf(driver.call(drivingApi.accept, { params }))).toMatchObject({
    status: 409,
    code: 'offer_gone',
  });
  const journey = remoteJourney();
  await driver.moveTo(journey.pickup);
  const next = await book(await server.addPassenger(), journey);
  expect(await driver.call(drivingApi.accept, { params: { id: next.id } })).toMatchObject({ status: 'accepted' });
}

it('offers a trip at once, for 15 s, to the nearest driver alone', async () => {
  const { drivers, holders, params, pickup, drop } = await search(2, 1, 3);
  expect(await holders()).toEqual([false, true, false]);
  const expiresAt = addSeconds(server.clock.now(), 15).toISOString();
  expect((await drivers[1]!.call(drivingApi.job, {})).offer).toEqual({ tripId: params.id, pickup, drop, expiresAt });
  expect(await refusalOf(drivers[0]!.call(drivingApi.accept, { params }))).toMatchObject({ status: 404 });
});

it('passes over taxis that are too far, of another type, stale, offline or busy', async () => {
  const journey = remoteJourney();
  const stale = await server.addDriver(journey.pickup);
  await server.advance(61);
  const { driver: busy } = await rideTo(server, 'accepted', { booking: journey });
  await busy.moveTo(journey.pickup);
  const offline = await server.addDriver(journey.pickup);
  await offline.moveTo(journey.pickup, false);
  const van = await server.addDriver(journey.pickup, { taxiTypeId: 'van' });
  const far = await server.addDriver(northOf(journey.pickup, 5.01));

  await book(await server.addPassenger(), journey);
  expect(await Promise.all([stale, busy, offline, van, far].map(offeredTripId))).toEqual(Array(5).fill(null));
});

it('passes the offer on at once on a decline, after 15 s of silence, and asks nobody twice', async () => {
  const { drivers, holders, params } = await search(1, 2, 3);
  await drivers[0]!.call(drivingApi.decline, { params });
  await drivers[0]!.call(drivingApi.decline, { params });
  expect(await holders()).toEqual([false, true, false]);
  await server.advance(14);
  expect(await holders()).toEqual([false, true, false]);
  await server.advance(1);
  expect(await holders()).toEqual([false, false, true]);
  await server.advance(15);
  expect(await holders()).toEqual([false, false, false]);
});

it.each([
  ['goes offline', (driver: Driver) => driver.moveTo({ lat: 0, lng: 0 }, false)],
  ['is retired', ({ id }: Driver) => server.admin.call(fleetApi.retireDriver, { params: { id } })],
])('passes the offer on without waiting it out when its driver %s', async (_what, leave) => {
  const { drivers, params } = await search(1, 2);
  await leave(drivers[0]!);
  await server.advance(0);
  expect(await offeredTripId(drivers[1]!)).toBe(params.id);
});

it.each([
  ['at home', { lat: -34.9, lng: -56.2 }, { lat: -34.9, lng: -56.21 }],
  ['at 78° north', { lat: 78.2, lng: 15.6 }, { lat: 78.2, lng: 15.64 }],
  ['across the date line', { lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.995 }],
])('prefers a taxi that has come nearer since the last search, %s', async (_where, point, nearer) => {
  const pickup = { ...point, label: 'Pickup' };
  const booking = { pickup, drop: northOf(pickup, 3) };
  await server.addDriver(northOf(pickup, 1));
  await rideTo(server, 'cancelled', { booking });
  const newcomer = await server.addDriver(nearer);
  const { id } = await book(await server.addPassenger(), booking);
  expect(await offeredTripId(newcomer)).toBe(id);
});

it('still finds the nearest taxi when the neighbourhood has emptied since the last search', async () => {
  const pickup = { label: 'Pickup', lat: 0, lng: 40 };
  const booking = { pickup, drop: northOf(pickup, 3) };
  const leaving = await server.addDriver(northOf(pickup, 1));
  await rideTo(server, 'cancelled', { booking });
  // 1.4 km off, on the diagonal.
  await leaving.moveTo({ lat: 0.009, lng: 40.009 });
  const nearest = await server.addDriver(northOf(pickup, 1.3));
  const { id } = await book(await server.addPassenger(), booking);
  expect(await offeredTripId(nearest)).toBe(id);
});

it('finds a driver who comes online at second 60', async () => {
  const { pickup, params, status } = await search();
  await server.advance(60);
  const late = await server.addDriver(pickup);
  await server.advance(1);
  await late.call(drivingApi.accept, { params });
  expect(await status()).toBe('accepted');
});

it('Acceptance check 6: searches for the full 90 s, then gives up', async () => {
  const { status, passenger, params } = await search();
  await server.advance(89.999);
  expect(await status()).toBe('requested');
  await server.advance(0.001);
  expect(await passenger.call(tripsApi.get, { params })).toMatchObject({
    status: 'no_driver',
    paymentStatus: 'pending',
    amountDue: '0.00',
  });
});

it('gives a freed driver the trip that has waited longest', async () => {
  const booking = remoteJourney();
  const { driver, params } = await rideTo(server, 'in_progress', { booking });
  await driver.moveTo(booking.pickup);
  const first = await book(await server.addPassenger(), { ...booking, pickup: northOf(booking.pickup, 3) });
  await server.advance(1);
  await book(await server.addPassenger(), booking);
  await driver.call(drivingApi.complete, { params, body: {} });
  expect(await offeredTripId(driver)).toBe(first.id);
});

it('refuses an accept after the offer lapsed, and the driver is free', async () => {
  const { drivers, params } = await search(1);
  await server.advance(15);
  await expectRefusedAndFree(drivers[0]!, params);
});

it('refuses an accept after 90 s even of a recent offer, and the driver is free', async () => {
  const { pickup, params } = await search();
  await server.advance(85);
  const driver = await server.addDriver(pickup);
  await server.advance(0);
  expect((await driver.call(drivingApi.job, {})).offer?.expiresAt).toBe(
    addSeconds(server.clock.now(), 5).toISOString(),
  );
  await server.advance(5);
  await expectRefusedAndFree(driver, params);
});

it('refuses an accept after a cancellation, and the driver is free', async () => {
  const { drivers, passenger, params } = await search(1);
  await passenger.call(tripsApi.cancel, { params, body: { reason: 'Walked' } });
  await expectRefusedAndFree(drivers[0]!, params);
});
