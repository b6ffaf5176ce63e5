import { accountsApi } from '@shared/contract/accounts';

import { refusalOf, TERMINAL } from '../demo/testing/actors';
import { rideTo } from '../demo/testing/rides';
import { signInByPhone, signOut } from './support/signIn';
import { expect, expectAccessible, test } from './support/test';

test('profile edits are checked, guarded, kept while offline and saved', async ({ page, context, signedIn }) => {
  const passenger = await signedIn();
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await page.goto('/app/profile');
  await page.getByLabel('Name').fill(' 李明 ');
  await page.getByLabel('E-mail').fill('test@');
  await page.getByRole('radio', { name: 'Card' }).click();
  await save.click();
  await expect(page.getByText('Enter a valid e-mail address.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('E-mail').fill('Test@Example.com');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog', { name: 'Discard your changes?' }).getByRole('button', { name: 'Cancel' }).click();
  await context.setOffline(true);
  await expect(save).toBeDisabled();
  await context.setOffline(false);
  await save.click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await passenger.call(accountsApi.getProfile, {})).toMatchObject({
    name: '李明',
    email: 'test@example.com',
    defaultPayment: 'card',
  });
  await page.getByLabel('Name').fill('Not wanted');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Where to?')).toBeVisible();
});

test('a photo is added, kept when the next is refused, and removed', async ({ page, signedIn, expectRefusals }) => {
  expectRefusals(400);
  await signedIn();
  await page.goto('/app/profile');
  const photo = page.locator('img[src*="/photos/"]:visible');
  const chooserBehind = async (name: string) =>
    (await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name }).click()]))[0];

  await (await chooserBehind('Add a photo')).setFiles('assets/app/icon.png');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
  await (
    await chooserBehind('Change photo')
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('no') });
  await expect(page.getByText('Choose a JPEG, PNG or WebP photo')).toBeVisible();
  await expect(photo).toBeVisible();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(photo).toBeHidden();
});

test('deleting the account asks first, and the number starts afresh', async ({ page, signedIn, expectRefusals }) => {
  expectRefusals(401);
  const passenger = await signedIn();
  await page.goto('/app/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Delete your account?')).toBeVisible();
  expect(await passenger.call(accountsApi.getProfile, {})).toMatchObject({ deletedAt: null });
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await signInByPhone(page, passenger.phone);
  await expect(page.getByLabel('Name')).toBeEmpty();
});

test.describe('on a Uruguayan device', () => {
  test.use({ locale: 'es-UY' });

  test('sign-in starts in Spanish, at +598', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Prefijo del país: Uruguay +598' })).toBeVisible();
  });

  test('the language and the notifications toggle outlast a restart', async ({ page, signedIn }) => {
    const passenger = await signedIn();
    const pushToken = async () => (await passenger.call(accountsApi.getProfile, {})).pushToken;
    await page.goto('/app/settings');
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
    await expect.poll(pushToken).not.toBeNull();
    await page.getByRole('radio', { name: 'English' }).click();
    await page.getByRole('switch', { name: 'Notifications' }).click();
    await expect.poll(pushToken).toBeNull();
    await expectAccessible(page);

    await page.reload();
    await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});

test('a 401 leads to Sign-in', async ({ page, signedIn, expectRefusals }) => {
  expectRefusals(401);
  const passenger = await signedIn();
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByText('Where to?')).toBeVisible();
  await passenger.call(accountsApi.signOut, {});
  await page.clock.fastForward(10_000);

  await expect(page.getByLabel('Mobile number')).toBeEmpty();
  expect(await page.evaluate("localStorage.getItem('taxi.token')")).toBeNull();
});

test("nothing of one passenger's reaches the next, even a late answer", async ({
  page,
  server,
  signedIn,
  expectRefusals,
}) => {
  expectRefusals(401);
  const first = await signedIn('Earlier Passenger');
  const second = await server.addPassenger('Later Passenger');
  await rideTo(server, 'completed', { passenger: first, booking: { drop: { ...TERMINAL, label: 'Earlier Street' } } });
  let deliver: (() => Promise<void>) | undefined;
  await page.route(/\/trips\?/, async (route) => {
    if (!route.request().headers().authorization?.includes(first.token)) return route.continue();
    const response = await route.fetch();
    deliver = () => route.fulfill({ response });
  });
  await page.goto('/app/history');
  await expect.poll(() => deliver).toBeDefined();

  await signOut(page);
  await signInByPhone(page, second.phone);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await deliver!();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Later Passenger' })).toBeVisible();

  await page.goto('/app/history');
  await expect(page.getByText('No trips yet')).toBeVisible();
  const saved = await page.evaluate<string>('JSON.stringify(localStorage)');
  expect(saved).toContain('Later Passenger');
  for (const trace of ['Earlier', first.phone, first.id, first.token]) expect(saved).not.toContain(trace);
  expect(await refusalOf(first.call(accountsApi.getProfile, {}))).toMatchObject({ status: 401 });
});
