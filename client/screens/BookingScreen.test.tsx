import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { locate } from '@/lib/locate';
import { openApp, server } from '@/testing/openApp';
import { tripsApi } from '@shared/contract/trips';

import { northOf, PLAZA, TERMINAL } from '../../demo/testing/actors';

jest.mock('@/lib/locate');

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function searchFor(end: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(end), text);
  await press(new RegExp(text, 'i'));
}

it('prices a ride from where the phone is, and books it once', async () => {
  const { lat, lng } = northOf(TERMINAL, 10 / 1.3);
  jest.mocked(locate).mockResolvedValue({ status: 'located', point: { lat, lng } });
  const passenger = await server.addPassenger();
  await openApp(passenger);
  await press('Book a ride');
  await searchFor('Drop-off', 'terminal');
  await screen.findByRole('radio', { name: /^Standard, \$18\.00/, checked: true });

  await press('Round trip', 'switch');
  await press('Card', 'radio');
  const request = await screen.findByRole('button', { name: 'Request Standard · $33.00' });
  fireEvent.press(request);
  fireEvent.press(request);

  await screen.findByText('Finding your taxi');
  const { trips } = await passenger.call(tripsApi.list, { query: {} });
  expect(trips).toMatchObject([{ pickup: { lat, lng }, drop: TERMINAL, estFare: '33.00', paymentMethod: 'card' }]);
});

it('asks for a pickup when location is denied, and goes back a step at a time', async () => {
  jest.mocked(locate).mockResolvedValue({ status: 'denied' });
  await openApp(await server.addPassenger());
  await press('Book a ride');
  await searchFor('Drop-off', 'terminal');
  await searchFor('Pickup', 'plaza');

  await press(`Pickup: ${PLAZA.label}`);
  await press('Back');
  await screen.findByRole('button', { name: 'Request Standard · $9.57' });

  // Android's back button, while a modal is open.
  fireEvent(screen.getByTestId('Modal'), 'requestClose');
  await waitFor(() => expect(screen.queryByText('Choose a taxi')).toBeNull());
  expect(screen.getByRole('button', { name: 'History' })).toBeVisible();
});
