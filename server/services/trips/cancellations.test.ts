import { describe, expect, it } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { tripsApi } from '@shared/contract/trips';

import { refusalOf } from '../../../demo/testing/actors';
import { book, remoteJourney, type Ride, rideTo } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { addSeconds } from '../../clock';

const server = sharedServer();

const ride = (status: Parameters<typeof rideTo>[1], booking = {}) =>
  rideTo(server, status, { booking: { ...remoteJourney(), ...booking } });
const cancel = ({ passenger, params }: Ride, expectedFee?: string) =>
  passenger.call(tripsApi.cancel, { params, body: { reason: ' Too slow ', expectedFee } });
const officeIds = async (query: { live?: 'true'; unpaid?: 'true' }) =>
  (await server.admin.call(tripsApi.listForOffice, { query: { ...query, limit: 100 } })).trips.map(({ id }) => id);

const FREE = { status: 'cancelled', cancelFee: '0.00', amountDue: '0.00', paymentStatus: 'pending', fareLines: [] };

describe('the passenger', () => {
  it.each([
    ['requested', 80],
    ['accepted', 60],
    ['arriving', 120],
  ] as const)('cancels a trip that is %s free after %i s', async (status, seconds) => {
    const started = await ride(status);
    await server.advance(seconds);
    expect(await cancel(started, '0.00')).toMatchObject({
      ...FREE,
      cancelledBy: 'passenger',
      cancelReason: 'Too slow',
    });
  });

  it('is shown the base fare at 121 s, owes it once, and can still book', async () => {
    const started = await ride('accepted', { paymentMethod: 'card' });
    expect(started.trip.freeCancelUntil).toBe(addSeconds(server.clock.now(), 120).toISOString());
    await server.advance(121);
    expect(await refusalOf(cancel(started, '0.00'))).toMatchObject({
      status: 409,
      code: 'fee_changed',
      cancelFee: '3.00',
    });

    const cancelled = await cancel(started, '3.00');
    expect(cancelled).toMatchObject({
      cancelFee: '3.00',
      amountDue: '3.00',
      fareLines: [{ kind: 'cancellation', amount: '3.00' }],
    });
    expect(await cancel(started, '0.00')).toEqual(cancelled);
    expect(await officeIds({ unpaid: 'true' })).toContain(cancelled.id);
    expect(await started.driver.call(drivingApi.job, {})).toEqual({ offer: null, trip: null, cashDue: [] });
    expect(await book(started.passenger)).toMatchObject({ status: 'requested' });
  });

  it.each([
    ['in_progress', 'ride_started'],
    ['completed', 'trip_ended'],
    ['no_driver', 'trip_ended'],
  ] as const)('cannot cancel a trip that is %s', async (status, code) => {
    const started = await ride(status);
    expect(await refusalOf(cancel(started))).toMatchObject({ status: 409, code });
    expect(await started.read()).toEqual(started.trip);
  });
});

describe('the driver', () => {
  it('cancels at no cost to the passenger, however late', async () => {
    const { driver, params, read } = await ride('arriving');
    await server.advance(150);
    const answer = await driver.call(drivingApi.cancel, { params });
    expect(await driver.call(drivingApi.cancel, { params })).toEqual(answer);
    expect(await read()).toMatchObject({ ...FREE, cancelledBy: 'driver', cancelReason: 'driver_cancelled' });
  });

  it.each(['accepted', 'arriving'] as const)(
    'who is silent for 3 min while %s loses the trip, free',
    async (status) => {
      const { driver, trip, read } = await ride(status);
      await server.advance(100);
      await driver.moveTo(trip.pickup);
      await server.advance(179);
      expect((await read()).status).toBe(status);
      await server.advance(1);
      expect(await read()).toMatchObject({ ...FREE, cancelledBy: 'system', cancelReason: 'driver_silent' });
    },
  );
});

describe('the back office', () => {
  const close = ({ params }: Ride, waive?: boolean) => server.admin.call(tripsApi.close, { params, body: { waive } });

  it('lists a ride whose driver went silent, and closes it at the estimate', async () => {
    const stuck = await ride('in_progress');
    await server.advance(86_400);
    expect(await officeIds({ live: 'true' })).toContain(stuck.trip.id);
    expect(await close(stuck)).toMatchObject({ status: 'completed', finalFare: '18.00', amountDue: '18.00' });
    expect(await officeIds({ live: 'true' })).not.toContain(stuck.trip.id);
    expect(await refusalOf(close(stuck, true))).toMatchObject({ status: 409 });
  });

  it('waives a card ride, which then blocks nothing', async () => {
    const stuck = await ride('in_progress', { paymentMethod: 'card' });
    expect(await close(stuck, true)).toMatchObject({
      status: 'completed',
      finalFare: '0.00',
      amountDue: '0.00',
      fareLines: [],
    });
    expect(await book(stuck.passenger)).toMatchObject({ status: 'requested' });
  });

  it('cancels free before the ride starts', async () => {
    const stuck = await ride('arriving');
    await server.advance(150);
    expect(await close(stuck)).toMatchObject({ ...FREE, cancelledBy: 'system', cancelReason: 'closed_by_office' });
  });
});
