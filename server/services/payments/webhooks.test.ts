import { randomBytes, randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { CheckoutReport } from '@shared/contract/checkoutProvider';
import { paymentsApi } from '@shared/contract/payments';

import { cardRide, decline, serverWithProvider } from '../../../demo/checkout/testing/cardRides';
import { signedWebhook } from '../../../demo/checkout/till';

const world = serverWithProvider();

async function send(url: string, news: Partial<CheckoutReport>, how: { secret?: string; at?: Date } = {}) {
  const { secret = world.provider.standIn.settings.webhookSecret, at } = how;
  const request = signedWebhook(secret, { ...world.provider.at(url), ...news }, at);
  return (await fetch(world.server.url + paymentsApi.webhook.path, request)).status;
}

describe('a webhook', () => {
  it('changes nothing when repeated or out of order: paid never goes back', async () => {
    const ride = await cardRide(world.server);
    const url = await ride.pay();
    await world.provider.force(url, 'paid');
    const paid = await ride.read();

    for (const status of ['paid', 'failed', 'open', 'voided', 'refunded', 'paid'] as const) {
      expect(await send(url, { status })).toBe(204);
    }
    await world.server.advance(60);
    expect(await ride.read()).toEqual(paid);
    expect(world.provider.at(url).status).toBe('paid');
  });

  it("does not fail a retry with the last try's decline", async () => {
    const ride = await cardRide(world.server);
    const first = await ride.pay();
    await decline(first);
    const second = await ride.pay();
    const retrying = await ride.read();

    expect(await send(first, { status: 'failed' })).toBe(204);
    expect(await ride.read()).toEqual(retrying);
    expect(await ride.pay()).toBe(second);
  });

  it('counts a charge that follows its own decline, and refunds the retry if that is charged too', async () => {
    const ride = await cardRide(world.server);
    const first = await ride.pay();
    await decline(first);
    const second = await ride.pay();
    await world.provider.force(first, 'paid');
    await world.server.advance(0);
    expect(world.provider.at(second).status).toBe('voided');

    await world.provider.force(second, 'paid');
    await world.server.advance(0);
    expect([first, second].map((url) => world.provider.at(url).status)).toEqual(['paid', 'refunded']);
    expect((await ride.read()).paymentRef).toBe(world.provider.at(first).chargeId);
  });

  it.each([
    ['a bad signature', {}, { secret: `whsec_${randomBytes(24).toString('base64')}` }, 400],
    ['an old timestamp', {}, { at: new Date(Date.now() - 360_000) }, 400],
    ['another amount', { amount: '17.99' }, {}, 422],
    ['another currency', { currency: 'UYU' }, {}, 422],
    ['a malformed amount', { amount: 'all' }, {}, 400],
    ['an unknown reference', { reference: randomUUID() }, {}, 404],
  ])('pays nothing with %s', async (_fault, news, how, status) => {
    const ride = await cardRide(world.server);
    expect(await send(await ride.pay(), { status: 'paid', ...news }, how)).toBe(status);
    expect(await ride.read()).toEqual(ride.trip);
  });

  it('is refused without a signature', async () => {
    const answer = await fetch(world.server.url + paymentsApi.webhook.path, { method: 'POST', body: '{}' });
    expect(await answer.json()).toMatchObject({ code: 'bad_signature' });
  });
});

it('pays nothing when the return address is opened by hand', async () => {
  const ride = await cardRide(world.server);
  const { returnUrl } = world.provider.at(await ride.pay());
  expect((await fetch(`${returnUrl}&status=paid`)).status).toBe(200);
  await world.server.advance(60);
  expect(await ride.read()).toEqual(ride.trip);
});
