import type { DriverTrip, MeterReading } from '@shared/contract/driving';
import { canChangeLeg, canMove, isLive, type TripStatus } from '@shared/tripStatus';

import type { Db } from '../../db/database';
import type { TripRow } from '../../db/schema/trips';
import { notFound } from '../../refusal';
import type { Context } from '../context';
import type { Dispatcher } from '../dispatch/dispatcher';
import { answerOffer, wasOffered } from '../dispatch/offers';
import { cancelledFor, type TripChanges } from './endings';
import { completedByMeter } from './finalFare';
import { offerGone, outOfTurn } from './refusals';
import { routeApproach } from './tracking';
import { applyChanges, lockTrip } from './tripStore';
import { toDriverTrip } from './tripViews';

type Step<Extra extends unknown[] = []> = (id: string, driverId: string, ...extra: Extra) => Promise<DriverTrip>;

/** A driver's steps through a trip. Repeating the latest one changes nothing, so a lost answer can be retried. */
export interface Driving {
  decline(id: string, driverId: string): Promise<void>;
  accept: Step;
  arrive: Step;
  start: Step;
  changeLeg: Step<[leg: 'waiting' | 'return']>;
  complete: Step<[reading: MeterReading]>;
  cancel: Step;
}

/** The changes that a step makes, or null if it has been taken already. */
type Decide = (trip: TripRow, now: Date, transaction: Db) => TripChanges | null | Promise<TripChanges | null>;

export function createDriving({ db, clock, city }: Context, dispatcher: Dispatcher): Driving {
  /** For the trip's driver, or one who was offered it. To any other the trip does not exist. */
  function change(id: string, driverId: string, decide: Decide): Promise<TripRow> {
    const now = clock.now();
    return db.transaction(async (transaction) => {
      const trip = await lockTrip(transaction, id, now);
      if (trip.driverId !== driverId && !(await wasOffered(transaction, driverId, trip.id))) throw notFound();
      return applyChanges(transaction, trip, await decide(trip, now, transaction));
    });
  }

  async function drive(id: string, driverId: string, decide: Decide): Promise<DriverTrip> {
    const trip = await change(id, driverId, (locked, ...rest) => {
      if (locked.driverId === driverId) return decide(locked, ...rest);
      throw locked.driverId ? notFound() : outOfTurn(locked.status);
    });
    if (!isLive(trip.status)) await dispatcher.makeOffers();
    return toDriverTrip(trip);
  }

  function moveTo(status: TripStatus, changes: (trip: TripRow, now: Date) => TripChanges): Decide {
    return (trip, now) => {
      if (trip.status === status && (trip.cancelledBy ?? 'driver') === 'driver') return null;
      if (!canMove(trip.status, status)) throw outOfTurn(trip.status);
      return { status, ...changes(trip, now) };
    };
  }

  return {
    async decline(id, driverId) {
      await change(id, driverId, async (trip, now, transaction) => {
        if (trip.driverId === driverId) throw outOfTurn(trip.status);
        await answerOffer(transaction, driverId, trip.id, now);
        return null;
      });
      await dispatcher.makeOffers();
    },

    async accept(id, driverId) {
      const accepted = await change(id, driverId, async (trip, now, transaction) => {
        if (trip.driverId === driverId) {
          if (trip.status === 'accepted') return null;
          throw outOfTurn(trip.status);
        }
        const taxi = await answerOffer(transaction, driverId, trip.id, now);
        if (!taxi) throw offerGone();
        return { status: 'accepted', driverId, acceptedAt: now, ...routeApproach(city, taxi, trip.pickup) };
      });
      return toDriverTrip(accepted);
    },

    arrive: (id, driverId) =>
      drive(
        id,
        driverId,
        moveTo('arriving', (_trip, now) => ({ arrivedAt: now })),
      ),

    start: (id, driverId) =>
      drive(
        id,
        driverId,
        moveTo('in_progress', (trip, now) => ({ startedAt: now, leg: trip.roundTrip ? 'outbound' : null })),
      ),

    changeLeg: (id, driverId, leg) =>
      drive(id, driverId, (trip, now) => {
        if (trip.leg === leg) return null;
        if (!trip.leg || !canChangeLeg(trip.leg, leg)) throw outOfTurn(trip.status);
        return leg === 'waiting' ? { leg, waitStartedAt: now } : { leg, returnStartedAt: now };
      }),

    complete: (id, driverId, reading) =>
      drive(
        id,
        driverId,
        moveTo('completed', (trip, now) => completedByMeter(trip, reading, now)),
      ),

    cancel: (id, driverId) =>
      drive(
        id,
        driverId,
        moveTo('cancelled', (_trip, now) => cancelledFor('driver_cancelled', now)),
      ),
  };
}
