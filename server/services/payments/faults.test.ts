import { describe, expect, it } from 'vitest';

import { paymentsApi } from '@shared/contract/payments';
import { tripsApi } from '@shared/contract/trips';

import { cardRide, serverWithProvider } from '../../../demo/checkout/testing/cardRides';
import { callerAt, refusalOf } from '../../../demo/testing/actors';
import { createDatabase } from '../../../demo/testing/postgres';
import { startServerProcess } from '../../../demo/testing/serverProcess';
import { HAS_POSTGRES, startTestServer } from '../../../demo/testing/testServer';
import { httpCheckout } from '../../providers/checkout';
import { FOLLOW_UP_SEC } from './followUps';

const world = serverWithProvider();
const PATIENTLY = { timeout: 30_000 };

const times = <Result>(count: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

describe('a provider in trouble', () => {
  it('gets a clear refusal when down, leaves cash open, and is told of the void later', async () => {
    const ride = await cardRide(world.server);
    const url = await ride.pay();
    world.provider.behave('down');
    expect(await refusalOf(ride.pay())).toMatchObject({ status: 503, message: expect.stringContaining('pay in cash') });
    expect((await ride.switchToCash()).paymentMethod).toBe('cash');

    world.provider.behave('well');
    await world.server.advance(FOLLOW_UP_SEC.slowest);
    expect(world.provider.at(url).status).toBe('voided');
  });

  it('is given up on when slow, and leaves cash open', async () => {
    const checkout = httpCheckout({ ...world.provider.standIn.settings, timeoutMs: 20 });
    await using server = await startTestServer({ checkout });
    const ride = await cardRide(server);
    world.provider.behave('slow');
    expect((await refusalOf(ride.pay())).code).toBe('checkout_unavailable');
    expect((await ride.switchToCash()).paymentMethod).toBe('cash');
  });

  it('holds no lock or connection, however many wait on it', async () => {
    const ride = await cardRide(world.server);
    world.provider.behave('slow');
    const waiting = times(15, () => ride.pay());
    await expect.poll(world.provider.held, PATIENTLY).toBeGreaterThanOrEqual(15);
    expect((await refusalOf(ride.collectCash())).code).toBe('card_trip');

    world.provider.behave('well');
    expect(new Set(await waiting).size).toBe(1);
  });
});

describe.skipIf(!HAS_POSTGRES)('races and crashes', () => {
  it('opens one checkout for ten simultaneous Pay calls to two servers', async () => {
    const { server, provider } = world;
    const { databaseUrl, clock } = server;
    await using twin = await startTestServer({ databaseUrl, clock, checkout: provider.checkout });
    const { passenger, params } = await cardRide(server);
    const before = provider.standIn.checkouts.size;

    const answers = await times(10, (index) =>
      callerAt(index % 2 ? server.url : twin.url, passenger.token).call(paymentsApi.pay, { params }),
    );
    expect(new Set(answers.map(({ checkoutUrl }) => checkoutUrl)).size).toBe(1);
    expect(provider.standIn.checkouts.size).toBe(before + 1);
  });

  it('takes the fare once when the charge races the switch to cash or its collection', async () => {
    for (let round = 0; round < 12; round += 1) {
      const ride = await cardRide(world.server);
      const url = await ride.pay();
      if (round % 2) await ride.switchToCash();
      const cash = round % 2 ? ride.collectCash() : ride.switchToCash().then(ride.collectCash);
      const [cashTaken] = await Promise.allSettled([cash, world.provider.force(url, 'paid')]);
      await world.server.advance(FOLLOW_UP_SEC.first);

      expect([(await ride.read()).paymentStatus, world.provider.at(url).status]).toEqual(
        cashTaken.status === 'fulfilled' ? ['cash_collected', 'refunded'] : ['paid', 'paid'],
      );
    }
  });

  it('ends up paid when the server is killed between the charge and its webhook', async () => {
    const { provider } = world;
    const databaseUrl = await createDatabase(process.env.TEST_POSTGRES_URL!);
    await using doomed = await startServerProcess({ databaseUrl, checkout: provider.standIn.settings });
    provider.sendWebhooksTo(doomed.url);
    const { passenger, params, pay } = await cardRide(doomed);
    const url = await pay();
    await doomed.kill();
    await provider.force(url, 'paid');

    await using restarted = await startTestServer({ databaseUrl, checkout: provider.checkout });
    await restarted.advance(FOLLOW_UP_SEC.slowest);
    const trip = await callerAt(restarted.url, passenger.token).call(tripsApi.get, { params });
    expect(trip).toMatchObject({ paymentStatus: 'paid', paymentRef: provider.at(url).chargeId });
  });
});
