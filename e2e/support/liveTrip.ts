import type { Locator, Page } from '@playwright/test';

import type { TripStatus } from '@shared/tripStatus';

import { type Ride, type RideOptions, rideTo } from '../../demo/testing/rides';
import { test as base, expect } from './test';

export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });
export const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });

export const nextPoll = (page: Page): Promise<void> => page.clock.fastForward(5000);

/** `openTrip` launches the app during a new trip, which must bring up Trip live by itself. */
export const test = base.extend<{ openTrip(status: TripStatus, booking?: RideOptions['booking']): Promise<Ride> }>({
  openTrip: ({ page, server, signedIn }, provide) =>
    provide(async (status, booking) => {
      const ride = await rideTo(server, status, { passenger: await signedIn(), booking });
      await page.clock.install();
      await page.goto('/');
      await expect(page.getByRole('progressbar', { name: 'Trip progress' })).toBeVisible();
      return ride;
    }),
});
