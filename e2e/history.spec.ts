import type { Page } from '@playwright/test';

import { tripsApi } from '@shared/contract/trips';

import { type Passenger, TERMINAL } from '../demo/testing/actors';
import { book, rideTo } from '../demo/testing/rides';
import { expect, test } from './support/test';

async function addPastTrip(passenger: Passenger, label: string) {
  const { id } = await book(passenger, { drop: { ...TERMINAL, label } });
  await passenger.call(tripsApi.cancel, { params: { id }, body: { reason: 'Changed my plans' } });
}

const stops = (page: Page) => page.getByText(/^Stop \d+$/);

test('Acceptance check 11: offline', async ({ page, server, signedIn }) => {
  const { trip } = await rideTo(server, 'completed', { passenger: await signedIn() });
  await page.goto('/');
  await expect(page.getByText('Terminal Tres Cruces')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('Showing what is saved on this device.')).toBeVisible();
  await page.getByRole('button', { name: /Terminal Tres Cruces.*Completed/ }).click();
  await expect(page.getByText(trip.id)).toBeVisible();

  await page.getByRole('button', { name: 'Book again' }).click();
  await expect(page.getByRole('button', { name: /^Request/ })).toBeDisabled();
  await expect(page.getByRole('dialog').getByText("You're offline")).toBeVisible();
});

test('history starts empty, with a way to book', async ({ page, signedIn }) => {
  await signedIn();
  await page.goto('/app/history');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await page.getByText('Book a ride').click();
  await expect(page).toHaveURL(/\/app\/book/);
});

test('history comes 20 at a time, with no repeat or gap when a trip is added between pages', async ({
  page,
  signedIn,
}) => {
  const passenger = await signedIn();
  const labels = Array.from({ length: 23 }, (_, index) => `Stop ${index + 1}`);
  for (const label of labels) await addPastTrip(passenger, label);
  labels.reverse();

  await page.goto('/app/history');
  await expect(stops(page)).toHaveText(labels.slice(0, 20));
  await addPastTrip(passenger, 'Added meanwhile');
  await stops(page).last().scrollIntoViewIfNeeded();
  await expect(stops(page)).toHaveText(labels);
});

test('saved trips outlive the app being killed in the middle of a refresh', async ({ page, signedIn }) => {
  await addPastTrip(await signedIn(), 'Stop 1');
  await page.goto('/app/history');
  await expect(stops(page)).toHaveCount(1);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('persist:taxi'))).toContain('Stop 1');

  await page.route(/\/trips\?/, () => undefined);
  await Promise.all([page.waitForRequest(/\/trips\?/), page.reload()]);
  await page.reload();
  await expect(stops(page)).toHaveText(['Stop 1']);
});

test('the app opens with no connection, on its saved trips', async ({ page, context, signedIn }) => {
  await addPastTrip(await signedIn(), 'Stop 1');
  await page.goto('/app/history');
  await expect(stops(page)).toHaveCount(1);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Showing what is saved on this device.')).toBeVisible();
  await stops(page).click();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
});
