import { beforeAll, describe, expect, it, vi } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import type { LatLng } from '@shared/geo';

import { straightLineCity } from '../../demo/straightLineCity';
import { DEMO_TAXI_TYPES } from '../../demo/taxiTypes';
import { callerAt, northOf, type Passenger, refusalOf } from '../../demo/testing/actors';
import { remoteJourney, rideTo } from '../../demo/testing/rides';
import { sharedServer } from '../../demo/testing/sharedServer';
import { HAS_POSTGRES, startTestServer } from '../../demo/testing/testServer';
import { LARGE_FLEET } from '../services/fleet/fleetSnapshot';

const minutesTo = vi.fn(straightLineCity.minutesTo);
const server = sharedServer({ city: { ...straightLineCity, minutesTo } });
let passenger: Passenger;
beforeAll(async () => void (passenger = await server.addPassenger()));

const around = ({ lat, lng }: LatLng, taxiTypeId?: string) =>
  passenger.call(fleetApi.nearby, { query: { lat, lng, taxiTypeId } });
const idsAround = async (point: LatLng) => (await around(point)).drivers.map(({ id }) => id);
const etaAround = async (point: LatLng) => (await around(point, 'standard')).types[0]?.etaMin;

describe('nearby taxis', () => {
  it('Acceptance check 5: of drivers 2 km and 8 km away, shows only the first, and nothing that names them', async () => {
    const { pickup } = remoteJourney();
    const near = await server.addDriver(northOf(pickup, 2));
    await server.addDriver(northOf(pickup, 8));
    const { lat, lng } = northOf(pickup, 2);
    expect(await around(pickup)).toEqual({
      drivers: [{ id: near.id, taxiTypeId: 'standard', lat, lng, heading: 0, distanceKm: 2 }],
      types: [
        { taxiTypeId: 'standard', etaMin: 7 },
        { taxiTypeId: 'comfort', etaMin: null },
        { taxiTypeId: 'van', etaMin: null },
      ],
    });
  });

  it('shows 4.99 km and not 5.01 km', async () => {
    const { pickup } = remoteJourney();
    const inside = await server.addDriver(northOf(pickup, 4.99));
    await server.addDriver(northOf(pickup, -5.01));
    expect(await idsAround(pickup)).toEqual([inside.id]);
  });

  it('shows a position 59 s and 60 s old, and not 61 s', async () => {
    const { pickup } = remoteJourney();
    const driver = await server.addDriver(pickup);
    await server.advance(59);
    expect(await idsAround(pickup)).toEqual([driver.id]);
    await server.advance(1);
    expect(await idsAround(pickup)).toEqual([driver.id]);
    await server.advance(1);
    expect(await idsAround(pickup)).toEqual([]);
  });

  it('never shows a busy, offline or retired driver, and shows one again after the ride', async () => {
    const booking = remoteJourney();
    const { driver, params } = await rideTo(server, 'in_progress', { booking });
    await driver.moveTo(booking.pickup);
    await (await server.addDriver(booking.pickup)).moveTo(booking.pickup, false);
    await server.admin.call(fleetApi.retireDriver, {
      params: await server.addDriver(booking.pickup).then(({ id }) => ({ id })),
    });
    expect(await idsAround(booking.pickup)).toEqual([]);
    await driver.call(drivingApi.complete, { params, body: {} });
    expect(await idsAround(booking.pickup)).toEqual([driver.id]);
  });

  it('keeps the nearest ten of each type, so that a rare one is not crowded out', async () => {
    const { pickup } = remoteJourney();
    const van = await server.addDriver(northOf(pickup, 4), { taxiTypeId: 'van' });
    const common = await Promise.all(
      Array.from({ length: 14 }, (_, index) => server.addDriver(northOf(pickup, index / 10))),
    );
    expect(await idsAround(pickup)).toEqual([...common.slice(0, 10), van].map(({ id }) => id));
    expect(await around(pickup, ' VAN ')).toMatchObject({
      drivers: [{ id: van.id }],
      types: [{ taxiTypeId: 'van', etaMin: 13 }],
    });
  });

  it.each([
    ['at 78° north', { lat: 78.2, lng: 15.6 }, { lat: 78.2, lng: 15.81 }, { lat: 78.2, lng: 15.37 }],
    ['across the pole', { lat: 89.98, lng: 0 }, { lat: 89.98, lng: 180 }, { lat: 89.97, lng: 180 }],
    ['across the date line', { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.98 }, { lat: -16.8, lng: -179.95 }],
  ])('holds %s', async (_where, point, inside, outside) => {
    const driver = await server.addDriver(inside);
    await server.addDriver(outside);
    expect(await idsAround(point)).toEqual([driver.id]);
  });

  it('takes the ETA from the next taxi when the nearest has no road', async () => {
    const { pickup } = remoteJourney();
    await server.addDriver(northOf(pickup, 0.1));
    minutesTo.mockReturnValueOnce([null]);
    expect(await etaAround(pickup)).toBeNull();
    await server.addDriver(northOf(pickup, 2));
    minutesTo.mockReturnValueOnce([null]);
    expect(await etaAround(pickup)).toBe(7);
  });

  it('hides the taxis of a type that is switched off', async () => {
    const { pickup } = remoteJourney();
    const body = { ...DEMO_TAXI_TYPES[0]!, active: false };
    await server.admin.call(fleetApi.putTaxiType, { params: { id: 'limo' }, body });
    await server.addDriver(pickup, { taxiTypeId: 'limo' });
    expect(await around(pickup, 'limo')).toEqual({ drivers: [], types: [] });
  });

  it.each([
    { lat: '', lng: 0 },
    { lat: 91, lng: 0 },
    { lat: 'NaN', lng: 0 },
  ])('refuses %j', async (query) => {
    expect(await refusalOf(passenger.call(fleetApi.nearby, { query }))).toMatchObject({ status: 400, field: 'lat' });
  });

  it.skipIf(!HAS_POSTGRES)(
    "with a large fleet, shows another server's writes within 2 s, and ages them by the clock",
    async () => {
      await using other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
      const { pickup } = remoteJourney();
      const depot = remoteJourney().pickup;
      await Promise.all(Array.from({ length: LARGE_FLEET }, () => other.addDriver(depot)));
      expect(await idsAround(pickup)).toEqual([]);

      const driver = await other.addDriver(pickup);
      await server.advance(2);
      expect(await idsAround(pickup)).toEqual([driver.id]);
      await server.advance(58);
      expect(await idsAround(pickup)).toEqual([driver.id]);
      await server.advance(0.5);
      expect(await idsAround(pickup)).toEqual([]);
      await server.advance(2);
    },
  );
});

