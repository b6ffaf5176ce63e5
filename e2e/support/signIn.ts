import type { Page } from '@playwright/test';

import { DEMO_CODE } from '../../demo/demoCode';

export async function askForCode(page: Page, typedNumber: string): Promise<void> {
  await page.getByLabel('Mobile number').fill(typedNumber);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

export async function signInByPhone(page: Page, typedNumber: string): Promise<void> {
  await askForCode(page, typedNumber);
  await page.getByLabel('6-digit code').fill(DEMO_CODE);
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
