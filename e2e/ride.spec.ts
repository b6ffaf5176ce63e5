import type { Locator } from '@playwright/test';

import { tripsApi } from '@shared/contract/trips';

import { createFleet } from '../demo/fleet/fleet';
import { MONTEVIDEO } from '../demo/montevideo';
import { ADMIN_TOKEN } from '../demo/testing/testServer';
import { loadCity } from '../server/city/loadCity';
import { createLogger } from '../server/logger';
import { button, choice, requestButton, searchFor } from './support/booking';
import { signInByPhone } from './support/signIn';
import { expect, test } from './support/test';

const POLL_MS = 5000;

const city = await loadCity(MONTEVIDEO);

test.use({ serverOptions: { city } });

test('the whole ride, from phone sign-in to the cash receipt', async ({ page, server }) => {
  const logger = createLogger('warn');
  const fleet = await createFleet({ url: server.url, adminToken: ADMIN_TOKEN, city, logger, taxis: 12, speed: 60 });
  const readTrip = async () => (await server.admin.call(tripsApi.listForOffice, { query: {} })).trips[0]!;
  const text = (words: string) => page.getByText(words).filter({ visible: true }).first();

  /** The fleet drives until the trip gets that far, then stands while the app's next poll shows it. */
  async function driveUntil(reached: object, shown: Locator) {
    await expect.poll(() => fleet.tick().then(readTrip), { intervals: [10] }).toMatchObject(reached);
    await expect
      .poll(() => page.clock.fastForward(POLL_MS).then(() => shown.isVisible()), { intervals: [500] })
      .toBe(true);
  }

  await fleet.tick();
  await page.clock.install();
  await page.goto('/');
  await signInByPhone(page, '202 555 0123');
  await page.getByRole('textbox', { name: 'Name' }).fill('Test Passenger');
  await button(page, /^Continue$/).click();
  await expect(button(page, /^Standard taxi, .* away$/).first()).toBeVisible();

  await button(page, 'Where to?').click();
  await searchFor(page, 'Drop-off', 'estadio centenario');
  for (const type of ['Standard', 'Comfort', 'Van']) {
    await expect(choice(page, type)).toHaveAccessibleName(/, \$\d+\.\d\d, in \d+ min,/);
  }
  const [, fare] = (await requestButton(page).innerText()).split('$');
  await requestButton(page).click();
  await expect(text('Finding your taxi')).toBeVisible();

  await driveUntil({ status: 'accepted' }, page.getByRole('heading', { name: 'Taxi on its way' }));
  const { id, driver } = await readTrip();
  await expect(page.getByLabel(`Plate ${driver!.plate}`)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your taxi' })).toBeInViewport();
  await driveUntil({ status: 'arriving' }, page.getByRole('heading', { name: 'Your taxi is here' }));
  await driveUntil({ status: 'in_progress' }, page.getByRole('heading', { name: 'On your way' }));
  await driveUntil({ status: 'completed', finalFare: fare }, text(`Hand $${fare} to your driver`));
  await driveUntil({ paymentStatus: 'cash_collected' }, text('Cash collected'));

  await expect(page).toHaveURL(`/app/receipt/${id}`);
  for (const words of ['Plaza Independencia', 'Estadio Centenario', driver!.name, `$${fare}`]) {
    await expect(text(words)).toBeVisible();
  }
});
