import { RULES } from '@shared/rules';

import { rideTo } from '../demo/testing/rides';
import { expect, test } from './support/test';

test('Acceptance check 10: one rating per trip', async ({ page, server, signedIn }) => {
  const ride = await rideTo(server, 'completed', { passenger: await signedIn() });
  await page.goto('/app/history');
  await page.getByRole('button', { name: 'Terminal Tres Cruces' }).click();
  await page.getByRole('button', { name: 'Rate driver' }).click();

  await expect(page.getByRole('button', { name: 'Submit rating' })).toBeDisabled();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Clean car' }).click();
  await page.getByRole('button', { name: 'Submit rating' }).click();

  await expect(page.getByRole('button', { name: 'Book again' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate driver' })).toBeHidden();
  expect(await ride.read()).toMatchObject({ rating: { stars: 4, tags: ['clean_car'] }, driver: { ratingAvg: 4 } });
  await page.goto(`/app/rate/${ride.trip.id}`);
  await expect(page.getByText('Already rated')).toBeVisible();
});

test("rating closes after seven days by the server's clock", async ({ page, server, signedIn }) => {
  const { trip } = await rideTo(server, 'completed', { passenger: await signedIn() });
  await server.advance(RULES.ratingDays * 86_400 + 60);
  await page.goto(`/app/rate/${trip.id}`);
  await expect(page.getByText('This trip cannot be rated')).toBeVisible();
});
