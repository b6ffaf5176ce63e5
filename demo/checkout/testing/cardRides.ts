import { afterAll, beforeAll, beforeEach } from 'vitest';

import { paymentsApi } from '@shared/contract/payments';

import type { Actors } from '../../testing/actors';
import { type RideOptions, rideTo } from '../../testing/rides';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { startTestProvider, type TestProvider } from './provider';

/** A completed card trip of 10 km, so 18.00 is due, with the calls that can settle it. */
export async function cardRide(server: Actors, { booking, ...options }: RideOptions = {}) {
  const ride = await rideTo(server, 'completed', {
    meter: { distanceKm: 10 },
    booking: { paymentMethod: 'card', ...booking },
    ...options,
  });
  const { passenger, driver, params } = ride;
  return {
    ...ride,
    pay: async (headers = {}) => (await passenger.call(paymentsApi.pay, { params, headers })).checkoutUrl,
    switchToCash: () => passenger.call(paymentsApi.switchToCash, { params, body: { method: 'cash' } }),
    collectCash: () => driver.call(paymentsApi.collectCash, { params }),
  };
}

export const decline = (checkoutUrl: string) => fetch(`${checkoutUrl}/decline`, { method: 'POST' });

/** One server and one provider for a test file. Each test finds the provider well, and sending webhooks. */
export function serverWithProvider() {
  const shared = {} as { server: TestServer; provider: TestProvider };
  beforeAll(async () => {
    shared.provider = await startTestProvider();
    shared.server = await startTestServer({ checkout: shared.provider.checkout });
  });
  beforeEach(() => {
    shared.provider.behave('well');
    shared.provider.sendWebhooksTo(shared.server.url);
  });
  afterAll(async () => {
    await shared.provider.close();
    await shared.server.close();
  });
  return shared;
}
