import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { nearbyQuery } from '@/store/nearby';
import { layOut, onMapRender } from '@/testing/googleMap';
import { openApp, server, somewhere } from '@/testing/openApp';

import { northOf } from '../../demo/testing/actors';

jest.mock('react-native-maps', () => jest.requireActual('@/testing/googleMap').reactNativeMaps);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function setPermission(status: 'granted' | 'denied', canAskAgain = true) {
  const permission = { status, granted: status === 'granted', canAskAgain } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
}

async function openHomeNearVan({ hasMapsKey }: { hasMapsKey: boolean }) {
  const { lat, lng } = somewhere();
  Constants.expoConfig!.extra = { hasMapsKey: { [Platform.OS]: hasMapsKey } };
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: lat, longitude: lng } } as Location.LocationObject);
  await server.addDriver(northOf({ lat, lng }, 2), { taxiTypeId: 'van' });
  const store = await openApp(await server.addPassenger());
  const vanTile = await screen.findByLabelText(/^Van, \d+ min, \$2.30\/km$/);
  layOut();
  return { store, vanTile, here: { lat, lng } };
}

beforeEach(() => setPermission('granted'));

test('a refresh that changes nothing renders nothing, and a tap on a taxi books its type', async () => {
  const { store, here } = await openHomeNearVan({ hasMapsKey: true });
  const van = await screen.findByLabelText('Van taxi, 2.00 km away');

  onMapRender.mockClear();
  await act(async () => {
    await store.dispatch(nearbyQuery.initiate(here, { forceRefetch: true, subscribe: false })).unwrap();
    // The store tells its subscribers about a query on the next frame.
    await new Promise(requestAnimationFrame);
  });
  expect(onMapRender).not.toHaveBeenCalled();

  await act(async () => van.props.onPress());
  expect(store.getState().draft.taxiTypeId).toBe('van');
});

test("without a Maps key Google's map is never mounted, and the list books", async () => {
  const { store, vanTile } = await openHomeNearVan({ hasMapsKey: false });
  expect(screen.getByText('No map on this device')).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map')).toBeNull();

  fireEvent.press(vanTile);
  await waitFor(() => expect(store.getState().draft.taxiTypeId).toBe('van'));
});

test('"Turn on" asks again while the phone allows that, and then opens its settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const prompt = jest.mocked(Location.requestForegroundPermissionsAsync).mockClear();
  setPermission('denied');
  await openApp(await server.addPassenger());

  fireEvent.press(await screen.findByText('Turn on'));
  await waitFor(() => expect(prompt).toHaveBeenCalledTimes(2));
  expect(openSettings).not.toHaveBeenCalled();

  setPermission('denied', false);
  fireEvent.press(screen.getByText('Turn on'));
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
});
