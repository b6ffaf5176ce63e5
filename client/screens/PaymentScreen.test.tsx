import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { openApp, server, somewhere } from '@/testing/openApp';
import { APP_RETURN_URL } from '@shared/contract/payments';

import { northOf } from '../../demo/testing/actors';
import { rideTo } from '../../demo/testing/rides';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///receipt.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
  fetchSpy.mockImplementation(realFetch);
});

const realFetch = fetch;
const fetchSpy = jest.spyOn(globalThis, 'fetch');
const press = async (text: string) => fireEvent.press(await screen.findByText(text));

/** The in-app browser reports `dismiss` whatever happened in it, as Android's can. */
function inNextCheckout(visit: (url: string) => unknown) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => {
    await visit(url);
    return { type: WebBrowserResultType.DISMISS };
  });
}

async function openPayment() {
  const pickup = somewhere();
  const booking = { pickup, drop: northOf(pickup, 2), paymentMethod: 'card' } as const;
  const ride = await rideTo(server, 'completed', { booking, meter: { distanceKm: 1.43 } });
  await openApp(ride.passenger);
  await press('Pay now');
  return ride;
}

it('pays at the second try, and shares the receipt as a PDF', async () => {
  const { trip } = await openPayment();
  inNextCheckout((url) => fetch(`${url}/decline`, { method: 'POST' }));
  await press('Pay by card');
  inNextCheckout((url) => fetch(url));
  await press('Try the card again');
  await screen.findAllByText('Paid');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), APP_RETURN_URL, expect.anything());

  await press('Share as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///receipt.pdf', expect.anything()));
  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toMatch(new RegExp(`\\$5.15[^]*${trip.id}`));
});

it('stops asking after two minutes, and checks again when told to', async () => {
  const { trip } = await openPayment();
  const reads = () => fetchSpy.mock.calls.filter(([url]) => String(url).endsWith(trip.id)).length;
  const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  inNextCheckout(() => undefined);
  await press('Pay by card');
  await screen.findByText('Confirming your payment…');

  await wait(100);
  expect(screen.queryByText('Check again')).toBeNull();
  await wait(21);
  await screen.findByText('Still confirming your payment');
  const readsSoFar = reads();
  await wait(10);
  expect(reads()).toBe(readsSoFar);

  await press('Check again');
  await screen.findByText('Confirming your payment…');
  await waitFor(() => expect(reads()).toBeGreaterThan(readsSoFar));
});

it('goes on to the cash receipt when only the answer to the switch was lost', async () => {
  await openPayment();
  fetchSpy.mockImplementation(async (url, request) => {
    const answer = await realFetch(url, request);
    if (String(url).endsWith('/payment-method')) throw new TypeError('Network request failed');
    return answer;
  });
  await press('Pay in cash instead');
  expect(await screen.findByText('Hand $5.15 to your driver')).toBeOnTheScreen();
});
