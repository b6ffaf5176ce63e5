import { drivingApi, type MeterReading } from '@shared/contract/driving';
import type { RequestOf } from '@shared/contract/endpoint';
import type { DriverDetails } from '@shared/contract/fleet';
import { type Trip, tripsApi } from '@shared/contract/trips';
import { RULES } from '@shared/rules';
import type { TripStatus } from '@shared/tripStatus';

import { type Actors, type Caller, type Driver, northOf, type Passenger, PLAZA, TERMINAL } from './actors';

export type BookingInput = RequestOf<typeof tripsApi.book>['body'];

export const BOOKING: BookingInput = { pickup: PLAZA, drop: TERMINAL, taxiTypeId: 'standard', paymentMethod: 'cash' };

let journeysUsed = 0;

/** A 10 km journey on the straight-line city, too far from any other for their taxis to mix. */
export function remoteJourney(): Pick<BookingInput, 'pickup' | 'drop'> {
  const pickup = { label: 'Pickup', lat: 10 + (journeysUsed % 50), lng: Math.floor(journeysUsed++ / 50) };
  return { pickup, drop: { ...northOf(pickup, 10 / 1.3), label: 'Drop' } };
}

export async function offeredTripId(driver: Caller): Promise<string | null> {
  return (await driver.call(drivingApi.job, {})).offer?.tripId ?? null;
}

export interface Ride {
  passenger: Passenger;
  driver: Driver;
  /** As it stood when it reached the wanted status. */
  trip: Trip;
  /** For any call about this trip: `driver.call(drivingApi.start, { params })`. */
  params: { id: string };
  /** The trip as its passenger sees it now. */
  read(): Promise<Trip>;
}

export interface RideOptions {
  passenger?: Passenger;
  booking?: Partial<BookingInput>;
  driver?: Partial<DriverDetails>;
  /** What the driver reports on completion. */
  meter?: MeterReading;
}

const STEPS = [
  ['accepted', drivingApi.accept],
  ['arriving', drivingApi.arrive],
  ['in_progress', drivingApi.start],
] as const;

export function book(passenger: Caller, booking: Partial<BookingInput> = {}, key?: string): Promise<Trip> {
  return passenger.call(tripsApi.book, {
    body: { ...BOOKING, ...booking },
    headers: key === undefined ? {} : { 'Idempotency-Key': key },
  });
}

/**
 * Takes a new trip, with a new driver, to `status`. A `cancelled` one was accepted and then cancelled free.
 * Past `requested` the driver is offline, and so takes no later offer: rides can share a server.
 */
export async function rideTo(
  server: Actors & { advance?(seconds: number): Promise<void> },
  status: TripStatus,
  { booking = {}, meter = {}, ...options }: RideOptions = {},
): Promise<Ride> {
  const { pickup, taxiTypeId } = { ...BOOKING, ...booking };
  const passenger = options.passenger ?? (await server.addPassenger());
  // Nearer than any taxi that a test would place, so the offer is this driver's.
  const driver = await server.addDriver(pickup, { ...options.driver, taxiTypeId });
  const params = { id: (await book(passenger, booking)).id };
  const read = () => passenger.call(tripsApi.get, { params });

  if (status !== 'requested') await driver.moveTo(northOf(pickup, 1), status !== 'no_driver');
  if (status === 'no_driver') await server.advance?.(RULES.searchSec);
  else if (status !== 'requested') {
    for (const [reached, step] of STEPS) {
      await driver.call(step, { params });
      if (reached === status || status === 'cancelled') break;
    }
    await driver.moveTo(northOf(pickup, status === 'accepted' ? 1 : 0), false);
  }
  if (status === 'completed') await driver.call(drivingApi.complete, { params, body: meter });
  if (status === 'cancelled') await passenger.call(tripsApi.cancel, { params, body: { reason: 'Changed my plans' } });

  return { passenger, driver, trip: await read(), params, read };
}
