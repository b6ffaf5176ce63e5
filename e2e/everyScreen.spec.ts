import { drivingApi } from '@shared/contract/driving';
import { fleetApi } from '@shared/contract/fleet';
import { paymentsApi } from '@shared/contract/payments';
import { supportApi } from '@shared/contract/support';
import { tripsApi } from '@shared/contract/trips';
import { RouteLine } from '@shared/routeLine';

import { DEMO_CODE } from '../demo/demoCode';
import { portraitUrl } from '../demo/fleet/portraits';
import { MONTEVIDEO } from '../demo/montevideo';
import { DEMO_TAXI_TYPES } from '../demo/taxiTypes';
import { northOf, PLAZA, TERMINAL } from '../demo/testing/actors';
import { type RideOptions, rideTo } from '../demo/testing/rides';
import { loadCity } from '../server/city/loadCity';
import { FAR_AWAY, loseWebGl } from './support/device';
import { nextPoll } from './support/liveTrip';
import { expect } from './support/test';
import { LOOKS, nameOf, test } from './support/walk';

const PLAIN_NAMES = { passenger: 'Test Passenger', type: 'Standard', drop: TERMINAL.label, driver: {} };
const LONG_NAMES = {
  passenger: 'Passenger With The Longest Name That Profiles Hold',
  type: 'Standard with wheelchair ramp',
  drop: 'Terminal de Ómnibus Interdepartamentales y Centro Comercial Tres Cruces, Bulevar General Artigas, Tres Cruces',
  driver: {
    name: 'Driver With An Uncommonly Long Double-Barrelled Name',
    vehicleModel: 'Mercedes-Benz Vito Tourer Extra Long',
    plate: 'STX 1234 MVD',
  },
};
const UPTOWN = { lat: -34.9036, lng: -56.1885 };

test.use({ serverOptions: { city: await loadCity(MONTEVIDEO) } });

