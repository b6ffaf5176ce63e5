import type { Cancellation, Trip } from '@shared/contract/trips';
import { cancelFeeAt, compareMoney, NO_CHARGE } from '@shared/fare';
import { canCancel, isLive } from '@shared/tripStatus';

import type { TripRow } from '../../db/schema/trips';
import type { Context } from '../context';
import type { Dispatcher } from '../dispatch/dispatcher';
import { cancelledByPassenger, cancelledFor, completedAt, type TripChanges } from './endings';
import { completedAtEstimate } from './finalFare';
import { feeChanged, rideStarted, tripEnded } from './refusals';
import { lockTrip, type TripOwner, updateTrip } from './tripStore';
import { readTrip } from './tripViews';

/** The ways in which the passenger and the back office end a trip. */
export interface Cancellations {
  cancel(id: string, passengerId: string, cancellation: Cancellation): Promise<Trip>;
  close(id: string, waive: boolean): Promise<Trip>;
}

export function createCancellations({ db, clock }: Context, dispatcher: Dispatcher): Cancellations {
  async function end(
    id: string,
    owner: TripOwner | undefined,
    ending: (trip: TripRow, now: Date) => TripChanges,
  ): Promise<Trip> {
    const now = clock.now();
    const ended = await db.transaction(async (transaction) => {
      const trip = await lockTrip(transaction, id, now, owner);
      if (isLive(trip.status)) await updateTrip(transaction, trip.id, ending(trip, now));
      else if (trip.status !== 'cancelled') throw tripEnded();
      return readTrip(transaction, trip.id);
    });
    // Whoever held the trip or its offer is free again.
    await dispatcher.makeOffers();
    return ended;
  }

  return {
    cancel: (id, passengerId, { reason, expectedFee }) =>
      end(id, { passengerId }, (trip, now) => {
        if (!canCancel(trip.status)) throw rideStarted();
        const fee = cancelFeeAt(trip.rates, trip.acceptedAt, now);
        if (expectedFee && compareMoney(fee, expectedFee) > 0) throw feeChanged(fee, trip.currency);
        return cancelledByPassenger(reason, fee, now);
      }),

    close: (id, waive) =>
      end(id, undefined, (trip, now) => {
        if (canCancel(trip.status)) return cancelledFor('closed_by_office', now);
        return waive ? completedAt({ total: NO_CHARGE, lines: [] }, now) : completedAtEstimate(trip, now);
      }),
  };
}
