import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { LocationTaskOptions } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Profiler } from 'react';
import { AppState, Share } from 'react-native';

import { App } from '@/App';
import type { AppStore } from '@/store';
import { api } from '@/store/api';
import { signedOut } from '@/store/session';
import { settingsChanged } from '@/store/settings';
import { expoNotifications, notificationCentre } from '@/testing/notificationCentre';
import { openOnTrip, poll } from '@/testing/onTrip';
import { closeApp, openApp, reopenApp, server } from '@/testing/openApp';
import { accountsApi } from '@shared/contract/accounts';
import { drivingApi } from '@shared/contract/driving';
import { paymentsApi } from '@shared/contract/payments';
import { supportApi } from '@shared/contract/support';

import { northOf } from '../../../demo/testing/actors';

const mockGps = { granted: true, running: null as LocationTaskOptions | null };

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-location', () => {
  const permission = async () => ({ granted: mockGps.granted, canAskAgain: true });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => ({ coords: { latitude: 0, longitude: 0 } }),
    hasStartedLocationUpdatesAsync: async () => mockGps.running !== null,
    startLocationUpdatesAsync: async (_task: string, options: LocationTaskOptions) => void (mockGps.running = options),
    stopLocationUpdatesAsync: async () => void (mockGps.running = null),
  };
});

beforeEach(() => {
  Object.assign(mockGps, { granted: true, running: null });
  notificationCentre.shown.length = 0;
  expoNotifications.requestPermissionsAsync.mockClear();
  AppState.currentState = 'active';
});

const expectTold = (...titles: string[]) =>
  waitFor(() => expect(notificationCentre.shown.map(({ content }) => content.title)).toEqual(titles));
const tapLatest = () => act(async () => notificationCentre.tap(notificationCentre.shown.at(-1)!));
const expectGps = (isRunning: boolean) => waitFor(() => expect(mockGps.running !== null).toBe(isRunning));

const [ACCEPTED, ARRIVED, ENDED] = ['A driver accepted your trip', 'Your driver has arrived', 'Your trip has ended'];

