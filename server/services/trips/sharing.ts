import { and, eq, exists, lte } from 'drizzle-orm';

import type { ResponseOf } from '@shared/contract/endpoint';
import type { SharedTrip, Trip, tripsApi } from '@shared/contract/trips';
import { RULES } from '@shared/rules';
import { isLive } from '@shared/tripStatus';

import { addSeconds } from '../../clock';
import { shareLinks, trips } from '../../db/schema/trips';
import { found, notFound } from '../../refusal';
import { lockUser } from '../accounts/lockUser';
import type { Context } from '../context';
import { hashToken, newToken } from '../tokens';
import { tripEnded } from './refusals';
import type { TripReader } from './tripReader';

export interface Sharing {
  share(id: string, passengerId: string): Promise<ResponseOf<typeof tripsApi.share>>;
  follow(token: string): Promise<SharedTrip>;
  forgetDeadLinks(): Promise<void>;
}

export function createSharing({ db, clock, publicUrl }: Context, reader: TripReader): Sharing {
  const lastDeadEnding = (): Date => addSeconds(clock.now(), -RULES.shareAfterEndSec);
  const isTooOld = ({ endedAt }: Trip): boolean => endedAt !== null && new Date(endedAt) <= lastDeadEnding();

  return {
    async share(id, passengerId) {
      const trip = await reader.get(id, passengerId);
      if (isTooOld(trip)) throw tripEnded();
      const token = newToken();
      await db.transaction(async (transaction) => {
        await lockUser(transaction, passengerId);
        await transaction.insert(shareLinks).values({ tokenHash: hashToken(token), tripId: trip.id });
      });
      return { url: `${publicUrl}/follow/${token}`, token };
    },

    async follow(token) {
      const [link] = await db
        .select()
        .from(shareLinks)
        .where(eq(shareLinks.tokenHash, hashToken(token)));
      const trip = await reader.get(found(link).tripId);
      if (isTooOld(trip)) throw notFound();
      const { status, leg, etaMin, route, returnRoute, approachRoute, taxiTypeId, driver } = trip;
      if (!isLive(status)) return { status };
      const { position = null, plate = null, vehicleModel = null } = driver ?? {};
      return { status, leg, etaMin, route, returnRoute, approachRoute, taxiTypeId, position, plate, vehicleModel };
    },

    async forgetDeadLinks() {
      const longEnded = and(eq(trips.id, shareLinks.tripId), lte(trips.endedAt, lastDeadEnding()));
      await db.delete(shareLinks).where(exists(db.select({ id: trips.id }).from(trips).where(longEnded)));
    },
  };
}