describe('drivers in the back office', () => {
  const listed = async (id: string) =>
    (await server.admin.call(fleetApi.listDrivers, {})).drivers.find((driver) => driver.id === id);

  it('are available, offline or busy as the server decides', async () => {
    const { pickup } = remoteJourney();
    const { id } = await server.addDriver(pickup);
    expect(await listed(id)).toMatchObject({ status: 'available', lat: pickup.lat, ratingAvg: null });
    await server.advance(61);
    expect(await listed(id)).toMatchObject({ status: 'offline' });
    const { driver } = await rideTo(server, 'accepted', { booking: remoteJourney() });
    expect(await listed(driver.id)).toMatchObject({ status: 'busy' });
  });

  it('lose a replaced token at once', async () => {
    const driver = await server.addDriver(remoteJourney().pickup);
    const { token } = await server.admin.call(fleetApi.replaceDriverToken, { params: { id: driver.id } });
    expect(await refusalOf(driver.call(drivingApi.job, {}))).toMatchObject({ status: 401 });
    expect(await callerAt(server.url, token).call(drivingApi.job, {})).toEqual({
      offer: null,
      trip: null,
      cashDue: [],
    });
  });

  it('retire only without a live trip, and stay on their receipts', async () => {
    const { driver, params, read } = await rideTo(server, 'in_progress', { booking: remoteJourney() });
    const retire = () => server.admin.call(fleetApi.retireDriver, { params: { id: driver.id } });
    expect(await refusalOf(retire())).toMatchObject({ status: 409, tripId: params.id });
    await driver.call(drivingApi.complete, { params, body: {} });
    await retire();
    expect(await listed(driver.id)).toBeUndefined();
    expect(await refusalOf(driver.call(drivingApi.job, {}))).toMatchObject({ status: 401 });
    expect(await refusalOf(retire())).toMatchObject({ status: 404 });
    expect((await read()).driver).toMatchObject({ plate: 'STX 1234' });
  });

  it('need a taxi type that exists', async () => {
    const adding = server.addDriver(remoteJourney().pickup, { taxiTypeId: 'rickshaw' });
    expect(await refusalOf(adding)).toMatchObject({ status: 422, code: 'unknown_taxi_type' });
  });
});
