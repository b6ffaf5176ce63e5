import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ApiRefusal } from '@shared/apiClient';
import { type DriverJob, drivingApi } from '@shared/contract/driving';
import { type Trip, tripsApi } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

import { type Driver, northOf, type Passenger } from '../../../demo/testing/actors';
import { book, remoteJourney } from '../../../demo/testing/rides';
import { sharedServer } from '../../../demo/testing/sharedServer';

const server = sharedServer();

/** The spec's order, spelled out here so that the test does not lean on the code it checks. */
const NEXT: Partial<Record<Trip['status'], Trip['status'][]>> = {
  requested: ['accepted', 'cancelled', 'no_driver'],
  accepted: ['arriving', 'cancelled'],
  arriving: ['in_progress', 'cancelled'],
  in_progress: ['completed'],
};
const NEXT_STEP = { accepted: 'arrive', arriving: 'start', in_progress: 'complete' } as const;
const ANY_STEP = ['accept', 'decline', 'arrive', 'start', 'complete', 'cancel'] as const;

const who = fc.nat(1);
const event = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('book'), who, roundTrip: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('cancel'), who }) },
  { weight: 7, arbitrary: fc.record({ kind: fc.constant('carry on'), who }) },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constantFrom(...ANY_STEP).map((step) => ({ step })), who, whose: who }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('report'), who, online: fc.nat(3).map(Boolean) }) },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('wait'), seconds: fc.constantFrom(1, 15, 61, 90, 121, 121, 180) }),
  },
);
type Event = typeof event extends fc.Arbitrary<infer Value> ? Value : never;

/** Random orders seldom get as far as a fee, so this one is always played. */
const LATE_CANCELLATION: Event[] = [
  { kind: 'book', who: 0, roundTrip: false },
  { kind: 'carry on', who: 0 },
  { kind: 'wait', seconds: 121 },
  { kind: 'cancel', who: 0 },
];

interface World {
  journey: ReturnType<typeof remoteJourney>;
  passengers: Passenger[];
  drivers: Driver[];
  /** Each passenger's trips, in the order they were booked. */
  trips: Trip[][];
  jobs: DriverJob[];
}

async function act(world: World, happening: Event): Promise<unknown> {
  if ('seconds' in happening) return server.advance(happening.seconds);
  const passenger = world.passengers[happening.who]!;
  const driver = world.drivers[happening.who]!;
  const latest = (index: number) => ({ id: world.trips[index]!.at(-1)?.id ?? 'none' });
  const drive = (step: (typeof ANY_STEP)[number], params: { id: string }) =>
    step === 'complete'
      ? driver.call(drivingApi.complete, { params, body: { distanceKm: 11.11 } })
      : driver.call(drivingApi[step], { params });

  if ('whose' in happening) return drive(happening.kind.step, latest(happening.whose));
  if ('online' in happening) return driver.moveTo(world.journey.pickup, happening.online);
  if ('roundTrip' in happening) {
    return world.trips[happening.who]!.push(
      await book(passenger, { ...world.journey, roundTrip: happening.roundTrip }),
    );
  }
  if (happening.kind === 'cancel')
    return passenger.call(tripsApi.cancel, { params: latest(happening.who), body: { reason: 'Whim' } });
  const { offer, trip } = world.jobs[happening.who] ?? {};
  if (trip) return drive(NEXT_STEP[trip.status as keyof typeof NEXT_STEP], { id: trip.id });
  return offer ? drive('accept', { id: offer.tripId }) : driver.moveTo(world.journey.pickup);
}

const secondsBetween = (from: string, to: string | Date) => (new Date(to).getTime() - Date.parse(from)) / 1000;
const cents = (amount: string) => Number(amount.replace('.', ''));

function checkTrip(before: Trip, trip: Trip) {
  if (!isLive(before.status)) expect(trip).toEqual(before);
  if (trip.status !== before.status) {
    expect(NEXT[before.status]).toContain(trip.status);
    expect(trip.version).toBeGreaterThan(before.version);
  }
  expect(trip.driverId).toBe(before.driverId ?? trip.driverId);

  const searchedSec = secondsBetween(trip.requestedAt, trip.acceptedAt ?? trip.endedAt ?? server.clock.now());
  expect(searchedSec >= 90).toBe(trip.status === 'no_driver');
  const late =
    trip.cancelledBy === 'passenger' && trip.acceptedAt && secondsBetween(trip.acceptedAt, trip.endedAt!) > 120;
  expect(trip.cancelFee).toBe(late ? '3.00' : '0.00');
  expect(trip.amountDue).toBe(trip.status === 'completed' ? '19.67' : trip.cancelFee);
  const total = trip.status === 'cancelled' ? trip.cancelFee : (trip.finalFare ?? trip.estFare);
  expect(trip.fareLines.reduce((sum, line) => sum + cents(line.amount), 0)).toBe(cents(total));
}

async function check(world: World) {
  const [histories, jobs] = await Promise.all([
    Promise.all(world.passengers.map((passenger) => passenger.call(tripsApi.list, { query: { limit: 100 } }))),
    Promise.all(world.drivers.map((driver) => driver.call(drivingApi.job, {}))),
  ]);
  world.jobs = jobs;
  world.trips = world.trips.map((known, index) => {
    const stored = histories[index]!.trips;
    expect(stored).toHaveLength(known.length);
    expect(stored.filter(({ status }) => isLive(status)).length).toBeLessThanOrEqual(1);
    return known.map((before) => {
      const trip = stored.find(({ id }) => id === before.id)!;
      checkTrip(before, trip);
      return trip;
    });
  });

  const live = world.trips.flat().filter(({ status }) => isLive(status));
  for (const [index, { offer, trip }] of jobs.entries()) {
    expect(live.filter(({ driverId }) => driverId === world.drivers[index]!.id).map(({ id }) => id)).toEqual(
      trip ? [trip.id] : [],
    );
    if (offer) expect(live.find(({ id }) => id === offer.tripId)?.status).toBe('requested');
  }
  if (jobs[0]?.offer) expect(jobs[1]?.offer?.tripId).not.toBe(jobs[0].offer.tripId);
}

it("random orders of passenger, driver and clock events keep the spec's rules", { timeout: 180_000 }, async () => {
  const endings = new Set<string>();
  const property = fc.asyncProperty(fc.array(event, { minLength: 45, maxLength: 45 }), async (events) => {
    const journey = remoteJourney();
    const passengers = await Promise.all([server.addPassenger(), server.addPassenger()]);
    const drivers = await Promise.all([1, 2].map((km) => server.addDriver(northOf(journey.pickup, km))));
    const world: World = { journey, passengers, drivers, trips: [[], []], jobs: [] };
    for (const happening of events) {
      await act(world, happening).catch((error: unknown) => {
        if (!(error instanceof ApiRefusal && [404, 409].includes(error.status))) throw error;
      });
      // The sweep runs now, rather than whenever its timer fires, so that a seed always plays out the same.
      await server.advance(0);
      await check(world);
    }
    for (const trip of world.trips.flat()) endings.add(`${trip.cancelledBy ?? trip.status} ${trip.cancelFee}`);
  });
  await fc.assert(property, { seed: 3, numRuns: 7, examples: [[LATE_CANCELLATION]], endOnFailure: true });
  expect([...endings]).toEqual(
    expect.arrayContaining(['completed 0.00', 'no_driver 0.00', 'passenger 0.00', 'passenger 3.00', 'system 0.00']),
  );
});
