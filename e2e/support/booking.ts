import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name });
export const sheet = (page: Page): Locator => page.getByRole('dialog', { name: 'Book a ride' });
export const choice = (page: Page, name: string): Locator => sheet(page).getByRole('radio', { name });
export const requestButton = (page: Page): Locator => button(page, /^Request/);
export const placesFound = (page: Page): Locator =>
  page.getByRole('list', { name: 'Places found' }).getByRole('button');

/** Types in the open search and takes its first answer. */
export async function searchFor(page: Page, end: 'Pickup' | 'Drop-off', text: string): Promise<void> {
  await page.getByRole('textbox', { name: end }).fill(text);
  await placesFound(page).first().click();
}

export async function openSheetTo(page: Page, text: string): Promise<void> {
  await page.goto('/app/book');
  await searchFor(page, 'Drop-off', text);
}
