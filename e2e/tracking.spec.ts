import { drivingApi } from '@shared/contract/driving';

import { northOf, PLAZA } from '../demo/testing/actors';
import { button, heading, nextPoll, test } from './support/liveTrip';
import { expect, expectAccessible } from './support/test';

test('follows a round trip through every stage to its receipt', async ({ page, server, openTrip }) => {
  const { driver: unwilling, params } = await openTrip('requested', { roundTrip: true, waitMinutes: 10 });
  await unwilling.moveTo(PLAZA, false);
  await server.advance(16);
  const driver = await server.addDriver(northOf(PLAZA, 2), { name: 'Second Driver', plate: 'STX 9876' });
  await server.advance(1);

  const stages = [
    ['Taxi on its way', () => driver.call(drivingApi.accept, { params })],
    ['Your taxi is here', () => driver.call(drivingApi.arrive, { params })],
    ['On your way there', () => driver.call(drivingApi.start, { params })],
    ['Your taxi is waiting', () => driver.call(drivingApi.changeLeg, { params, body: { leg: 'waiting' } })],
    ['On your way back', () => driver.call(drivingApi.changeLeg, { params, body: { leg: 'return' } })],
  ] as const;
  for (const [title, step] of stages) {
    await step();
    await nextPoll(page);
    await expect(heading(page, title)).toBeVisible();
  }
  for (const fact of ['Second Driver', 'STX 9876', 'Toyota Corolla']) {
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  }
  await expect(page.getByText('Background GPS can drain your battery')).toBeVisible();
  await expectAccessible(page);

  await driver.call(drivingApi.complete, { params, body: {} });
  await nextPoll(page);
  await expect(page).toHaveURL(`/app/receipt/${params.id}`);
});

test('a reload in any status returns to the trip, and a card trip then leads to Payment', async ({
  page,
  openTrip,
}) => {
  const { driver, params } = await openTrip('accepted', { paymentMethod: 'card' });
  await driver.call(drivingApi.arrive, { params });
  await page.reload();
  await expect(heading(page, 'Your taxi is here')).toBeVisible();

  await driver.call(drivingApi.start, { params });
  await page.goto('/');
  await expect(heading(page, 'On your way')).toBeVisible();

  await driver.call(drivingApi.complete, { params, body: {} });
  await page.reload();
  await expect(page).toHaveURL(`/app/pay/${params.id}`);
});

