import type { Page } from '@playwright/test';

import { drivingApi } from '@shared/contract/driving';
import { paymentsApi } from '@shared/contract/payments';

import { startTestProvider, type TestProvider } from '../demo/checkout/testing/provider';
import { type Passenger, PLAZA } from '../demo/testing/actors';
import { type BookingInput, rideTo } from '../demo/testing/rides';
import type { TestServer } from '../demo/testing/testServer';
import { expect, expectAccessible, test } from './support/test';

/** With a provider that pays only when the test says so. */
const cardTest = test.extend<{ provider: TestProvider }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async provider({}, provide) {
    const provider = await startTestProvider();
    await provide(provider);
    await provider.close();
  },
  serverOptions: ({ provider }, provide) => provide({ checkout: provider.checkout }),
  server({ server, provider }, provide) {
    provider.sendWebhooksTo(server.url);
    return provide(server);
  },
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const total = (page: Page) => page.getByTestId('total').filter({ visible: true });

const endedRide = (server: TestServer, passenger: Passenger, booking: Partial<BookingInput> = {}) =>
  rideTo(server, 'completed', { passenger, booking: { paymentMethod: 'card', ...booking }, meter: { distanceKm: 10 } });

async function checkoutFrom(page: Page, name: string) {
  const [checkout] = await Promise.all([page.waitForEvent('popup'), button(page, name).click()]);
  return checkout;
}

async function decline(page: Page) {
  const checkout = await checkoutFrom(page, 'Pay by card');
  await expect(checkout.getByRole('heading')).toHaveText('$18.00');
  await button(checkout, 'Decline').click({ noWaitAfter: true });
  await expect(page.getByText('Your card payment did not go through')).toBeVisible();
}

test('Acceptance check 9: card payment', async ({ page, server, signedIn }) => {
  const ride = await rideTo(server, 'in_progress', { passenger: await signedIn(), booking: { paymentMethod: 'card' } });
  await page.goto(`/app/trip/${ride.trip.id}`);
  await expect(page.getByText('STX 1234').filter({ visible: true })).toBeVisible();
  await ride.driver.call(drivingApi.complete, { params: ride.params, body: { distanceKm: 10 } });
  await expect(total(page)).toContainText('$18.00');
  await expectAccessible(page);

  const checkout = await checkoutFrom(page, 'Pay by card');
  await expect(total(page)).toContainText('Paid');
  await expect(page.getByText((await ride.read()).paymentRef!)).toBeVisible();
  await expect.poll(() => checkout.isClosed()).toBe(true);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'History').click();
  await button(page, /\$18\.00/).click();
  await expect(page.getByText(ride.trip.id)).toBeVisible();
});

cardTest('a declined card survives a reload, and can be tried again', async ({ page, server, signedIn, provider }) => {
  const ride = await endedRide(server, await signedIn());
  await page.goto(`/app/pay/${ride.trip.id}`);
  await decline(page);
  await expect(page.getByRole('status').getByText('Your card was not charged')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('Pay $18.00 to book again.')).toBeVisible();
  await button(page, 'Pay now').click();
  provider.standIn.payDelayMs = 0;
  await checkoutFrom(page, 'Try the card again');
  await expect(total(page)).toContainText('Paid');
  await expect(page.getByText('You have an unpaid trip')).toHaveCount(0);
});

cardTest(
  'a declined card can be switched to cash, which the receipt follows',
  async ({ page, server, signedIn, provider, expectRefusals }) => {
    const { trip, driver, params } = await endedRide(server, await signedIn());
    await page.goto(`/app/pay/${trip.id}`);
    await decline(page);
    provider.behave('down');
    expectRefusals(503);
    await button(page, 'Try the card again').click();
    await expect(page.getByText('The card service is not answering')).toBeVisible();
    await expect(button(page, 'Pay by card')).toBeEnabled();
    await button(page, 'Pay in cash instead').click();
    await expect(page.getByText('Hand $18.00 to your driver')).toBeVisible();

    await driver.call(paymentsApi.collectCash, { params });
    await expect(total(page)).toContainText('Cash collected');
    await expect(page.getByText('Hand $18.00 to your driver')).toBeHidden();
  },
);

cardTest(
  'a checkout that the popup blocker stops opens at the next tap',
  async ({ page, server, signedIn, provider }) => {
    const { trip } = await endedRide(server, await signedIn());
    await page.goto(`/app/pay/${trip.id}`);
    provider.behave('slow');
    await button(page, 'Pay by card').click();
    // Waits inside the page, since each of Playwright's own calls counts as a fresh tap.
    await page.evaluate(async () => {
      while (navigator.userActivation.isActive) await new Promise((resolve) => setTimeout(resolve, 100));
      const seen = new MutationObserver(
        () => document.body.innerText.includes('did not open') && console.info('blocked'),
      );
      seen.observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    provider.standIn.payDelayMs = 0;
    provider.behave('well');
    await page.waitForEvent('console', (message) => message.text() === 'blocked');

    await checkoutFrom(page, 'Open the checkout');
    await expect(total(page)).toContainText('Paid');
  },
);

test('a receipt is shared and printed offline, with labels as text', async ({ page, context, server, signedIn }) => {
  const label = `<img src=x> "Joe's" 🚕 ميدان`;
  const { trip } = await endedRide(server, await signedIn(), { paymentMethod: 'cash', pickup: { ...PLAZA, label } });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.addInitScript(() => (window.print = () => console.info(`Printed: ${document.body.textContent}`)));
  await page.goto(`/app/receipt/${trip.id}`);
  await expect(page.getByText(label).filter({ visible: true })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Showing what is saved on this device.')).toBeVisible();

  await button(page, 'Share receipt').click();
  await expect(page.getByText('Copied to the clipboard')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  const [printed] = await Promise.all([
    page.waitForEvent('console', (message) => message.text().startsWith('Printed')),
    button(page, 'Print or save as PDF').click(),
  ]);
  for (const text of [copied, printed.text()]) {
    for (const part of [label, '10.00 km × $1.50', '$18.00', 'STX 1234', trip.id]) expect(text).toContain(part);
  }
});

test('a receipt offers a rating for seven days, and the same ride again', async ({ page, server, signedIn }) => {
  const { trip } = await endedRide(server, await signedIn(), { paymentMethod: 'cash' });
  await page.goto(`/app/receipt/${trip.id}`);
  await expect(button(page, 'Rate driver')).toBeVisible();
  await server.advance(7 * 24 * 3600 + 60);
  await page.reload();
  await expect(button(page, 'Book again')).toBeVisible();
  await expect(button(page, 'Rate driver')).toBeHidden();

  const [quote] = await Promise.all([page.waitForRequest('**/quote'), button(page, 'Book again').click()]);
  expect(quote.postDataJSON()).toMatchObject({ pickup: trip.pickup, drop: trip.drop });
});
