import type { DriverTrip } from '@shared/contract/driving';
import type { Trip } from '@shared/contract/trips';
import { isCharge, NO_CHARGE } from '@shared/fare';
import { isFareDue } from '@shared/tripRules';
import { isLive } from '@shared/tripStatus';

import type { TripRow } from '../../db/schema/trips';
import type { Context } from '../context';
import type { TripChanges } from '../trips/endings';
import { applyChanges, lockTrip, type TripOwner } from '../trips/tripStore';
import { readTrip, toDriverTrip } from '../trips/tripViews';
import type { FollowUps } from './followUps';
import { NOT_YET_PAID, withdrawCheckout } from './ledger';
import { notPayable, paidByCard } from './refusals';

/** Repeating any of these changes nothing, so a lost answer can be retried. */
export interface Cash {
  /** Answers with a `paid` trip if the card turns out to have been charged first. */
  switchTo(tripId: string, passengerId: string): Promise<Trip>;
  collect(tripId: string, driverId: string): Promise<DriverTrip>;
  settle(tripId: string): Promise<Trip>;
}

const COLLECTED: TripChanges = {
  paymentMethod: 'cash',
  paymentStatus: 'cash_collected',
  paymentRef: null,
  amountDue: NO_CHARGE,
};

export function createCash({ db, clock }: Context, followUps: FollowUps): Cash {
  /** Makes the changes, if any, and then voids the trip's checkout. A provider that is down stops neither. */
  async function change(
    tripId: string,
    owner: TripOwner | undefined,
    decide: (trip: TripRow) => TripChanges | null,
  ): Promise<TripRow> {
    const now = clock.now();
    const { trip, withdrawn } = await db.transaction(async (transaction) => {
      const locked = await lockTrip(transaction, tripId, now, owner);
      const changes = decide(locked);
      return {
        trip: await applyChanges(transaction, locked, changes),
        withdrawn: await withdrawCheckout(transaction, locked.id, now),
      };
    });
    if (withdrawn) await followUps.run(withdrawn);
    return trip;
  }

  return {
    async switchTo(tripId, passengerId) {
      const { id } = await change(tripId, { passengerId }, (trip) => {
        if (!isLive(trip.status) && !isFareDue(trip)) throw notPayable(trip);
        if (trip.paymentMethod === 'cash' && trip.paymentStatus === 'pending') return null;
        return { paymentMethod: 'cash', ...NOT_YET_PAID };
      });
      return readTrip(db, id);
    },

    async collect(tripId, driverId) {
      const collected = await change(tripId, { driverId }, (trip) => {
        if (trip.paymentStatus === 'cash_collected') return null;
        if (!isFareDue(trip)) throw notPayable(trip);
        if (trip.paymentMethod === 'card') throw paidByCard();
        return COLLECTED;
      });
      return toDriverTrip(collected);
    },

    async settle(tripId) {
      const { id } = await change(tripId, undefined, (trip) => {
        if (trip.paymentStatus === 'cash_collected') return null;
        if (!isCharge(trip.amountDue)) throw notPayable(trip);
        return COLLECTED;
      });
      return readTrip(db, id);
    },
  };
}
