import { describe, expect, it } from 'vitest';

import { paymentsApi } from '@shared/contract/payments';
import { serviceApi } from '@shared/contract/service';
import { tripsApi } from '@shared/contract/trips';

import { cardRide, decline, serverWithProvider } from '../../../demo/checkout/testing/cardRides';
import { PLAZA, refusalOf } from '../../../demo/testing/actors';
import { book, rideTo } from '../../../demo/testing/rides';
import { startTestServer } from '../../../demo/testing/testServer';
import { ABANDONED_AFTER_SEC, FOLLOW_UP_SEC } from './followUps';

const world = serverWithProvider();

describe('paying by card', () => {
  it('charges the final fare, and frees the passenger to book again', async () => {
    const ride = await cardRide(world.server, { meter: { distanceKm: 1.43 } });
    expect(await refusalOf(book(ride.passenger))).toMatchObject({ code: 'unpaid_trip', tripId: ride.trip.id });

    const url = await ride.pay();
    expect(world.provider.at(url)).toMatchObject({ amount: '5.15', currency: 'USD' });
    await world.provider.force(url, 'paid');

    const paymentRef = world.provider.at(url).chargeId;
    expect(await ride.read()).toMatchObject({ paymentStatus: 'paid', amountDue: '0.00', paymentRef });
    expect(await refusalOf(ride.pay())).toMatchObject({ status: 409, code: 'already_paid' });
    const { id } = await book(ride.passenger);
    await ride.passenger.call(tripsApi.cancel, { params: { id }, body: { reason: 'Done' } });
  });

  it('charges the estimate to the cent when no distance was reported', async () => {
    const ride = await cardRide(world.server, { meter: {} });
    expect(ride.trip.finalFare).toBe(ride.trip.estFare);
    expect(world.provider.at(await ride.pay()).amount).toBe(ride.trip.estFare);
  });

  it.each(['accepted', 'in_progress', 'cancelled'] as const)('opens no checkout for a trip that is %s', async (to) => {
    const { passenger, params } = await rideTo(world.server, to, { booking: { paymentMethod: 'card' } });
    const refusal = await refusalOf(passenger.call(paymentsApi.pay, { params }));
    expect(refusal).toMatchObject({ status: 409, code: 'nothing_to_pay' });
  });

  it("does not know another passenger's trip", async () => {
    const { params } = await cardRide(world.server);
    const other = await world.server.addPassenger();
    const body = { method: 'cash' } as const;
    expect((await refusalOf(other.call(paymentsApi.pay, { params }))).status).toBe(404);
    expect((await refusalOf(other.call(paymentsApi.switchToCash, { params, body }))).status).toBe(404);
  });

  it('stays blocked after a decline, and a retry gets a new checkout', async () => {
    const ride = await cardRide(world.server);
    const first = await ride.pay();
    await decline(first);
    expect(await ride.read()).toMatchObject({ paymentStatus: 'failed', amountDue: '18.00' });
    expect((await refusalOf(book(ride.passenger))).code).toBe('unpaid_trip');

    const second = await ride.pay();
    expect(second).not.toBe(first);
    expect((await ride.read()).paymentStatus).toBe('pending');
    await world.provider.force(second, 'paid');
    expect((await ride.read()).paymentStatus).toBe('paid');
  });

  it('gives each decline its own reference, so that the app can tell them apart', async () => {
    const ride = await cardRide(world.server);
    const declinedRef = async () => (await ride.pay().then(decline).then(ride.read)).paymentRef;
    expect(await declinedRef()).not.toBe(await declinedRef());
  });

  it('can still be paid after the provider has forgotten the checkout', async () => {
    const ride = await cardRide(world.server);
    const forgotten = await ride.pay();
    world.provider.standIn.checkouts.clear();
    await world.server.advance(FOLLOW_UP_SEC.slowest);
    expect((await fetch(forgotten)).status).toBe(410);

    await world.provider.force(await ride.pay(), 'paid');
    expect((await ride.read()).paymentStatus).toBe('paid');
  });

  it('voids a checkout that was left for an hour', async () => {
    const ride = await cardRide(world.server);
    const url = await ride.pay();
    await world.server.advance(ABANDONED_AFTER_SEC);
    expect(world.provider.at(url).status).toBe('voided');
    expect(await ride.read()).toMatchObject({ paymentStatus: 'pending', amountDue: '18.00' });
    expect(await ride.pay()).not.toBe(url);
  });
});

