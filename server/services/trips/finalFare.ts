import type { MeterReading } from '@shared/contract/driving';
import { priceRide, roundKm } from '@shared/fare';

import type { TripRow } from '../../db/schema/trips';
import { completedAt, type TripChanges } from './endings';
import { distanceSlip, waitSlip } from './refusals';

const SLIP = { distanceFactor: 3, extraKm: 5, extraWaitMinutes: 120 };

function waitingLegMinutes({ waitStartedAt, returnStartedAt }: TripRow, now: Date): number {
  return waitStartedAt ? Math.max(0, (returnStartedAt ?? now).getTime() - waitStartedAt.getTime()) / 60_000 : 0;
}

export function completedAtEstimate(trip: TripRow, now: Date): TripChanges {
  return completedAt({ total: trip.estFare, lines: trip.fareLines }, now);
}

/** Prices what the driver reports at the rates the trip was booked at. With no distance, the estimate stands. */
export function completedByMeter(trip: TripRow, reading: MeterReading, now: Date): TripChanges {
  const maxMinutes = trip.waitMinutes + SLIP.extraWaitMinutes;
  if ((reading.waitMinutes ?? 0) > maxMinutes) throw waitSlip(maxMinutes);
  if (reading.distanceKm === null || reading.distanceKm === undefined) return completedAtEstimate(trip, now);

  const maxKm = roundKm(trip.estDistanceKm * SLIP.distanceFactor + SLIP.extraKm);
  const finalDistanceKm = roundKm(reading.distanceKm);
  if (finalDistanceKm > maxKm) throw distanceSlip(maxKm);
  // Rounded before pricing, like the distance, so that the receipt can be checked by hand.
  const finalWaitMinutes = Math.round((reading.waitMinutes ?? waitingLegMinutes(trip, now)) * 100) / 100;
  if (finalWaitMinutes > maxMinutes) throw waitSlip(maxMinutes);

  const fare = priceRide(trip.rates, finalDistanceKm, finalWaitMinutes);
  return { ...completedAt(fare, now), finalDistanceKm, finalWaitMinutes };
}
