import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import { tripsApi } from '@shared/contract/trips';

import { straightLineCity } from '../demo/straightLineCity';
import { DEMO_TAXI_TYPES } from '../demo/taxiTypes';
import { type Passenger, TERMINAL } from '../demo/testing/actors';
import { rideTo } from '../demo/testing/rides';
import type { City } from '../server/city/city';
import { button, choice, openSheetTo, requestButton, searchFor, sheet } from './support/booking';
import { expect, test } from './support/test';

const tripsOf = async (passenger: Passenger) => (await passenger.call(tripsApi.list, { query: {} })).trips;

const awkwardCity: City = {
  ...straightLineCity,
  route(from, to) {
    const { label } = straightLineCity.reverse(to)!;
    if (label.startsWith('Playa')) return 'outside_area';
    if (label.startsWith('Fortaleza')) return 'no_route';
    if (label.startsWith('Aeropuerto')) return { distanceKm: 200.01, durationMin: 180, points: [from, to] };
    return straightLineCity.route(from, to);
  },
};

test.describe('in a city with places that no taxi reaches', () => {
  test.use({ serverOptions: { city: awkwardCity } });

  test('each refused journey says why and can be changed', async ({ page, signedIn, expectRefusals }) => {
    expectRefusals(422);
    await signedIn();
    await page.goto('/app/book');
    const reasons = {
      plaza: 'at least 100 m apart',
      aeropuerto: 'longer than 200 km',
      playa: 'outside the area',
      fortaleza: 'no road between',
    };
    for (const [place, reason] of Object.entries(reasons)) {
      await searchFor(page, 'Drop-off', place);
      await expect(sheet(page).getByRole('alert')).toContainText(reason);
      await expect(requestButton(page)).toBeHidden();
      await button(page, 'Change drop-off').click();
    }
    await searchFor(page, 'Drop-off', 'terminal');
    await expect(requestButton(page)).toBeEnabled();
  });
});

test('a changed fare is shown first, for the same taxi, and a double tap books it once', async ({
  page,
  server,
  signedIn,
  expectRefusals,
}) => {
  expectRefusals(409);
  const passenger = await signedIn();
  await openSheetTo(page, 'terminal');
  await expect(requestButton(page)).toHaveText('Request Standard · $9.57');

  const { id, ...standard } = DEMO_TAXI_TYPES[0]!;
  await server.admin.call(fleetApi.putTaxiType, { params: { id }, body: { ...standard, perKm: '3.00' } });
  await requestButton(page).click();
  await expect(sheet(page).getByRole('alert')).toContainText('The fare is now $16.14');
  await expect(choice(page, 'Standard')).toContainText('$3.00/km');
  expect(await tripsOf(passenger)).toEqual([]);

  await button(page, 'Request Standard · $16.14').dblclick();
  await expect(page).toHaveURL(/app\/trip\//);
  expect(await tripsOf(passenger)).toMatchObject([{ taxiTypeId: 'standard', estFare: '16.14', status: 'requested' }]);
});

test('a trip made on another device blocks the sheet until it is over and paid', async ({
  page,
  server,
  signedIn,
  expectRefusals,
}) => {
  expectRefusals(409);
  const passenger = await signedIn();
  await openSheetTo(page, 'terminal');
  await expect(requestButton(page)).toBeEnabled();

  const { driver, params } = await rideTo(server, 'in_progress', { passenger });
  await requestButton(page).click();
  await expect(sheet(page)).toContainText('You already have a trip under way');
  await expect(requestButton(page)).toBeDisabled();
  await button(page, 'Open trip').click();
  await expect(page).toHaveURL(`/app/trip/${params.id}`);

  await driver.call(drivingApi.complete, { params, body: {} });
  await page.goto('/app/book');
  await expect(requestButton(page)).toBeEnabled();
  const unpaid = await rideTo(server, 'completed', { passenger, booking: { paymentMethod: 'card' } });
  await requestButton(page).click();
  await expect(sheet(page)).toContainText('You have an unpaid trip');
  await expect(requestButton(page)).toBeDisabled();
  await button(page, 'Pay now').click();
  await expect(page).toHaveURL(`/app/pay/${unpaid.trip.id}`);
  await expect(sheet(page)).toBeHidden();
});

test('offline, the sheet opens from a recent place with Request disabled', async ({
  page,
  context,
  server,
  signedIn,
}) => {
  await rideTo(server, 'completed', { passenger: await signedIn() });
  await page.goto('/app/history');
  await expect(button(page, 'Terminal Tres Cruces')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Book a ride').click();
  await page.getByRole('list', { name: 'Recent' }).getByText('Terminal Tres Cruces').click();
  await expect(button(page, `Drop-off: ${TERMINAL.label}`)).toBeVisible();
  await expect(sheet(page)).toContainText("You're offline");
  await expect(requestButton(page)).toBeDisabled();

  await context.setOffline(false);
  await expect(button(page, 'Request Standard · $9.57')).toBeEnabled();
});

test('a request whose answer is lost leads to its one trip on reconnecting', async ({ page, context, signedIn }) => {
  const passenger = await signedIn();
  await openSheetTo(page, 'terminal');
  await page.route(/\/trips$/, async (route) => {
    await route.fetch();
    await context.setOffline(true);
    await route.abort('internetdisconnected');
  });
  await requestButton(page).click();
  await expect(sheet(page)).toContainText('Your request may have gone through');
  await expect(requestButton(page)).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByText('Finding your taxi')).toBeVisible();
  expect(await tripsOf(passenger)).toHaveLength(1);
});