test('offline it shows the last state, then catches up', async ({ page, context, openTrip }) => {
  const { driver, params } = await openTrip('accepted');
  // The map logs an error if it is cut off while still fetching its worker.
  await expect.poll(() => page.workers().length).toBeGreaterThan(0);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await driver.call(drivingApi.arrive, { params });
  await nextPoll(page);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expect(heading(page, 'Taxi on its way')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeDisabled();

  await context.setOffline(false);
  await nextPoll(page);
  await expect(heading(page, 'Your taxi is here')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test('a slow old poll never moves the screen backwards', async ({ page, openTrip }) => {
  const held: (() => Promise<void>)[] = [];
  await page.route('**/trips/*', async (route) => {
    const response = await route.fetch();
    if ((await response.json()).status === 'arriving') held.push(() => route.fulfill({ response }));
    else await route.fulfill({ response });
  });
  const { driver, params } = await openTrip('accepted');
  await driver.call(drivingApi.arrive, { params });
  await nextPoll(page);
  await expect.poll(() => held.length).toBeGreaterThan(0);

  await driver.call(drivingApi.start, { params });
  await nextPoll(page);
  await expect(heading(page, 'On your way')).toBeVisible();

  // From here no later answer arrives to put things right.
  await page.route('**/trips/**', () => undefined);
  await Promise.all(held.map((release) => release()));
  await button(page, 'Back').click();
  await button(page, 'Open your trip').click();
  expect(await page.getByRole('heading', { name: /^(On your way|Your taxi is here)$/ }).textContent()).toBe(
    'On your way',
  );
});

test('a moving taxi costs one small call and no write, and polling ends with the trip', async ({ page, openTrip }) => {
  const { driver, params, read } = await openTrip('accepted');
  const moveTaxi = async (km: number) => {
    await driver.moveTo(northOf(PLAZA, km));
    await nextPoll(page);
    await expect(page.getByRole('img', { name: `Arrives in ${(await read()).etaMin} min` })).toBeVisible();
  };
  const savedTrips = () => page.evaluate(() => JSON.parse(localStorage.getItem('persist:taxi')!).trips as string);
  await moveTaxi(0.6);
  const calls: string[] = [];
  page.on('request', (request) => request.url().includes('/trips') && calls.push(new URL(request.url()).pathname));
  const saved = await savedTrips();

  await moveTaxi(0.1);
  expect(new Set(calls)).toEqual(new Set([`/trips/${params.id}/progress`]));
  expect(await savedTrips()).toBe(saved);

  await driver.call(drivingApi.cancel, { params });
  await nextPoll(page);
  await expect(heading(page, 'Trip cancelled')).toBeVisible();
  calls.length = 0;
  await nextPoll(page);
  await nextPoll(page);
  await page.evaluate(() => fetch('/health'));
  expect(calls).toEqual([]);
});

test('an old position says so, and a ride gone silent offers the office', async ({ page, server, openTrip }) => {
  const { params } = await openTrip('in_progress');
  await server.advance(31);
  await nextPoll(page);
  await expect(page.getByText(/^Taxi last seen \d+ (s|min) ago$/)).toBeVisible();
  await expect(button(page, 'Contact admin')).toBeHidden();

  await server.advance(150);
  await nextPoll(page);
  await button(page, 'Contact admin').click();
  await expect(page).toHaveURL(`/app/contact?tripId=${params.id}`);
});

test('on a small phone the essentials show, and the camera follows until the map is moved', async ({
  page,
  openTrip,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { driver } = await openTrip('accepted');
  const taxi = page.getByRole('img', { name: 'Your taxi', exact: true });
  for (const part of [taxi, page.getByRole('img', { name: 'Plate STX 1234' }), button(page, 'Cancel')]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }

  await page.mouse.move(20, 150);
  await page.mouse.down();
  await page.mouse.move(310, 150, { steps: 4 });
  await page.mouse.up();
  await driver.moveTo(northOf(PLAZA, 0.1));
  await nextPoll(page);
  await expect(page.getByRole('img', { name: 'Arrives in 1 min' })).toBeVisible();
  await expect(taxi).not.toBeInViewport();

  await button(page, 'Follow the taxi').click();
  await expect(taxi).toBeInViewport();
});

test('a shared link follows the taxi without sign-in, until it dies', async ({
  page,
  context,
  server,
  openTrip,
  expectRefusals,
}) => {
  expectRefusals(404);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { driver, params } = await openTrip('arriving');
  await button(page, 'Share').click();
  await expect(page.getByText('Copied to the clipboard')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(/^My taxi trip: Taxi at pickup\nToyota Corolla · STX 1234\nFollow it live: http\S+$/);

  await page.evaluate(() => localStorage.clear());
  await page.goto(message.split(' ').at(-1)!);
  await expect(heading(page, 'At the pickup')).toBeVisible();
  await expect(page.getByText('STX 1234')).toBeVisible();
  await expect(page.getByText(/Test (Passenger|Driver)/)).toHaveCount(0);
  await expectAccessible(page);

  await driver.call(drivingApi.start, { params });
  await driver.call(drivingApi.complete, { params, body: {} });
  await nextPoll(page);
  await expect(heading(page, 'Completed')).toBeVisible();
  await expect(page.getByText('STX 1234')).toBeHidden();

  await server.advance(1800);
  await page.reload();
  await expect(heading(page, 'This link no longer works')).toBeVisible();
});
