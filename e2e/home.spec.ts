import type { Page } from '@playwright/test';

import { MONTEVIDEO } from '../demo/montevideo';
import { northOf, PLAZA } from '../demo/testing/actors';
import { loadCity } from '../server/city/loadCity';
import { button, choice, requestButton, searchFor } from './support/booking';
import { FAR_AWAY, loseWebGl } from './support/device';
import { expect, test } from './support/test';

const REFRESH_MS = 10_000;

const taxis = (page: Page) => button(page, /taxi, .* away$/);
const me = (page: Page) => page.getByRole('img', { name: 'You are here' });

async function bookFromTheSheet(page: Page) {
  await requestButton(page).click();
  await expect(page.getByText('Finding your taxi')).toBeVisible();
}

test('Acceptance check 5: nearby taxis', async ({ page, server, signedIn }) => {
  await signedIn();
  for (const km of [2, 8]) await server.addDriver(northOf(PLAZA, km));
  await page.goto('/');

  await expect(taxis(page)).toHaveAccessibleName('Standard taxi, 2.00 km away');
  await expect(taxis(page)).toBeInViewport();
  await expect(me(page)).toBeInViewport();
  await expect(button(page, 'Standard, 7 min, $1.50/km')).toBeVisible();
  await expect(button(page, 'Van, None near, $2.30/km')).toBeVisible();
});

test('a type filters the map, and a tap on a taxi books its type', async ({ page, server, signedIn }) => {
  await signedIn();
  await server.addDriver(northOf(PLAZA, 0.3));
  await server.addDriver(northOf(PLAZA, -0.3), { taxiTypeId: 'van' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await expect(taxis(page)).toHaveCount(2);

  await button(page, /^Van, /).click();
  await expect(taxis(page)).toHaveCount(1);
  await taxis(page).click();
  await searchFor(page, 'Drop-off', 'tres cruces');
  await expect(choice(page, 'Van')).toBeChecked();
});

test('taxis refresh every 10 s, but not while Home is hidden', async ({ page, server, signedIn }) => {
  await signedIn();
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByText('No taxis nearby right now')).toBeVisible();
  const driver = await server.addDriver(northOf(PLAZA, 0.3));
  await page.clock.fastForward(REFRESH_MS);
  await expect(taxis(page)).toHaveCount(1);

  await button(page, 'Settings').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.clock.fastForward(3 * REFRESH_MS);
  await driver.moveTo(PLAZA, false);
  expect(asked.join()).not.toContain('/drivers/nearby');

  await button(page, /^Map$/).click();
  await expect(page.getByText('No taxis nearby right now')).toBeVisible();
  await expect(taxis(page)).toHaveCount(0);
});

test.describe('with location refused', () => {
  test.use({ permissions: [] });

  test('a banner asks for it, and goes once it is granted', async ({ page, context, signedIn }) => {
    await signedIn();
    await page.clock.install();
    await page.goto('/');
    await expect(page.getByText('Location is off')).toBeVisible();
    await expect(me(page)).toBeHidden();

    await context.grantPermissions(['geolocation']);
    await page.clock.fastForward(2 * REFRESH_MS);
    await expect(me(page)).toBeVisible();
    await expect(page.getByText('Location is off')).toBeHidden();
  });
});

test('with no GPS fix, a typed pickup books', async ({ page, context, signedIn }) => {
  await signedIn();
  await context.setGeolocation(null);
  await page.goto('/');
  await expect(page.getByText("Can't find your location")).toBeVisible();

  await button(page, 'Set pickup').click();
  await searchFor(page, 'Pickup', 'mercado');
  await searchFor(page, 'Drop-off', 'tres cruces');
  await bookFromTheSheet(page);
});

test('offline, taxis go and booking waits for the connection', async ({ page, context, server, signedIn }) => {
  await signedIn();
  await server.addDriver(northOf(PLAZA, 0.3));
  await page.goto('/');
  await expect(taxis(page)).toHaveCount(1);

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(button(page, 'Where to?')).toBeDisabled();
  await expect(taxis(page)).toHaveCount(0);

  await context.setOffline(false);
  await expect(taxis(page)).toHaveCount(1);
  await expect(button(page, 'Where to?')).toBeEnabled();
});

test('without WebGL, the list books', async ({ page, server, signedIn }) => {
  await signedIn();
  await server.addDriver(northOf(PLAZA, 2), { taxiTypeId: 'comfort' });
  await loseWebGl(page);
  await page.goto('/');
  await expect(page.getByText('No map on this device')).toBeVisible();

  await button(page, 'Comfort, 7 min').click();
  await searchFor(page, 'Drop-off', 'tres cruces');
  await expect(choice(page, 'Comfort')).toBeChecked();
  await bookFromTheSheet(page);
});

const city = await loadCity(MONTEVIDEO);

test.describe('in Montevideo', () => {
  test.use({ serverOptions: { city } });

  test('someone outside the city is told so, and books there', async ({ page, context, signedIn }) => {
    await signedIn();
    await context.setGeolocation(FAR_AWAY);
    await page.goto('/');
    await expect(page.getByText("You're outside Montevideo")).toBeVisible();

    await button(page, 'Set pickup').click();
    await searchFor(page, 'Pickup', 'teatro solis');
    await searchFor(page, 'Drop-off', 'tres cruces');
    await bookFromTheSheet(page);
  });

  for (const [part, address] of Object.entries({
    'the tiles': '**/tiles/**',
    'the library': '**/mapLibre-*.js',
    'the worker': '**/maplibre-gl-worker.mjs',
  })) {
    test(`a map that lacks ${part} says so, and mends itself`, async ({ page, server, signedIn, expectRefusals }) => {
      await signedIn();
      await server.addDriver(northOf(PLAZA, 0.2));
      expectRefusals(503);
      await page.clock.install();
      await page.route(address, (route) => route.fulfill({ status: 503, contentType: 'text/javascript' }));
      await page.goto('/');
      await expect(page.getByText("Streets didn't load")).toBeVisible();
      await expect(button(page, /^Standard, \d+ min/)).toBeVisible();

      await page.unrouteAll();
      const tile = page.waitForResponse((response) => response.url().includes('/tiles/') && response.ok());
      await page.clock.fastForward(REFRESH_MS);
      await tile;
      await expect(page.getByText("Streets didn't load")).toBeHidden();
      await expect(taxis(page)).toHaveCount(1);
    });
  }
});
