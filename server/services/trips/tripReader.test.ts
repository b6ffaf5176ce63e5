import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { tripsApi } from '@shared/contract/trips';
import { decodeRoute, distanceKm } from '@shared/geo';

import { straightLineCity } from '../../../demo/straightLineCity';
import { northOf, refusalOf } from '../../../demo/testing/actors';
import { book, remoteJourney, type Ride, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';

const route = vi.fn(straightLineCity.route);
const server = sharedServer({ city: { ...straightLineCity, route } });

const poll = ({ passenger, params }: Ride) => passenger.call(tripsApi.progress, { params });

describe('tracking', () => {
  it('counts the ETA down along the approach without routing again', async () => {
    const ride = await rideTo(server, 'accepted', { booking: remoteJourney() });
    expect(await poll(ride)).toMatchObject({ version: 2, etaMin: 4 });
    route.mockClear();
    const { lat, lng } = northOf(ride.trip.pickup, 0.5);
    await ride.driver.moveTo({ lat, lng: lng + 0.0003 });
    expect(await poll(ride)).toMatchObject({ version: 2, etaMin: 2, position: { lat } });
    expect(route).not.toHaveBeenCalled();
  });

  it('routes the approach again, once, when the taxi has left it', async () => {
    const ride = await rideTo(server, 'accepted', { booking: remoteJourney() });
    const detour = northOf(ride.trip.pickup, -2);
    await ride.driver.moveTo(detour);
    for (const answer of await Promise.all([poll(ride), poll(ride), ride.read()])) {
      expect(answer).toMatchObject({ version: 3, etaMin: 7 });
    }
    expect(distanceKm(decodeRoute((await ride.read()).approachRoute!)[0]!, detour)).toBeLessThan(0.01);
  });

  it('does not keep routing a taxi that has no road, and recovers once it moves', async () => {
    const ride = await rideTo(server, 'accepted', { booking: remoteJourney() });
    await ride.driver.moveTo(northOf(ride.trip.pickup, 3));
    route.mockReturnValueOnce('outside_area');
    expect([await poll(ride), await poll(ride)]).toMatchObject(Array(2).fill({ version: 3, etaMin: null }));
    await ride.driver.moveTo(northOf(ride.trip.pickup, 2));
    expect(await poll(ride)).toMatchObject({ version: 4, etaMin: 7 });
  });

  it('gives the ETA to the end of each leg, and hides the taxi afterwards', async () => {
    const ride = await rideTo(server, 'arriving', { booking: { ...remoteJourney(), roundTrip: true } });
    const { driver, params, trip } = ride;
    expect(await poll(ride)).toMatchObject({ etaMin: 0 });
    await driver.call(drivingApi.start, { params });
    await driver.moveTo(northOf(trip.pickup, 6));
    expect(await poll(ride)).toMatchObject({ etaMin: 6 });
    await driver.call(drivingApi.changeLeg, { params, body: { leg: 'waiting' } });
    expect(await poll(ride)).toMatchObject({ etaMin: null });
    await driver.call(drivingApi.changeLeg, { params, body: { leg: 'return' } });
    expect(await poll(ride)).toMatchObject({ etaMin: 19 });
    await driver.call(drivingApi.complete, { params, body: {} });
    expect(await poll(ride)).toMatchObject({ etaMin: null, position: null });
    expect((await ride.read()).driver).toMatchObject({ name: 'Test Driver', position: null });
  });

  it.each(['', '/progress'])('answers an unchanged poll of /trips/:id%s with 304', async (suffix) => {
    const { passenger, driver, trip } = await rideTo(server, 'accepted', { booking: remoteJourney() });
    const get = (etag: string) =>
      fetch(`${server.url}/trips/${trip.id}${suffix}`, {
        headers: { Authorization: `Bearer ${passenger.token}`, 'If-None-Match': etag },
      });
    const etag = (await get('"none"')).headers.get('etag')!;
    await server.advance(5);
    expect((await get(etag)).status).toBe(304);
    await driver.moveTo(northOf(trip.pickup, 0.9));
    expect((await get(etag)).status).toBe(200);
  });

  it("finds neither somebody else's trip nor a made-up one", async () => {
    const { trip } = await rideTo(server, 'accepted', { booking: remoteJourney() });
    const stranger = await server.addPassenger();
    for (const id of [trip.id, randomUUID(), 'nonsense']) {
      for (const endpoint of [tripsApi.get, tripsApi.progress, tripsApi.share]) {
        expect(await refusalOf(stranger.call(endpoint, { params: { id } }))).toMatchObject({ status: 404 });
      }
      const cancelling = stranger.call(tripsApi.cancel, { params: { id }, body: { reason: 'Not mine' } });
      expect(await refusalOf(cancelling)).toMatchObject({ status: 404 });
    }
    expect(await stranger.call(tripsApi.list, { query: {} })).toEqual({ trips: [], nextCursor: null });
  });
});

describe('history', () => {
  it('pages 20 at a time, newest first, with no repeat or gap when trips tie or arrive meanwhile', async () => {
    const passenger = await server.addPassenger();
    const journey = remoteJourney();
    const addTrip = async () => {
      const { id } = await book(passenger, journey);
      return passenger.call(tripsApi.cancel, { params: { id }, body: { reason: 'Testing' } });
    };
    const booked = [];
    for (let count = 0; count < 23; count += 1) {
      if (count % 6 === 0) await server.advance(1);
      booked.push(await addTrip());
    }

    const first = await passenger.call(tripsApi.list, { query: {} });
    await server.advance(1);
    await addTrip();
    const second = await passenger.call(tripsApi.list, { query: { cursor: first.nextCursor!, limit: 3 } });

    expect([first.trips.length, second.nextCursor]).toEqual([20, null]);
    const listed = [...first.trips, ...second.trips];
    expect(listed.map(({ id }) => id).sort()).toEqual(booked.map(({ id }) => id).sort());
    expect(listed.map(({ requestedAt }) => requestedAt)).toEqual(
      booked.map(({ requestedAt }) => requestedAt).reverse(),
    );
  });

  it.each([{ cursor: 'junk' }, { limit: 0 }, { limit: 101 }])('refuses %j', async (query) => {
    const listing = (await server.addPassenger()).call(tripsApi.list, { query });
    expect(await refusalOf(listing)).toMatchObject({ status: 400, field: Object.keys(query)[0] });
  });
});
