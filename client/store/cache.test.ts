import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { tokenVault } from '@/lib/tokenVault';
import { reopenApp } from '@/testing/openApp';
import version1 from '@/testing/savedCaches/1.json';

import { cacheConfig } from './cache';

const SAVED_CACHES = [version1];

afterEach(() => jest.restoreAllMocks());

test('every version of the cache has a saved example', () => {
  expect(SAVED_CACHES).toHaveLength(cacheConfig.version!);
});

test.each(SAVED_CACHES)('saved cache %# opens whole, with no connection', async (saved) => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.setItem('persist:taxi', JSON.stringify(saved));
  await tokenVault.write('a-token');
  const store = await reopenApp();

  expect(store.getState()).toMatchObject({
    profile: { name: 'Test Passenger', defaultPayment: 'cash' },
    settings: { notifications: true },
    draft: { drop: { label: 'Terminal Tres Cruces, Tres Cruces' } },
    pendingBooking: { key: 'E2t3aaF9JAz-LN0ETXYb5', booking: { expectedFare: '9.57' } },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Contact' }));
  expect(await screen.findByText('I left a blue umbrella on the back seat.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'History' }));
  fireEvent.press(await screen.findByText('$5.15'));
  expect(await screen.findByText('1.43 km × $1.50')).toBeOnTheScreen();
});
