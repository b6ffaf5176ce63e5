import '@/i18n';

import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { rootReducer } from '@/store/rootReducer';
import { googleCamera, layOut, onMapRender } from '@/testing/googleMap';
import { encodeRoute } from '@shared/geo';

import type { TaxiMapProps } from './mapProps';
import { TaxiMap } from './TaxiMap';

jest.mock('react-native-maps', () => jest.requireActual('@/testing/googleMap').reactNativeMaps);
jest.mock('@/lib/canDrawMap', () => ({ canDrawMap: () => true }));
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

const HERE = { lat: -34.9, lng: -56.2 };
const NORTH = { lat: -34.899, lng: -56.2 };
const VAN = { ...HERE, id: 'a', taxiTypeId: 'van', heading: 0, distanceKm: 1 };

const store = configureStore({ reducer: rootReducer });
const googleMap = () => screen.getByTestId('google-map');
const van = () => screen.queryByLabelText(/^van taxi/)?.props;
const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const mapWith = (props: Partial<TaxiMapProps>) => (
  <Provider store={store}>
    <TaxiMap camera={{ centre: HERE, zoom: 15 }} {...props} />
  </Provider>
);

function showMap(props: Partial<TaxiMapProps> = {}) {
  render(mapWith(props));
  layOut();
}

test("it is Google's map, north up, and padded only once it is ready", () => {
  showMap({ covered: { top: 20, bottom: 300 } });
  expect(googleMap().props).toMatchObject({
    provider: 'google',
    rotateEnabled: false,
    initialCamera: { center: { latitude: HERE.lat, longitude: HERE.lng }, zoom: 16 },
  });
  expect(googleMap().props.mapPadding).toBeUndefined();
  fireEvent(googleMap(), 'mapReady');
  expect(googleMap().props.mapPadding).toEqual({ top: 20, bottom: 300, left: 0, right: 0 });
});

test('each type has its own bitmap', () => {
  showMap({ taxis: ['standard', 'comfort', 'van'].map((id) => ({ ...VAN, id, taxiTypeId: id })) });
  const bitmaps = screen.getAllByLabelText(/ taxi, /).map(({ props }) => JSON.stringify(props.icon ?? props.image));
  expect(bitmaps).toEqual(['standard', 'comfort', 'van'].map((name) => expect.stringContaining(`markers/${name}`)));
});

test('a taxi fades in, glides for 10 s without rendering the map, and fades out', () => {
  showMap({ taxis: [VAN] });
  expect(van()?.opacity).toBe(0);
  pass(10_000);
  expect(van()?.opacity).toBe(1);

  screen.rerender(mapWith({ taxis: [{ ...VAN, ...NORTH }] }));
  onMapRender.mockClear();
  pass(5000);
  expect(van()?.coordinate.latitude).toBeCloseTo(-34.8995, 6);
  expect(onMapRender).not.toHaveBeenCalled();

  screen.rerender(mapWith({ taxis: [] }));
  pass(250);
  expect(van()?.opacity).toBeCloseTo(0.5);
  pass(250);
  expect(van()).toBeUndefined();
});

test('a drag is reported once, then where it settled, and the camera does not fight it', async () => {
  const handlers = { onPan: jest.fn(), onSettle: jest.fn() };
  showMap(handlers);
  fireEvent(googleMap(), 'mapReady');
  googleCamera.animateCamera.mockClear();
  googleCamera.getCamera.mockResolvedValue({ center: { latitude: NORTH.lat, longitude: NORTH.lng } });

  fireEvent(googleMap(), 'panDrag');
  fireEvent(googleMap(), 'panDrag');
  await act(async () => googleMap().props.onRegionChangeComplete());
  screen.rerender(mapWith({ ...handlers, covered: { top: 0, bottom: 200 } }));

  expect(handlers.onPan).toHaveBeenCalledTimes(1);
  expect(handlers.onSettle.mock.calls).toEqual([[NORTH]]);
  expect(googleCamera.animateCamera).not.toHaveBeenCalled();
});

test('the route is a solid line and the walk a dotted one', () => {
  showMap({ route: encodeRoute([HERE, NORTH]), walk: [NORTH, HERE] });
  const lines = screen
    .getAllByTestId('line')
    .map(({ props }) => [props.coordinates[0].latitude, 'lineDashPattern' in props]);
  expect(lines).toEqual([
    [HERE.lat, false],
    [NORTH.lat, true],
  ]);
});

test('streets that do not come are explained until they do', () => {
  showMap();
  pass(20_000);
  expect(screen.getByText(/Streets didn't load/)).toBeOnTheScreen();
  fireEvent(googleMap(), 'mapLoaded');
  expect(screen.queryByText(/Streets didn't load/)).toBeNull();
});
