import { i18n } from '@/i18n';
import { server, somewhere } from '@/testing/openApp';
import { type Trip, tripsApi } from '@shared/contract/trips';
import type { TripStatus } from '@shared/tripStatus';

import { northOf } from '../../../demo/testing/actors';
import { type RideOptions, rideTo } from '../../../demo/testing/rides';
import { formatFor } from '../format';
import { receiptOf } from './receipt';
import { receiptPage } from './receiptPage';
import { receiptText } from './receiptText';

/** A journey of 10 km. */
async function tripThatIs(status: TripStatus, { booking, meter }: RideOptions = {}) {
  const pickup = somewhere();
  const drop = { ...northOf(pickup, 10 / 1.3), label: 'Test Street 2' };
  return (await rideTo(server, status, { booking: { pickup, drop, ...booking }, meter })).trip;
}

const worded = (trip: Trip, language = 'en') => receiptOf(trip, i18n.getFixedT(language), formatFor(language));
const textOf = (trip: Trip, language?: string) => receiptText(worded(trip, language));

it('shows the working of every line, and why the fare is not the estimate', async () => {
  const trip = await tripThatIs('completed', {
    booking: { roundTrip: true, waitMinutes: 10 },
    meter: { distanceKm: 0.5, waitMinutes: 12.5 },
  });
  expect(textOf(trip).split('\n\n')[2]?.split('\n')).toEqual([
    'Base fare: $3.00',
    'Distance (0.50 km × $1.50): $0.75',
    'Top-up to the minimum (Minimum fare $5.00): $1.25',
    'Waiting (12.50 min × $0.30): $3.75',
    'Total: $8.75',
    'The estimate was $36.00. The taxi drove 0.50 km instead of the planned 20.00 km. ' +
      'It waited 12.50 min instead of the booked 10 min.',
  ]);
  expect(textOf(trip, 'es')).toMatch(/Total: 8,75\sUS\$/);
});

it('says when the estimate stands, and when the office waived the fare', async () => {
  expect(textOf(await tripThatIs('completed'))).toMatch(/Estimated distance: 10.00 km[^]*Total: \$18.00\nNo driven/);

  const { id } = await tripThatIs('in_progress');
  const waived = await server.admin.call(tripsApi.close, { params: { id }, body: { waive: true } });
  expect(textOf(waived)).toMatch(/Total: \$0.00\nThe office waived this fare[^]*Payment status: No charge/);
});

it('claims no ride and no payment for a trip that did not happen', async () => {
  const free = await tripThatIs('cancelled', { booking: { paymentMethod: 'card' } });
  const fareLines = [{ kind: 'cancellation', amount: '3.00' } as const];
  const late = { ...free, cancelFee: '3.00', amountDue: '3.00', fareLines };
  const unserved: Trip = { ...(await tripThatIs('requested')), status: 'no_driver' };

  expect(textOf(free)).toMatch(/You cancelled this trip: Changed my plans[^]*Total: \$0.00[^]*No charge/);
  expect(textOf(late)).toMatch(/Cancellation fee.*\$3.00\nTotal: \$3.00[^]*Fee owed/);
  expect(textOf({ ...late, amountDue: '0.00' })).toContain('Fee settled');
  expect(textOf(unserved)).toMatch(/No driver accepted[^]*Total: \$0.00[^]*No charge/);
  for (const trip of [free, late, unserved]) expect(textOf(trip)).not.toMatch(/ km|Duration|Base fare|Card/);
});

it('keeps names and labels as text in the PDF', async () => {
  const label = `<b onclick="x">Joe's</b> 🚕 ميدان $t(common.back)`;
  const trip = await tripThatIs('cancelled');
  const named = {
    ...trip,
    drop: { ...trip.drop, label },
    driver: { ...trip.driver!, name: label },
    cancelReason: label,
  };
  const page = receiptPage(worded(named), 'en');

  expect(page.split('&lt;b onclick=&quot;x&quot;&gt;Joe&#39;s&lt;/b&gt; 🚕 ميدان $t(common.back)')).toHaveLength(4);
  expect(page).not.toContain('<b onclick');
});
