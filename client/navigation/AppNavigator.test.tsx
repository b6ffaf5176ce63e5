import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { tokenVault } from '@/lib/tokenVault';
import { openApp, server } from '@/testing/openApp';

it('keeps the token out of the saved cache', async () => {
  const passenger = await server.addPassenger('Saved Name');
  const store = await openApp(passenger);
  await screen.findByRole('button', { name: 'History' });
  await store.flush();

  const saved = await AsyncStorage.getItem('persist:taxi');
  expect(saved).toContain('Saved Name');
  expect(saved).not.toContain(passenger.token);
});

it('forgets a token that the server no longer knows', async () => {
  await openApp({ ...(await server.addPassenger()), token: 'dead' });
  await waitFor(async () => expect(await tokenVault.read()).toBeNull());
  expect(screen.queryByRole('button', { name: 'History' })).toBeNull();
});