describe('messages', () => {
  it('tells of acceptance, arrival, the end and a failed payment once each, across restarts', async () => {
    const { store, driver, passenger, params } = await openOnTrip('requested', { paymentMethod: 'card' });
    await driver.call(drivingApi.accept, { params });
    await poll(store);
    await screen.findByText(ACCEPTED);

    await closeApp();
    await driver.call(drivingApi.arrive, { params });
    await reopenApp();
    await expectTold(ACCEPTED, ARRIVED);

    const reopened = await reopenApp();
    await poll(reopened);
    await driver.call(drivingApi.start, { params });
    await driver.call(drivingApi.complete, { params, body: {} });
    await poll(reopened);
    await screen.findByText('Pay $18.00 by card.');

    await closeApp();
    const { checkoutUrl } = await passenger.call(paymentsApi.pay, { params, body: {} });
    await fetch(`${checkoutUrl}/decline`, { method: 'POST', redirect: 'manual' });
    await reopenApp();
    await screen.findByText('Try again, or switch to cash.');

    // This tap is the one that starts the app.
    await closeApp();
    await tapLatest();
    await reopenApp();
    await screen.findByRole('heading', { name: 'Payment' });
    await expectTold(ACCEPTED, ARRIVED, ENDED, 'Your card was not charged');
    expect(expoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the trip from its notification', async () => {
    const { store, driver, params } = await openOnTrip('accepted');
    fireEvent.press(screen.getByLabelText('Back'));
    await driver.call(drivingApi.arrive, { params });
    await poll(store);
    await expectTold(ARRIVED);
    expect(screen.queryByLabelText('Trip progress')).toBeNull();

    await tapLatest();
    await screen.findByText('Your taxi is here');
  });

  it("tells of the administrator's reply once, and opens it", async () => {
    const passenger = await server.addPassenger();
    const { id } = await passenger.call(supportApi.open, { body: { subject: 'other', message: 'I left my umbrella' } });
    const hasReadTickets = (store: AppStore) =>
      waitFor(() => expect(store.getState().api.queries['tickets(undefined)']?.status).toBe('fulfilled'));
    const store = await openApp(passenger);
    await hasReadTickets(store);

    await server.admin.call(supportApi.answer, { params: { id }, body: { text: 'We have it.' } });
    await act(async () => void store.dispatch(api.internalActions.onFocus()));
    await expectTold('The office replied');

    await hasReadTickets(await reopenApp());
    await tapLatest();
    await screen.findByText('Contact us');
    await expectTold('The office replied');
  });

  it('stores the push token, and with notifications off withdraws it and stays silent', async () => {
    const { store, driver, passenger, params } = await openOnTrip('accepted');
    const storedToken = async () => (await passenger.call(accountsApi.getProfile, {})).pushToken;
    await waitFor(async () => expect(await storedToken()).toMatch(/^local:/));

    await act(async () => void store.dispatch(settingsChanged({ notifications: false })));
    await driver.call(drivingApi.arrive, { params });
    await poll(store);
    await screen.findByText('Your taxi is here');
    await waitFor(async () => expect(await storedToken()).toBeNull());
    await expectTold();
    expect(screen.queryByText(ARRIVED)).toBeNull();
  });
});

describe('background location', () => {
  it('runs for a phone that is still, and stops at a cancellation', async () => {
    await openOnTrip('accepted');
    await screen.findByText('It stops when this trip ends.');
    expect(mockGps.running).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });

    fireEvent.press(screen.getByText('Cancel'));
    fireEvent.press(screen.getByText('Wrong address'));
    fireEvent.press(screen.getByText('Cancel for free'));
    await screen.findByText('Trip cancelled');
    await expectGps(false);
  });

  it('can be turned off and on, and stops at sign-out', async () => {
    const { store } = await openOnTrip('in_progress');
    fireEvent.press(await screen.findByText('Turn off'));
    await expectGps(false);
    fireEvent.press(await screen.findByText('Turn on'));
    await expectGps(true);

    await act(async () => void store.dispatch(signedOut()));
    await expectGps(false);
  });

  it('stops at a launch with no live trip', async () => {
    mockGps.running = {};
    await openApp(await server.addPassenger());
    await expectGps(false);
  });

  it('costs nothing else when refused', async () => {
    mockGps.granted = false;
    const { store, driver, params } = await openOnTrip('accepted');
    await screen.findByText("It's off, so updates pause outside the app.");
    await driver.call(drivingApi.arrive, { params });
    await poll(store);
    await expectTold(ARRIVED);
    expect(mockGps.running).toBeNull();
  });

  it('polls, tells and stops itself in a process with no screen', async () => {
    const { driver, params } = await openOnTrip('in_progress');
    await expectGps(true);
    AppState.currentState = 'background';
    await closeApp();
    await driver.call(drivingApi.complete, { params, body: {} });

    jest.requireActual('@/store/backgroundTask');
    const [, wake] = jest.mocked(defineTask).mock.calls[0]!;
    await wake({} as never);
    await expectTold(ENDED);
    expect(mockGps.running).toBeNull();
  });
});

it('draws nothing again for a poll that changes nothing', async () => {
  const { store, driver, trip } = await openOnTrip('accepted');
  const onRender = jest.fn();
  await closeApp();
  render(
    <Profiler id="app" onRender={onRender}>
      <App store={store} />
    </Profiler>,
  );
  await screen.findByText('Turn off');
  const rendersDuringPoll = async () => {
    onRender.mockClear();
    await poll(store);
    return onRender.mock.calls.length;
  };

  // The launch's own late renders may fall in the first few.
  const counts = [];
  while (counts.length < 10) counts.push(await rendersDuringPoll());
  expect(counts).toContain(0);

  await driver.moveTo(northOf(trip.pickup, 0.2));
  expect(await rendersDuringPoll()).toBeGreaterThan(0);

  // The query cache's timers would otherwise outlive the test.
  await cleanupAsync();
  store.dispatch(api.util.resetApiState());
});

it('shares the status and a link through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openOnTrip('accepted');
  fireEvent.press(screen.getByText('Share'));
  const message = expect.stringMatching(/Taxi on its way\n.*STX 1234\nArrives in \d+ min\n.*\/follow\/\S+$/);
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});