describe('when no webhook comes', () => {
  async function unheardOf(status: 'paid' | 'failed', amount = '18.00') {
    const ride = await cardRide(world.server);
    const url = await ride.pay();
    world.provider.standIn.webhookUrl = null;
    Object.assign(world.provider.at(url), { status, amount });
    return { ...ride, url };
  }

  it.each(['paid', 'failed'] as const)('asks the provider, and learns that the card was %s', async (status) => {
    const ride = await unheardOf(status);
    await world.server.advance(FOLLOW_UP_SEC.first);
    expect((await ride.read()).paymentStatus).toBe(status);
  });

  it('asks as soon as the passenger is back', async () => {
    const ride = await unheardOf('paid');
    await fetch(ride.url);
    await world.server.advance(0);
    expect((await ride.read()).paymentStatus).toBe('paid');
  });

  it('opens no second checkout for a trip that the first has paid', async () => {
    const ride = await unheardOf('paid');
    expect((await refusalOf(ride.pay())).code).toBe('already_paid');
  });

  it('refunds a charge of another amount, and fails the payment', async () => {
    const ride = await unheardOf('paid', '1.00');
    await world.server.advance(FOLLOW_UP_SEC.first);
    await world.server.advance(0);
    await expect.poll(() => world.provider.at(ride.url).status).toBe('refunded');
    expect(await ride.read()).toMatchObject({ paymentStatus: 'failed', amountDue: '18.00' });
  });
});

describe("the stand-in's page", () => {
  it("shows the amount in the passenger's language, with labels as text, and allows no script", async () => {
    const pickup = { ...PLAZA, label: `<img src=x> "Joe's" 🚕 ميدان` };
    const ride = await cardRide(world.server, { booking: { pickup } });
    const page = await fetch(await ride.pay({ 'Accept-Language': 'es-UY' }));
    const markup = await page.text();

    expect(markup).toContain('&lt;img src=x&gt; &quot;Joe&#39;s&quot; 🚕 ميدان');
    expect(markup).toMatch(/18,00[^]*Rechazar/);
    expect(page.headers.get('Content-Security-Policy')).toContain("script-src 'none'");
  });

  it('leads a phone back into the app, and closes a popup', async () => {
    const returnPageOf = async (headers: object) =>
      (await decline(await (await cardRide(world.server)).pay(headers))).text();
    expect(await returnPageOf({})).toContain('content="0; url=taxipassenger://payment"');
    expect(await returnPageOf({ Origin: world.server.url })).toContain('<script>window.close()</script>');
  });
});

describe('the choice of provider', () => {
  it("is the demo's own stand-in by default, which pays by itself once its page is fetched", async () => {
    await using server = await startTestServer();
    const ride = await cardRide(server);
    await fetch(await ride.pay());
    await expect.poll(async () => (await ride.read()).paymentStatus, { timeout: 30_000 }).toBe('paid');
  });

  it('can be none, and then there is only cash', async () => {
    await using server = await startTestServer({ checkout: null });
    expect((await server.nobody.call(serviceApi.config, {})).card).toBe(false);
    const ride = await cardRide(server, { booking: { paymentMethod: 'cash' } });
    expect((await refusalOf(ride.pay())).code).toBe('card_unavailable');
    expect((await refusalOf(book(ride.passenger, { paymentMethod: 'card' }))).code).toBe('card_unavailable');
  });
});
