import type { Page } from '@playwright/test';

import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import { tripsApi } from '@shared/contract/trips';

import { book } from '../demo/testing/rides';
import { button, heading, nextPoll, test } from './support/liveTrip';
import { expect, expectAccessible } from './support/test';

async function chooseReason(page: Page, reason = 'My plans changed') {
  await button(page, 'Cancel').click();
  await page.getByRole('radio', { name: reason }).click();
}

test('Acceptance check 6: no driver', async ({ page, server, signedIn }) => {
  const passenger = await signedIn();
  await page.clock.install();
  const { id, drop } = await book(passenger);
  await page.goto('/');
  await expect(page.getByRole('timer')).toHaveText(/^1:[0-3]\d$/);

  await server.advance(90);
  await nextPoll(page);
  await expect(heading(page, 'No taxis available, try again')).toBeVisible();
  expect(await passenger.call(tripsApi.get, { params: { id } })).toMatchObject({ status: 'no_driver' });

  await button(page, 'Try again').click();
  await expect(heading(page, 'Finding your taxi')).toBeVisible();
  const { trip } = await passenger.call(tripsApi.active, {});
  expect(trip).toMatchObject({ status: 'requested', drop });
  await expect(page).toHaveURL(`/app/trip/${trip!.id}`);
});

test('Acceptance check 7: free cancellation, whatever the phone’s clock says', async ({ page, server, openTrip }) => {
  const ride = await openTrip('accepted');
  await server.advance(60);
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await nextPoll(page);

  await button(page, 'Cancel').click();
  await expect(page.getByText(/^Free to cancel for (1:00|0:\d\d)$/)).toBeVisible();
  await expect(button(page, 'Cancel for free')).toBeDisabled();
  await page.getByRole('radio', { name: 'My plans changed' }).click();
  await button(page, 'Cancel for free').click();

  await expect(heading(page, 'Trip cancelled')).toBeVisible();
  await expect(page.getByText('$0.00', { exact: true })).toBeVisible();
  expect(await ride.read()).toMatchObject({ status: 'cancelled', cancelFee: '0.00', cancelReason: 'My plans changed' });
});

test('Acceptance check 8: cancel blocked', async ({ page, openTrip }) => {
  const { driver, params } = await openTrip('arriving');
  await chooseReason(page);
  await expectAccessible(page);

  await driver.call(drivingApi.start, { params });
  await nextPoll(page);
  await expect(heading(page, 'On your way')).toBeVisible();
  await expect(button(page, 'Share')).toBeVisible();
  await expect(page.getByRole('button', { name: /Cancel/ })).toHaveCount(0);
});

test('a fee that the passenger has not seen is shown, and charged only on a second tap', async ({
  page,
  server,
  openTrip,
  expectRefusals,
}) => {
  expectRefusals(409);
  const ride = await openTrip('accepted');
  await chooseReason(page, 'Another reason');
  await page.getByRole('textbox').fill('  Found a <b>lift</b> ');
  await page.route('**/cancel', (route) => server.advance(121).then(() => route.continue()), { times: 1 });
  await button(page, 'Cancel for free').click();

  await expect(page.getByText('The free time just ran out')).toBeVisible();
  await expect(page.getByText('Cancelling now costs $3.00')).toBeVisible();
  expect((await ride.read()).status).toBe('accepted');

  await button(page, 'Cancel for $3.00').click();
  await expect(heading(page, 'Trip cancelled')).toBeVisible();
  await expect(page.getByText('$3.00', { exact: true })).toBeVisible();
  expect(await ride.read()).toMatchObject({ cancelFee: '3.00', cancelReason: 'Found a <b>lift</b>' });
});

test('a cancellation whose answer is lost still shows as cancelled', async ({ page, openTrip }) => {
  await openTrip('accepted');
  await page.route('**/progress', () => undefined);
  await page.route('**/cancel', (route) => route.fetch().then(() => route.abort('internetdisconnected')));
  await chooseReason(page);
  await button(page, 'Cancel for free').click();
  await expect(heading(page, 'Trip cancelled')).toBeVisible();
});

test('after a driver cancels, booking again shows a changed fare first', async ({
  page,
  server,
  openTrip,
  expectRefusals,
}) => {
  expectRefusals(409);
  const { driver, passenger, params, trip } = await openTrip('accepted');
  await driver.call(drivingApi.cancel, { params });
  await nextPoll(page);
  await expect(page.getByText('The driver cancelled this trip. You were not charged.')).toBeVisible();

  const body = { ...trip.rates, minFare: '50.00', name: 'Standard', seats: 4, currency: 'USD', active: true };
  await server.admin.call(fleetApi.putTaxiType, { params: { id: 'standard' }, body });
  await button(page, 'Book again').click();
  await expect(page.getByText('About $50.00')).toBeVisible();
  expect((await passenger.call(tripsApi.active, {})).trip).toBeNull();

  await button(page, 'Book again').click();
  await expect(heading(page, 'Finding your taxi')).toBeVisible();
});
