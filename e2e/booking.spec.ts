import type { Page, Request } from '@playwright/test';

import { accountsApi } from '@shared/contract/accounts';
import { tripsApi } from '@shared/contract/trips';

import { northOf, PLAZA, TERMINAL } from '../demo/testing/actors';
import { rideTo } from '../demo/testing/rides';
import { button, choice, openSheetTo, placesFound, requestButton, searchFor, sheet } from './support/booking';
import { expect, expectAccessible, test } from './support/test';

/** Holds back the next call to `url`. The function it gives lets that call go, and waits for its answer. */
async function holdBack(page: Page, url: RegExp, cause: () => Promise<void>) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  let held: Request | undefined;
  await page.route(url, async (route) => {
    if ((held ??= route.request()) === route.request()) await released;
    await route.continue();
  });
  await cause();
  await expect.poll(() => held !== undefined).toBe(true);
  return async () => {
    release();
    await (await held!.response())!.finished();
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
  };
}

test('Acceptance check 4: fare estimate', async ({ page, context, server, signedIn }) => {
  const here = northOf(TERMINAL, 10 / 1.3);
  await context.setGeolocation({ latitude: here.lat, longitude: here.lng });
  const passenger = await signedIn();
  await server.addDriver(northOf(here, 1.25));
  await openSheetTo(page, 'terminal');

  await expect(sheet(page)).toContainText('10.00 km');
  await expect(choice(page, 'Standard')).toHaveAccessibleName(
    'Standard, $18.00, in 4 min, 4 seats, $3.00 base + $1.50/km',
  );
  await expect(choice(page, 'Standard')).toContainText('$18.00');
  await expect(choice(page, 'Van')).toContainText('None near');

  await page.getByRole('switch', { name: 'Round trip' }).click();
  await expect(page.getByText('0 min', { exact: true })).toBeVisible();
  await expect(button(page, 'Shorter wait')).toBeDisabled();
  await expect(choice(page, 'Standard')).toContainText('$33.00');
  await expectAccessible(page);

  while (await button(page, 'Longer wait').isEnabled()) await button(page, 'Longer wait').press('Enter');
  await button(page, 'Request Standard · $69.00').click();
  await expect(page).toHaveURL(/app\/trip\//);
  const { trip } = await passenger.call(tripsApi.active, {});
  expect(trip).toMatchObject({ roundTrip: true, waitMinutes: 120, estFare: '69.00', paymentMethod: 'cash' });
});

test('books what a small phone shows, and Back from the trip skips the sheet', async ({ page, signedIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const passenger = await signedIn();
  await passenger.call(accountsApi.updateProfile, { body: { defaultPayment: 'card' } });
  await page.goto('/app/settings');
  await button(page, 'Book a ride').click();
  await searchFor(page, 'Drop-off', ' TERMINAL ');

  await expect(choice(page, 'Card')).toBeChecked();
  await button(page, 'Swap pickup and drop-off').click();
  await page.getByRole('switch', { name: 'Round trip' }).click();
  await button(page, 'Longer wait').click();
  await expect(requestButton(page)).toBeInViewport({ ratio: 1 });
  await page.getByRole('switch', { name: 'Round trip' }).click();
  await choice(page, 'Van').click();

  await button(page, /^Drop-off:/).click();
  await page.goBack();
  await requestButton(page).click();
  await expect(page.getByText('Finding your taxi')).toBeVisible();
  expect((await passenger.call(tripsApi.active, {})).trip).toMatchObject({
    pickup: TERMINAL,
    drop: PLAZA,
    taxiTypeId: 'van',
    paymentMethod: 'card',
    roundTrip: false,
    waitMinutes: 0,
  });

  await page.goBack();
  await expect(button(page, 'Open your trip')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});

test('a repeat ride is two taps', async ({ page, server, signedIn }) => {
  const { passenger } = await rideTo(server, 'completed', { passenger: await signedIn() });
  await page.goto('/');
  await button(page, `Ride to ${TERMINAL.label}`).click();
  await requestButton(page).click();

  await expect(page).toHaveURL(/app\/trip\//);
  expect((await passenger.call(tripsApi.active, {})).trip).toMatchObject({ pickup: PLAZA, drop: TERMINAL });
});

test('a slow search or quote never replaces a newer one', async ({ page, signedIn }) => {
  await signedIn();
  await page.goto('/app/book');
  const field = page.getByRole('textbox', { name: 'Drop-off' });
  const answerOldSearch = await holdBack(page, /places\/search/, () => field.fill('playa'));
  await field.fill('terminal');
  await expect(placesFound(page)).toHaveText([/Terminal Tres Cruces/]);
  await answerOldSearch();
  await expect(placesFound(page)).toHaveText([/Terminal Tres Cruces/]);

  await field.press('Enter');
  await expect(requestButton(page)).toHaveText('Request Standard · $9.57');
  const roundTrip = page.getByRole('switch', { name: 'Round trip' });
  const answerOldQuote = await holdBack(page, /quote$/, () => roundTrip.click());
  await expect(requestButton(page)).toBeDisabled();
  await expect(sheet(page)).not.toContainText('$9.57');
  await button(page, 'Longer wait').click();
  await expect(requestButton(page)).toHaveText('Request Standard · $17.63');
  await answerOldQuote();
  await expect(requestButton(page)).toHaveText('Request Standard · $17.63');
});

test('search says when it finds nothing or fails', async ({ page, signedIn, expectRefusals }) => {
  expectRefusals(503);
  await signedIn();
  await page.goto('/app/book');
  const field = page.getByRole('textbox', { name: 'Drop-off' });
  await field.fill('<b>nowhere & #1');
  await expect(page.getByText('No places found')).toBeVisible();
  await button(page, 'Clear the search').click();
  await expect(field).toBeFocused();

  const json = { code: 'unavailable', message: 'Back in a moment.' };
  await page.route(/places\/search/, (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await field.fill('jardin');
  await expect(page.getByText(json.message)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(placesFound(page)).toHaveText([/Jardín Botánico/]);
  await expectAccessible(page);
});

test.describe('with no location, no map and no card provider', () => {
  test.use({ permissions: [], serverOptions: { checkout: null } });

  test('the pickup is typed and the ride is paid in cash', async ({ page, signedIn }) => {
    await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    const passenger = await signedIn();
    await passenger.call(accountsApi.updateProfile, { body: { defaultPayment: 'card' } });
    await openSheetTo(page, 'terminal');

    await expect(page.getByText("We don't have your location")).toBeVisible();
    await expect(button(page, /Current location|Choose on the map/)).toHaveCount(0);
    await searchFor(page, 'Pickup', 'plaza');
    await expect(sheet(page)).toContainText('Pay the driver in cash');
    await expect(choice(page, 'Card')).toBeHidden();

    await page.reload();
    await requestButton(page).click();
    await expect(page).toHaveURL(/app\/trip\//);
    expect((await passenger.call(tripsApi.active, {})).trip).toMatchObject({ pickup: PLAZA, paymentMethod: 'cash' });
  });
});