for (const look of LOOKS) {
  const names = look.isStrained ? LONG_NAMES : PLAIN_NAMES;
  const named = ({ booking, ...options }: RideOptions): RideOptions => ({
    ...options,
    driver: { ...names.driver, photoUrl: portraitUrl(1) },
    booking: { drop: { ...TERMINAL, label: names.drop }, ...booking },
  });

  test.describe(nameOf(look), () => {
    test.use({ look });
    test.beforeEach(({ server }) =>
      server.admin.call(fleetApi.putTaxiType, {
        params: { id: 'standard' },
        body: { ...DEMO_TAXI_TYPES[0]!, name: names.type },
      }),
    );

    test('signing in', async ({ page, context, walk: { t, tap, see }, expectRefusals }) => {
      expectRefusals(400, 429);
      const [phone, code] = [page.getByLabel(t('account.signIn.phone')), page.getByLabel(t('account.code.label'))];
      const send = (number: string) => phone.fill(number).then(() => phone.press('Enter'));
      await page.goto('/');
      await see('account-1-sign-in', t('account.signIn.facebook'));
      await tap(t('account.country.title'));
      await see('account-2-country', t('account.country.search'));
      await tap(t('common.back'));
      await send('12');
      await context.setOffline(true);
      await see('account-3-offline-bad-number', t('common.offline'));
      await context.setOffline(false);
      await send('+1 202 555 0123');
      await see('account-4-code', t('account.code.title'));
      for (let guess = 1; guess <= 5; guess++) {
        await code.fill(`00000${guess}`);
        await expect(code).toHaveValue('');
        if (guess === 1) await see('account-5-wrong-code', page.getByRole('alert'));
      }
      await see('account-6-locked', t('account.code.locked'));
      await tap(t('account.code.changeNumber'));
      await send('+1 202 555 0124');
      await code.fill(DEMO_CODE);
      await see('account-7-setup', t('account.setup.title'));
    });

    test('the map', async ({ page, context, server, signedIn, walk: { t, see } }) => {
      await signedIn(names.passenger);
      await page.goto('/');
      await see('home-1-no-taxis', page.getByLabel(t('home.map.me')));
      for (const [index, { id }] of DEMO_TAXI_TYPES.entries()) {
        await server.addDriver(northOf({ ...PLAZA, lng: PLAZA.lng + (index - 1) / 400 }, 0.2), { taxiTypeId: id });
      }
      await context.setOffline(true);
      await see('home-2-offline', t('common.offline'));
      await context.setOffline(false);
      const taxi = page.locator('.maplibregl-map [role=button]');
      await see('home-3-taxis', taxi);
      await context.setGeolocation(FAR_AWAY);
      await page.reload();
      await see('home-4-outside', taxi);
      await context.clearPermissions().then(() => context.grantPermissions([]));
      await loseWebGl(page);
      await page.reload();
      await see('home-5-denied-no-map', t('home.denied.title'));
    });

    test('booking', async ({ page, context, server, signedIn, walk: { t, tap, see }, expectRefusals }) => {
      expectRefusals(422);
      await rideTo(server, 'completed', named({ passenger: await signedIn(names.passenger) }));
      await server.addDriver(UPTOWN);
      const search = page.getByRole('textbox');
      const results = page.getByRole('list', { name: t('booking.search.results') }).getByRole('button');
      await page.goto('/app/book');
      await see('booking-1-suggestions', t('booking.search.recent'));
      await search.fill('qqqqzzzz');
      await see('booking-2-nothing', t('booking.search.nothing'));
      await search.fill('av italia');
      await see('booking-3-results', results);
      await results.first().click();
      await see('booking-4-sheet', page.getByLabel(t('home.map.drop')));
      await page.getByRole('switch').click();
      await tap(t('booking.wait.more'));
      await see('booking-5-round-trip', t('booking.wait.title'));
      await context.setOffline(true);
      await see('booking-6-offline', t('common.offline'));
      await context.setOffline(false);
      await tap(`${t('common.drop')}:`);
      await tap(t('booking.search.onMap'));
      await tap(t('booking.here'));
      await see('booking-7-pin', 'Plaza Independencia');
      await tap(t('booking.pin.confirm.drop'));
      await see('booking-8-too-close', t('booking.change.drop'));
    });

    test('a live trip', async ({ page, context, server, signedIn, walk: { t, see } }) => {
      const booking = { roundTrip: true, waitMinutes: 15 };
      const ride = await rideTo(server, 'requested', named({ passenger: await signedIn(names.passenger), booking }));
      const { driver, params } = ride;
      const seeNext = (picture: string, shown: string) => nextPoll(page).then(() => see(picture, shown));
      await driver.moveTo(UPTOWN);
      await driver.call(drivingApi.accept, { params });
      await page.clock.install();
      await page.goto(`/app/trip/${params.id}`);
      await see('trip-1-accepted', page.getByLabel(t('home.map.yourTaxi'), { exact: true }));
      await driver.moveTo(new RouteLine(ride.trip.route).poseAt(0));
      await driver.call(drivingApi.arrive, { params });
      await seeNext('trip-2-arrived', t('trip.headline.arriving'));
      await driver.call(drivingApi.start, { params });
      await driver.moveTo(new RouteLine(ride.trip.route).poseAt(1.5));
      await seeNext('trip-3-riding', t('trip.headline.outbound'));
      await driver.moveTo(TERMINAL);
      await driver.call(drivingApi.changeLeg, { params, body: { leg: 'waiting' } });
      await server.advance(200);
      await seeNext('trip-4-waiting-silent', t('trip.stuck.title'));
      await context.setOffline(true);
      await see('trip-5-offline', t('trip.reconnecting'));
      await context.setOffline(false);

      await page.goto((await ride.passenger.call(tripsApi.share, { params })).url);
      await see('trip-6-shared', page.getByLabel(t('home.map.drop')));
      await driver.call(drivingApi.complete, { params, body: {} });
      await seeNext('trip-7-shared-ended', t('trip.follow.endedHint'));
    });

    test('a trip that falls through', async ({ page, server, signedIn, walk: { t, tap, see } }) => {
      const passenger = await signedIn(names.passenger);
      const search = await rideTo(server, 'requested', named({ passenger }));
      await page.clock.install();
      await page.goto(`/app/trip/${search.trip.id}`);
      await see('ended-1-searching', page.getByLabel(t('home.map.pickup')));
      await server.advance(90);
      await nextPoll(page);
      await see('ended-2-no-driver', t('trip.ended.no_driver'));

      const { trip } = await rideTo(server, 'accepted', named({ passenger }));
      await server.advance(125);
      await page.goto(`/app/trip/${trip.id}`);
      await tap(t('common.cancel'));
      await page.getByRole('radio').first().click();
      await see('ended-3-cancel', t('trip.cancel.title'));
      await tap(t('trip.cancel.confirmFee', { fee: '' }));
      await see('ended-4-cancelled', t('trip.ended.feeHint'));
      await tap(t('trip.ended.receipt'));
      await see('ended-5-receipt', t('payment.receipt.feeOwedHint'));
    });

    test('paying and rating', async ({ page, server, signedIn, walk: { t, tap, see } }) => {
      const passenger = await signedIn(names.passenger);
      const meter = { distanceKm: 4.63, waitMinutes: 3 };
      const { params } = await rideTo(
        server,
        'completed',
        named({ passenger, booking: { paymentMethod: 'card' }, meter }),
      );
      await page.goto('/');
      await see('pay-1-unpaid', page.getByLabel(t('home.map.me')));
      await tap(t('payment.unpaid.action'));
      await see('pay-2-ready', t('payment.stage.ready'));
      const { checkoutUrl } = await passenger.call(paymentsApi.pay, { params });
      await fetch(`${checkoutUrl}/decline`, { method: 'POST' });
      await page.reload();
      await see('pay-3-declined', t('payment.stage.declined'));
      await tap(t('payment.payCash'));
      await see('pay-4-receipt', page.getByLabel(t('home.map.drop')));
      await page.getByText(t('payment.receipt.line.base')).evaluate((line) => line.scrollIntoView());
      await see('pay-5-receipt-fare', t('payment.receipt.line.waiting'));
      await tap(t('payment.receipt.rate'));
      await page.getByRole('radio').nth(3).click();
      await see('pay-6-rating', t('feedback.rating.submit'));
    });

    test('history, contact and settings', async ({
      page,
      context,
      server,
      signedIn,
      walk: { t, tap, see },
      expectRefusals,
    }) => {
      expectRefusals(404);
      const passenger = await signedIn(names.passenger);
      const openTab = (name: string) => page.getByRole('navigation').getByRole('button', { name }).click();
      await page.goto('/app/receipt/unknown');
      await see('rest-1-error', t('common.failed'));
      await page.goto('/app/history');
      await see('rest-2-no-trips', t('history.empty'));
      await openTab(t('common.tabs.Contact'));
      await see('rest-3-contact', t('feedback.contact.empty'));
      await tap(t('feedback.contact.subject'));
      await see('rest-4-subjects', t('feedback.contact.subjects.lost_item'));
      await tap(t('common.close'));

      await rideTo(server, 'cancelled', named({ passenger }));
      const { trip } = await rideTo(server, 'completed', named({ passenger, booking: { roundTrip: true } }));
      const body = {
        subject: 'lost_item',
        message: 'I left a blue umbrella on the back seat.',
        tripId: trip.id,
      } as const;
      const params = await passenger.call(supportApi.open, { body });
      await server.admin.call(supportApi.answer, { params, body: { text: 'It is waiting for you at the office.' } });
      await openTab(t('common.tabs.History'));
      await see('rest-5-history', t('common.status.completed'));
      await openTab(t('common.tabs.Contact'));
      await tap(t('feedback.contact.reply'));
      await see('rest-6-ticket', t('feedback.contact.sendReply'));
      await tap(t('common.close'));
      await openTab(t('common.tabs.Settings'));
      await see('rest-7-settings', t('account.settings.notifications'));
      await tap(names.passenger);
      await see('rest-8-profile', t('account.deletion.action'));
      await tap(t('account.deletion.action'));
      await context.setOffline(true);
      await see('rest-9-deleting-offline', page.getByRole('dialog').getByText(t('common.offline')));
    });
  });
}
