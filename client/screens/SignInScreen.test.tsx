import { fireEvent, screen } from '@testing-library/react-native';

import { tokenVault } from '@/lib/tokenVault';
import { notificationCentre } from '@/testing/notificationCentre';
import { openApp, reopenApp, server } from '@/testing/openApp';

/** Both presets share one server, and must not share a lock. */
const unusedNumber = () => `099 ${100_000 + Math.floor(Math.random() * 900_000)}`;
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function askForCode(number: string) {
  await press('Country code: United States +1');
  await type('Search by country or code', '+598');
  await press(/Uruguay/);
  await type('Mobile number', number);
  await press('Continue');
}

it('takes a new number to Profile setup, with the token in the secure store', async () => {
  const number = unusedNumber();
  const store = await openApp();
  await askForCode(number);
  await type('6-digit code', '123 456');

  await screen.findByText('What should we call you?');
  expect(store.getState().profile?.phone).toBe(number.replace('099 ', '+59899'));
  expect(await tokenVault.read()).toBe(store.getState().session.token);
});

it('stays locked after five wrong codes and a restart', async () => {
  await openApp();
  await askForCode(unusedNumber());
  for (const outcome of [/left: 4/, /left: 3/, /left: 2/, /left: 1/, 'Too many wrong codes']) {
    await type('6-digit code', '000000');
    await screen.findByText(outcome);
  }

  await reopenApp();
  await press('Continue');
  await screen.findByText('Too many wrong codes');
  expect(screen.getByLabelText('6-digit code')).toHaveProp('readOnly', true);
});

it('is where signing out leads, with no token or notification left', async () => {
  await openApp(await server.addPassenger());
  await press('Settings');
  notificationCentre.shown.push({ content: { title: 'Your taxi is here' }, trigger: null });
  await press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  await screen.findByLabelText('Mobile number');
  expect(await tokenVault.read()).toBeNull();
  expect(notificationCentre.shown).toEqual([]);
});
