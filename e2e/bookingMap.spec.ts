import type { Page } from '@playwright/test';

import { tripsApi } from '@shared/contract/trips';
import { distanceKm } from '@shared/geo';

import { MONTEVIDEO } from '../demo/montevideo';
import { PLAZA } from '../demo/testing/actors';
import { loadCity } from '../server/city/loadCity';
import { button, choice, openSheetTo, requestButton, sheet } from './support/booking';
import { expect, expectAccessible, test } from './support/test';

const city = await loadCity(MONTEVIDEO);

// With reduced motion the map does not coast after a drag.
test.use({ serverOptions: { city }, contextOptions: { reducedMotion: 'reduce' } });

async function dragMapDown(page: Page, points: number) {
  await page.mouse.move(150, 150);
  await page.mouse.down();
  await page.mouse.move(150, 150 + points, { steps: 3 });
  await expect(button(page, 'Confirm pickup')).toBeDisabled();
  await page.mouse.up();
  await expect(button(page, 'Confirm pickup')).toBeEnabled();
}

test('a dragged pin sets the pickup, and the route is framed above the sheet', async ({ page, signedIn }) => {
  const passenger = await signedIn();
  await openSheetTo(page, 'airport');
  await choice(page, 'Comfort').click();
  await button(page, /^Pickup:/).click();
  await button(page, 'Choose on the map').click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(page.getByText(/\d+ m walk to where the taxi stops/)).toBeVisible();
  await expectAccessible(page);

  const plaza = page.getByText('Plaza Independencia', { exact: true });
  await dragMapDown(page, 300);
  await expect(plaza).toBeHidden();
  await button(page, 'Current location').click();
  await expect(plaza).toBeVisible();
  await dragMapDown(page, 300);
  await button(page, 'Confirm pickup').click();

  await expect(choice(page, 'Comfort')).toBeChecked();
  await expect(async () => {
    for (const name of ['Pickup pin', 'Drop-off pin']) {
      const pin = page.getByRole('img', { name });
      await expect(pin).toBeInViewport({ ratio: 0.99 });
      const { y, height } = (await pin.boundingBox())!;
      expect(y + height).toBeLessThan((await button(page, /^Pickup:/).boundingBox())!.y);
    }
  }).toPass({ timeout: 30_000 });

  await requestButton(page).click();
  await expect(sheet(page)).toBeHidden();
  const { pickup } = (await passenger.call(tripsApi.active, {})).trip!;
  // At the pin's zoom, a point on the screen is 0.49 m of Montevideo.
  expect(distanceKm(PLAZA, pickup)).toBeCloseTo(0.147, 2);
  expect(pickup.lat).toBeGreaterThan(PLAZA.lat);
  expect(pickup.label).toBe(city.reverse(pickup)!.label);
});
