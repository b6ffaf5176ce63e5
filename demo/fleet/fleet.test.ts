import { expect, it } from 'vitest';

import { fleetApi } from '@shared/contract/fleet';
import { type Trip, tripsApi } from '@shared/contract/trips';
import { RouteLine } from '@shared/routeLine';

import { loadCity } from '../../server/city/loadCity';
import { createLogger } from '../../server/logger';
import { MONTEVIDEO } from '../montevideo';
import { type Passenger, PLAZA, TERMINAL } from '../testing/actors';
import { book } from '../testing/rides';
import { ADMIN_TOKEN, startTestServer, type TestServer } from '../testing/testServer';
import { createFleet, type Fleet } from './fleet';

const city = await loadCity(MONTEVIDEO);

async function fleetOn({ url }: TestServer, taxis?: number) {
  const fleet = await createFleet({
    url,
    adminToken: ADMIN_TOKEN,
    city,
    logger: createLogger('warn'),
    taxis,
    speed: 60,
  });
  await fleet.tick();
  return fleet;
}

/** The trip after each tick, until it is as wanted. */
async function watch(fleet: Fleet, passenger: Passenger, id: string, until: (trip: Trip) => boolean) {
  const seen: Trip[] = [];
  do {
    await fleet.tick();
    seen.push(await passenger.call(tripsApi.get, { params: { id } }));
  } while (!until(seen.at(-1)!) && seen.length < 200);
  return seen;
}

const isCollected = (trip: Trip) => trip.paymentStatus === 'cash_collected';

it('puts every type within reach of the centre, the suburbs and the airport, on the roads', async () => {
  await using server = await startTestServer({ city });
  await fleetOn(server);
  await server.advance(3);
  const passenger = await server.addPassenger();

  const places = [PLAZA, TERMINAL, ...['airport', 'Cerro', 'Carrasco', 'Sayago'].map((name) => city.search(name)[0]!)];
  for (const { lat, lng, label } of places) {
    const { drivers } = await passenger.call(fleetApi.nearby, { query: { lat, lng } });
    expect(new Set(drivers.map((taxi) => taxi.taxiTypeId)), label).toEqual(new Set(['standard', 'comfort', 'van']));
    for (const taxi of drivers) expect(city.reverse(taxi)).not.toBeNull();
  }
});

it('drives a round trip along its route, charges the estimate and collects the cash', async () => {
  await using server = await startTestServer({ city });
  const fleet = await fleetOn(server, 3);
  const passenger = await server.addPassenger();
  const { id, route, estFare } = await book(passenger, { roundTrip: true, waitMinutes: 5 });

  const seen = await watch(fleet, passenger, id, isCollected);
  const stages = new Set(seen.map(({ status, leg }) => (status === 'in_progress' ? leg : status)));
  expect([...stages]).toEqual(['requested', 'accepted', 'arriving', 'outbound', 'waiting', 'return', 'completed']);
  for (const { driver } of seen.filter(({ leg }) => leg === 'outbound')) {
    expect(new RouteLine(route).locate(driver!.position!).offKm).toBeLessThan(0.01);
  }
  expect(seen.at(-1)).toMatchObject({ finalFare: estFare, finalWaitMinutes: 5, paymentStatus: 'cash_collected' });

  const portrait = await fetch(server.url + seen.at(-1)!.driver!.photoUrl);
  expect(portrait.headers.get('content-type')).toContain('image/svg+xml');
});

it('picks a ride up again after a restart, with the same drivers', async () => {
  await using server = await startTestServer({ city });
  const first = await fleetOn(server, 3);
  const passenger = await server.addPassenger();
  const { id } = await book(passenger);
  await watch(first, passenger, id, ({ status }) => status === 'in_progress');
  await first.stop();

  const seen = await watch(await fleetOn(server, 3), passenger, id, isCollected);
  expect(seen.at(-1)).toMatchObject({ status: 'completed', paymentStatus: 'cash_collected' });
  expect((await server.admin.call(fleetApi.listDrivers, {})).drivers).toHaveLength(3);
});

it('takes the next booking after a cancellation', async () => {
  await using server = await startTestServer({ city });
  const fleet = await fleetOn(server, 1);
  const passenger = await server.addPassenger();
  const { id } = await book(passenger);
  await watch(fleet, passenger, id, ({ status }) => status === 'accepted');
  await passenger.call(tripsApi.cancel, { params: { id }, body: { reason: 'Changed my plans' } });

  const seen = await watch(fleet, passenger, (await book(passenger)).id, isCollected);
  expect(seen.at(-1)?.status).toBe('completed');
});
