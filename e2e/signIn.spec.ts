import type { Page } from '@playwright/test';

import { askForCode, signOut } from './support/signIn';
import { expect, expectAccessible, test } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openFacebook(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await button(page, 'Continue with Facebook').click();
  return popup;
}

test('Acceptance check 1: new account by phone', async ({ page }) => {
  const verifications: unknown[] = [];
  page.on('request', (request) => request.url().endsWith('/otp/verify') && verifications.push(request.postDataJSON()));
  await page.goto('/');
  await button(page, 'Country code: United States +1').click();
  await page.getByLabel('Search by country or code').fill(' AUSTRÁL');
  await page.getByRole('button', { name: 'Australia' }).click();
  await askForCode(page, '041');
  await expect(page.getByText('That is not a valid number for Australia.')).toBeVisible();
  await expectAccessible(page);

  await askForCode(page, '0412-345-678');
  await expect(page.getByText('Demo: the code is 123456')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.insertText('123 456');

  await page.getByLabel('Name').fill('A');
  await button(page, 'Continue').click();
  await expect(page.getByText('Enter a name of 2 to 50 characters.')).toBeVisible();
  await page.getByLabel('Name').fill('Test Passenger');
  await button(page, 'Continue').click();

  await expect(page.getByText('Where to?')).toBeVisible();
  await button(page, 'Profile').click();
  await expect(page.getByLabel('Mobile number')).toHaveValue('+61 412 345 678');
  await expect(page.getByLabel('Mobile number')).not.toBeEditable();
  expect(verifications).toEqual([{ phone: '+61412345678', code: '123456' }]);
});

test('Acceptance check 2: OTP lockout', async ({ page, server, expectRefusals }) => {
  expectRefusals(400, 429);
  const code = page.getByLabel('6-digit code');
  const pass = async (seconds: number) => {
    await server.advance(seconds);
    await page.clock.fastForward(seconds * 1000);
  };
  await page.clock.install();
  await page.goto('/');
  await askForCode(page, '202 555 0123');
  await expect(page.getByText(/Resend code in (1:00|0:\d\d)/)).toBeVisible();
  await expect(button(page, 'Resend code')).toBeHidden();
  await pass(60);
  await expect(button(page, 'Resend code')).toBeVisible();

  for (const left of [4, 3, 2, 1]) {
    await code.fill('000000');
    await expect(page.getByText(`Tries left: ${left}.`)).toBeVisible();
    await expect(code).toBeEmpty();
  }
  await code.fill('000000');
  await expect(page.getByText(/Try again in (10:00|9:\d\d)/)).toBeVisible();
  await expect(code).not.toBeEditable();

  await pass(300);
  await page.reload();
  await expect(page.getByText(/Try again in (5:0\d|[34]:\d\d)/)).toBeVisible();
  await button(page, 'Use another number').click();
  await askForCode(page, '+1 (202) 555-0123');
  await expect(code).not.toBeEditable();

  await pass(300);
  await button(page, 'Resend code').click();
  await expect(page.getByText('Resend code in')).toBeVisible();
  await code.fill('123456');
  await expect(page.getByLabel('Name')).toBeVisible();
});

test('Acceptance check 3: Facebook sign-in', async ({ page }) => {
  await page.goto('/');
  await button(await openFacebook(page), 'Cancel').click();
  await expect(button(page, 'Continue with Facebook')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await button(await openFacebook(page), 'Continue').click();
  await expect(page.getByLabel('Name')).toHaveValue('Demo Passenger');
  await page.reload();
  await button(page, 'Continue').click();

  await signOut(page);
  await button(await openFacebook(page), 'Continue').click();
  await expect(page.getByText('Where to?')).toBeVisible();
});

test('an answer from Facebook to another request signs nobody in', async ({ page }) => {
  await page.goto('/');
  const popup = await openFacebook(page);
  await popup.waitForURL(/state=/);
  await popup.goto(popup.url().replace('state=', 'state=other'));
  await button(popup, 'Continue').click();
  await expect(page.getByText('Facebook sign-in did not finish')).toBeVisible();
});

test('signing in waits while offline, and keeps what was typed', async ({ page, context }) => {
  await page.goto('/app/code');
  await askForCode(page, '202 555 0123');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert').getByText("You're offline")).toBeVisible();
  await page.getByLabel('6-digit code').fill('123456');
  await expect(button(page, 'Verify')).toBeDisabled();

  await context.setOffline(false);
  await button(page, 'Verify').click();
  await expect(page.getByLabel('Name')).toBeVisible();
});
