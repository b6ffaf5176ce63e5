import { supportApi } from '@shared/contract/support';

import { rideTo } from '../demo/testing/rides';
import { expect, test } from './support/test';

const MESSAGE = 'I left my blue scarf';

test('Acceptance check 12: contact admin', async ({ page, signedIn }) => {
  const passenger = await signedIn();
  await page.goto('/');
  await page.getByRole('button', { name: 'Contact' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('Too short');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('alert').filter({ hasText: /10 .*1,?000/ })).toBeVisible();

  expect(MESSAGE).toHaveLength(20);
  await message.fill(MESSAGE);
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await expect(message).toBeEmpty();
  await expect(page.getByText(MESSAGE)).toBeVisible();
  expect((await passenger.call(supportApi.list, { query: {} })).tickets).toMatchObject([
    { message: MESSAGE, status: 'open' },
  ]);
});

test('a message about a trip outlasts going offline, and is answered both ways', async ({ page, server, signedIn }) => {
  const passenger = await signedIn();
  const { trip } = await rideTo(server, 'completed', { passenger });
  await page.goto('/app/contact');
  await page.getByRole('button', { name: 'Subject' }).click();
  await page.getByRole('radio', { name: 'Lost item' }).click();
  await page.getByRole('button', { name: 'Trip (optional)' }).click();
  await page.getByRole('radio', { name: 'Terminal Tres Cruces' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send message' })).toBeDisabled();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('Trip: Terminal Tres Cruces')).toBeVisible();

  const [ticket] = (await passenger.call(supportApi.list, { query: {} })).tickets;
  expect(ticket).toMatchObject({ subject: 'lost_item', tripId: trip.id, message: MESSAGE });
  await server.admin.call(supportApi.answer, { params: { id: ticket!.id }, body: { text: 'We have <b>it</b>.' } });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Answered', { exact: true })).toBeVisible();
  await expect(page.getByText('We have <b>it</b>.').first()).toBeVisible();

  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Thank you');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
});
