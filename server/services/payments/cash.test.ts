import { describe, expect, it } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { paymentsApi } from '@shared/contract/payments';
import { tripsApi } from '@shared/contract/trips';
import { RULES } from '@shared/rules';

import { cardRide, decline, serverWithProvider } from '../../../demo/checkout/testing/cardRides';
import { refusalOf } from '../../../demo/testing/actors';
import { rideTo } from '../../../demo/testing/rides';
import { FOLLOW_UP_SEC } from './followUps';

const world = serverWithProvider();

describe('collecting cash', () => {
  it('clears the amount due, once however often it is sent', async () => {
    const ride = await cardRide(world.server, { booking: { paymentMethod: 'cash' } });
    expect(await ride.collectCash()).toMatchObject({ paymentStatus: 'cash_collected', amountDue: '0.00' });
    const collected = await ride.read();
    await ride.collectCash();
    expect(await ride.read()).toEqual(collected);
    expect((await ride.driver.call(drivingApi.job, {})).cashDue).toEqual([]);
    expect((await refusalOf(ride.pay())).code).toBe('already_paid');
  });

  it('is still open after a card was tried instead and declined', async () => {
    const ride = await cardRide(world.server, { booking: { paymentMethod: 'cash' } });
    await decline(await ride.pay());
    expect((await ride.passenger.call(tripsApi.active, {})).unpaidTrip).toBeNull();
    expect((await ride.driver.call(drivingApi.job, {})).cashDue).toHaveLength(1);
    await ride.collectCash();
    expect(await ride.read()).toMatchObject({ paymentStatus: 'cash_collected', paymentRef: null });
  });

  it("is refused on a card trip, before the end, and on another driver's trip", async () => {
    const byCard = await cardRide(world.server);
    const { driver, params } = await rideTo(world.server, 'in_progress');
    expect(await refusalOf(byCard.collectCash())).toMatchObject({ status: 409, code: 'card_trip' });
    expect((await refusalOf(driver.call(paymentsApi.collectCash, { params }))).code).toBe('nothing_to_pay');
    expect((await refusalOf(byCard.driver.call(paymentsApi.collectCash, { params }))).status).toBe(404);
  });
});

describe('switching to cash', () => {
  async function switched() {
    const ride = await cardRide(world.server);
    const url = await ride.pay();
    return { ...ride, url, answer: await ride.switchToCash() };
  }

  it('voids the checkout, tells the driver and lifts the block', async () => {
    const ride = await switched();
    expect(ride.answer).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'pending', amountDue: '18.00' });
    expect(world.provider.at(ride.url).status).toBe('voided');
    expect((await ride.driver.call(drivingApi.job, {})).cashDue).toMatchObject([{ amountDue: '18.00' }]);
    expect((await ride.passenger.call(tripsApi.active, {})).unpaidTrip).toBeNull();
    expect(await ride.switchToCash()).toEqual(ride.answer);
  });

  it('clears a decline', async () => {
    const ride = await cardRide(world.server);
    await decline(await ride.pay());
    expect(await ride.switchToCash()).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'pending' });
  });

  it('still lets the card pay, and is refused after that', async () => {
    const ride = await switched();
    await world.provider.force(await ride.pay(), 'paid');
    expect(await ride.read()).toMatchObject({ paymentMethod: 'card', paymentStatus: 'paid' });
    expect(await refusalOf(ride.switchToCash())).toMatchObject({ status: 409, code: 'already_paid' });
  });

  it('answers paid if the card was charged a moment before', async () => {
    const ride = await cardRide(world.server);
    world.provider.standIn.webhookUrl = null;
    await world.provider.force(await ride.pay(), 'paid');
    expect(await ride.switchToCash()).toMatchObject({ paymentMethod: 'card', paymentStatus: 'paid' });
  });

  it('takes no cash when the voided checkout is charged anyway', async () => {
    const ride = await switched();
    await world.provider.force(ride.url, 'paid');
    expect(await ride.read()).toMatchObject({ paymentMethod: 'card', paymentStatus: 'paid', amountDue: '0.00' });
    expect((await ride.driver.call(drivingApi.job, {})).cashDue).toEqual([]);
    expect((await refusalOf(ride.collectCash())).code).toBe('already_paid');
  });

  it('refunds that charge if the cash was collected first, even through an outage', async () => {
    const ride = await switched();
    await ride.collectCash();
    world.provider.behave('down');
    await world.provider.force(ride.url, 'paid');
    await world.server.advance(0);
    expect(world.provider.at(ride.url).status).toBe('paid');

    world.provider.behave('well');
    await world.server.advance(FOLLOW_UP_SEC.slowest);
    expect(world.provider.at(ride.url).status).toBe('refunded');
    expect(await ride.read()).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'cash_collected' });
  });
});

describe('the back office', () => {
  const settle = (params: { id: string }) => world.server.admin.call(paymentsApi.settle, { params });
  const owed = async () =>
    (await world.server.admin.call(tripsApi.listForOffice, { query: { unpaid: 'true' } })).trips.map(({ id }) => id);

  it('lists and settles a cancellation fee, which no card is charged for', async () => {
    const { passenger, params } = await rideTo(world.server, 'accepted', { booking: { paymentMethod: 'card' } });
    await world.server.advance(RULES.freeCancelSec + 1);
    await passenger.call(tripsApi.cancel, { params, body: { reason: 'Too late' } });
    expect((await refusalOf(passenger.call(paymentsApi.pay, { params }))).status).toBe(409);
    expect(await owed()).toContain(params.id);

    const settled = await settle(params);
    expect(settled).toMatchObject({ paymentStatus: 'cash_collected', cancelFee: '3.00', amountDue: '0.00' });
    expect(await settle(params)).toEqual(settled);
    expect(await owed()).not.toContain(params.id);
  });

  it('settles an unpaid card trip, and voids its checkout', async () => {
    const ride = await cardRide(world.server);
    const url = await ride.pay();
    expect(await settle(ride.params)).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'cash_collected' });
    expect(world.provider.at(url).status).toBe('voided');
  });

  it('has nothing to settle on a free cancellation', async () => {
    const { params } = await rideTo(world.server, 'cancelled');
    expect(await refusalOf(settle(params))).toMatchObject({ status: 409, code: 'nothing_to_pay' });
  });
});
