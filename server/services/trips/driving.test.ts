import { describe, expect, it } from 'vitest';

import { drivingApi, driverTrip } from '@shared/contract/driving';

import { refusalOf } from '../../../demo/testing/actors';
import { remoteJourney, type Ride, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';

const server = sharedServer();

const STEPS = {
  accept: ({ driver, params }: Ride) => driver.call(drivingApi.accept, { params }),
  arrive: ({ driver, params }: Ride) => driver.call(drivingApi.arrive, { params }),
  start: ({ driver, params }: Ride) => driver.call(drivingApi.start, { params }),
  wait: ({ driver, params }: Ride) => driver.call(drivingApi.changeLeg, { params, body: { leg: 'waiting' } }),
  turn: ({ driver, params }: Ride) => driver.call(drivingApi.changeLeg, { params, body: { leg: 'return' } }),
  complete: ({ driver, params }: Ride, body = {}) => driver.call(drivingApi.complete, { params, body }),
  cancel: ({ driver, params }: Ride) => driver.call(drivingApi.cancel, { params }),
  decline: ({ driver, params }: Ride) => driver.call(drivingApi.decline, { params }),
};

const roundTrip = (status: 'requested' | 'in_progress') =>
  rideTo(server, status, { booking: { ...remoteJourney(), roundTrip: true, waitMinutes: 20 } });
const oneWay = () => rideTo(server, 'in_progress', { booking: remoteJourney() });

describe("a driver's steps", () => {
  it('take a round trip to its end, and each is safe to repeat', async () => {
    const ride = await roundTrip('requested');
    const seen = [];
    for (const step of [STEPS.accept, STEPS.arrive, STEPS.start, STEPS.wait, STEPS.turn, STEPS.complete]) {
      const answer = await step(ride);
      const trip = await ride.read();
      await server.advance(1);
      expect(await step(ride)).toEqual(answer);
      expect(await ride.read()).toEqual(trip);
      expect(answer).toEqual(driverTrip.parse(trip));
      seen.push([trip.version, trip.status, trip.leg]);
    }
    expect(seen).toEqual([
      [2, 'accepted', null],
      [3, 'arriving', null],
      [4, 'in_progress', 'outbound'],
      [5, 'in_progress', 'waiting'],
      [6, 'in_progress', 'return'],
      [7, 'completed', null],
    ]);
    expect(await ride.driver.call(drivingApi.job, {})).toMatchObject({ trip: null, cashDue: [{ amountDue: '39.00' }] });
  });

  it.each([
    ['requested', ['arrive', 'start', 'wait', 'complete', 'cancel']],
    ['accepted', ['start', 'wait', 'complete', 'decline']],
    ['arriving', ['accept', 'complete']],
    ['in_progress', ['accept', 'arrive', 'wait', 'turn', 'cancel']],
    ['completed', ['accept', 'arrive', 'start', 'cancel']],
    ['cancelled', ['accept', 'arrive', 'start', 'complete', 'cancel']],
  ] as const)('out of turn change nothing on a trip that is %s', async (status, steps) => {
    const ride = await rideTo(server, status, { booking: remoteJourney() });
    for (const step of steps) expect(await refusalOf(STEPS[step](ride)), step).toMatchObject({ status: 409 });
    expect(await ride.read()).toEqual(ride.trip);
  });

  it("do not reach another driver's trip", async () => {
    const ride = { ...(await oneWay()), driver: await server.addDriver(remoteJourney().pickup) };
    for (const step of Object.values(STEPS)) expect(await refusalOf(step(ride))).toMatchObject({ status: 404 });
  });
});

describe('the final fare', () => {
  it.each([
    [{ distanceKm: 1.43 }, '5.15', 1.43],
    [{ distanceKm: 1.425 }, '5.15', 1.43],
    [{ distanceKm: 0 }, '5.00', 0],
    [{ distanceKm: 35 }, '55.50', 35],
    [{ distanceKm: 10, waitMinutes: 5 }, '19.50', 10],
    [{ distanceKm: null }, '18.00', null],
    [{ waitMinutes: 5 }, '18.00', null],
  ])('for the reading %j is %s', async (meter, finalFare, finalDistanceKm) => {
    const { trip } = await rideTo(server, 'completed', { booking: remoteJourney(), meter });
    expect(trip).toMatchObject({ estFare: '18.00', finalFare, amountDue: finalFare, finalDistanceKm });
  });

  it.each([
    [{}, 10.5, '36.15'],
    [{ waitMinutes: 0 }, 0, '33.00'],
    [{ waitMinutes: 140 }, 140, '75.00'],
  ])('after a 10.5 min waiting leg, with %j reported, counts %d min', async (reading, finalWaitMinutes, finalFare) => {
    const ride = await roundTrip('in_progress');
    await STEPS.wait(ride);
    await server.advance(630);
    await STEPS.turn(ride);
    await server.advance(900);
    await STEPS.complete(ride, { distanceKm: 20, ...reading });
    expect(await ride.read()).toMatchObject({ finalWaitMinutes, finalFare });
  });

  it('counts the wait up to the end when the passenger does not ride back', async () => {
    const ride = await roundTrip('in_progress');
    await STEPS.wait(ride);
    await server.advance(300);
    await STEPS.complete(ride, { distanceKm: 10 });
    expect(await ride.read()).toMatchObject({ finalWaitMinutes: 5, finalFare: '19.50' });
  });

  it.each([
    [{ distanceKm: 35.01 }, 422, 'distanceKm'],
    [{ distanceKm: 1e308 }, 422, 'distanceKm'],
    [{ distanceKm: -1 }, 400, 'distanceKm'],
    [{ distanceKm: 10, waitMinutes: 120.01 }, 422, 'waitMinutes'],
    [{ waitMinutes: 1e308 }, 422, 'waitMinutes'],
  ])('refuses the slip %j, and the driver can correct it', async (reading, status, field) => {
    const ride = await oneWay();
    expect(await refusalOf(STEPS.complete(ride, reading))).toMatchObject({ status, field });
    expect(await STEPS.complete(ride, { distanceKm: 11 })).toMatchObject({ amountDue: '19.50' });
  });

  it('asks for the wait when the waiting leg was left running', async () => {
    const ride = await roundTrip('in_progress');
    await STEPS.wait(ride);
    await server.advance(141 * 60);
    expect(await refusalOf(STEPS.complete(ride, { distanceKm: 20 }))).toMatchObject({ code: 'implausible_wait' });
    expect(await STEPS.complete(ride, { distanceKm: 20, waitMinutes: 20 })).toMatchObject({ amountDue: '39.00' });
  });
});
