import { beforeAll, describe, expect, it, vi } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import { tripsApi } from '@shared/contract/trips';

import { straightLineCity } from '../../../demo/straightLineCity';
import { DEMO_TAXI_TYPES } from '../../../demo/taxiTypes';
import { northOf, type Passenger, refusalOf } from '../../../demo/testing/actors';
import { book, BOOKING, type BookingInput, remoteJourney, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { users } from '../../db/schema/accounts';
import { eq } from 'drizzle-orm';

const route = vi.fn(straightLineCity.route);
const server = sharedServer({ city: { ...straightLineCity, route } });

const putType = (id: string, changes: object) =>
  server.admin.call(fleetApi.putTaxiType, { params: { id }, body: { ...DEMO_TAXI_TYPES[0]!, ...changes } });

describe('a quote', () => {
  let passenger: Passenger;
  beforeAll(async () => void (passenger = await server.addPassenger()));
  const journey = remoteJourney();
  const quote = (changes: Partial<BookingInput> = {}) =>
    passenger.call(tripsApi.quote, { body: { ...journey, ...changes } });
  const standardFare = async (changes?: Partial<BookingInput>) => (await quote(changes)).options[0]?.estFare;

  it('Acceptance check 4: is 18.00 for 10 km, and 33.00 there and back', async () => {
    expect(await standardFare()).toBe('18.00');
    expect(await standardFare({ roundTrip: true })).toBe('33.00');
  });

  it('charges the wait of a round trip only', async () => {
    expect(await standardFare({ roundTrip: true, waitMinutes: 20 })).toBe('39.00');
    expect(await standardFare({ waitMinutes: 20 })).toBe('18.00');
  });

  it('routes the way back on its own', async () => {
    route.mockImplementationOnce((from, to) => ({ distanceKm: 12.345, durationMin: 30, points: [from, to] }));
    expect(await quote({ roundTrip: true })).toMatchObject({ distanceKm: 22.35, returnRoute: expect.any(String) });
    expect(route).toHaveBeenLastCalledWith(journey.drop, journey.pickup);
  });

  it('has an ETA only for a type with a taxi near', async () => {
    await server.addDriver(northOf(journey.pickup, 1), { taxiTypeId: 'van' });
    expect((await quote()).options.map(({ etaMin }) => etaMin)).toEqual([null, null, 4]);
  });

  it('allows 101 m, and 200 km each way', async () => {
    expect(await standardFare({ drop: northOf(journey.pickup, 0.101) })).toBe('5.00');
    expect(await quote({ drop: northOf(journey.pickup, 200 / 1.3), roundTrip: true })).toMatchObject({
      distanceKm: 400,
    });
  });

  it.each([
    ['too_close', 0.099],
    ['too_far', 200.02 / 1.3],
  ])('and a booking are refused as %s', async (code, km) => {
    const drop = northOf(journey.pickup, km);
    expect(await refusalOf(quote({ drop }))).toMatchObject({ status: 422, code });
    expect(await refusalOf(book(passenger, { ...journey, drop }))).toMatchObject({ status: 422, code });
  });

  it.each(['outside_area', 'no_route'] as const)("passes on the city's %s", async (code) => {
    route.mockReturnValueOnce(code);
    expect(await refusalOf(quote())).toMatchObject({ status: 422, code });
  });
});

describe('a booking', () => {
  it('is priced by the server, and is the active trip', async () => {
    const passenger = await server.addPassenger();
    const trip = await book(passenger, { ...remoteJourney(), waitMinutes: 30, expectedFare: 18 });
    expect(trip).toMatchObject({
      status: 'requested',
      estFare: '18.00',
      waitMinutes: 0,
      amountDue: '0.00',
      driver: null,
    });
    expect(Object.keys(trip).sort()).toEqual(Object.keys(tripsApi.book.response.shape).sort());
    expect(await passenger.call(tripsApi.active, {})).toEqual({ trip, unpaidTrip: null });
    expect(await refusalOf(book(passenger))).toMatchObject({ status: 409, code: 'active_trip', tripId: trip.id });
  });

  it.each(['17.99', '18.01'])('is refused with the true fare when %s was expected', async (expectedFare) => {
    const booking = book(await server.addPassenger(), { ...remoteJourney(), expectedFare });
    expect(await refusalOf(booking)).toMatchObject({ status: 409, code: 'fare_changed', estFare: '18.00' });
  });

  it('retried with its key returns the same trip, even after that has ended', async () => {
    const passenger = await server.addPassenger();
    const { id } = await book(passenger, {}, 'key');
    const respelled = Object.fromEntries(Object.entries({ ...BOOKING, roundTrip: false }).reverse()) as BookingInput;
    expect(
      await passenger.call(tripsApi.book, { body: respelled, headers: { 'Idempotency-Key': 'key' } }),
    ).toMatchObject({ id });
    await server.advance(90);
    expect(await book(passenger, {}, 'key')).toMatchObject({ id, status: 'no_driver' });
    expect(await refusalOf(book(passenger, { taxiTypeId: 'van' }, 'key'))).toMatchObject({ status: 422 });
    expect((await book(await server.addPassenger(), {}, 'key')).id).not.toBe(id);
    expect(await refusalOf(book(passenger, {}, 'k'.repeat(256)))).toMatchObject({
      status: 400,
      field: 'Idempotency-Key',
    });
  });

  it.each([
    [{ name: '' }, { status: 422, code: 'name_required' }],
    [{ deletedAt: new Date() }, { status: 401 }],
  ])('is refused to a user with %j', async (changes, refusal) => {
    const passenger = await server.addPassenger();
    await server.db.update(users).set(changes).where(eq(users.id, passenger.id));
    expect(await refusalOf(book(passenger))).toMatchObject(refusal);
  });

  it.each(['retired', 'unheard-of'])('is refused for the taxi type %s', async (taxiTypeId) => {
    await putType('retired', { active: false });
    const booking = book(await server.addPassenger(), { taxiTypeId });
    expect(await refusalOf(booking)).toMatchObject({ status: 422, code: 'unknown_taxi_type' });
  });

  it('is blocked by an unpaid card trip, and not by cash still to collect', async () => {
    const { passenger } = await rideTo(server, 'completed', { booking: remoteJourney() });
    const { trip } = await rideTo(server, 'completed', {
      passenger,
      booking: { ...remoteJourney(), paymentMethod: 'card' },
    });
    expect(await refusalOf(book(passenger))).toMatchObject({ status: 409, code: 'unpaid_trip', tripId: trip.id });
    expect(await passenger.call(tripsApi.active, {})).toEqual({ trip: null, unpaidTrip: trip });
  });

  it('keeps its rates when they change mid-trip', async () => {
    await putType('volatile', {});
    const riding = await rideTo(server, 'in_progress', { booking: { ...remoteJourney(), taxiTypeId: 'volatile' } });
    const waiting = await rideTo(server, 'accepted', { booking: { ...remoteJourney(), taxiTypeId: 'volatile' } });
    await putType('volatile', { name: 'Dear', baseFare: 30, perKm: 15, currency: 'EUR', active: false });

    await riding.driver.call(drivingApi.complete, { params: riding.params, body: { distanceKm: 12 } });
    expect(await riding.read()).toMatchObject({ finalFare: '21.00', currency: 'USD', taxiTypeName: 'Standard' });
    await server.advance(121);
    const cancelled = await waiting.passenger.call(tripsApi.cancel, {
      params: waiting.params,
      body: { reason: 'Late' },
    });
    expect(cancelled.cancelFee).toBe('3.00');
  });
});
