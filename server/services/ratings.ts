import { eq, sql } from 'drizzle-orm';

import type { Rating } from '@shared/contract/ratings';
import { RULES } from '@shared/rules';
import { isRatingOpen } from '@shared/tripRules';

import { ratings } from '../db/schema/feedback';
import { drivers } from '../db/schema/fleet';
import { Refusal } from '../refusal';
import { lockUser } from './accounts/lockUser';
import type { Context } from './context';
import { lockTrip, updateTrip } from './trips/tripStore';

const notCompleted = (): Refusal =>
  new Refusal(409, 'not_completed', {
    en: 'Only a completed trip can be rated.',
    es: 'Solo se puede calificar un viaje completado.',
  });

const alreadyRated = (): Refusal =>
  new Refusal(409, 'already_rated', { en: 'You have already rated this trip.', es: 'Ya calificaste este viaje.' });

const ratingClosed = (): Refusal =>
  new Refusal(422, 'rating_closed', {
    en: `A trip can be rated for ${RULES.ratingDays} days after it ends.`,
    es: `Un viaje se puede calificar durante ${RULES.ratingDays} días después de terminar.`,
  });

export interface Ratings {
  rate(passengerId: string, tripId: string, opinion: Pick<Rating, 'stars' | 'tags' | 'comment'>): Promise<Rating>;
}

export function createRatings({ db, clock }: Context): Ratings {
  return {
    rate: (passengerId, tripId, opinion) =>
      db.transaction(async (transaction) => {
        const now = clock.now();
        await lockUser(transaction, passengerId);
        const { id, driverId, completedAt } = await lockTrip(transaction, tripId, now, { passengerId });
        if (!completedAt || !driverId) throw notCompleted();
        if ((await transaction.$count(ratings, eq(ratings.tripId, id))) > 0) throw alreadyRated();
        if (!isRatingOpen(completedAt, now)) throw ratingClosed();

        const rating = { ...opinion, tags: [...new Set(opinion.tags)], tripId: id, passengerId, driverId };
        await transaction.insert(ratings).values({ ...rating, createdAt: now });
        await transaction
          .update(drivers)
          .set({ ratingSum: sql`${drivers.ratingSum} + ${rating.stars}`, ratingCount: sql`${drivers.ratingCount} + 1` })
          .where(eq(drivers.id, driverId));
        // The trip now shows its rating, so its version must grow.
        await updateTrip(transaction, id, {});
        return { ...rating, createdAt: now.toISOString() };
      }),
  };
}
