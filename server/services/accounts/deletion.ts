import { eq, inArray } from 'drizzle-orm';

import { photos, sessions, users } from '../../db/schema/accounts';
import { ratings, tickets } from '../../db/schema/feedback';
import { shareLinks, trips } from '../../db/schema/trips';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { requireNoOpenTrip } from '../trips/bookings';
import { lockUser } from './lockUser';
import { deletionMustWait } from './refusals';

const NOBODY = {
  phone: null,
  facebookId: null,
  name: '',
  suggestedName: null,
  email: null,
  photoId: null,
  pushToken: null,
};

/** Erases who the passenger was and what they wrote. Their trips and stars stay, for the firm's records. */
export function deleteAccount({ db, clock }: Context, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await requireNoOpenTrip(transaction, userId, clock.now()).catch((error: unknown) => {
      throw error instanceof Refusal ? deletionMustWait(error) : error;
    });

    const ownTrips = transaction.select({ id: trips.id }).from(trips).where(eq(trips.passengerId, userId));
    await transaction
      .update(users)
      .set({ ...NOBODY, deletedAt: clock.now() })
      .where(eq(users.id, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    await transaction.delete(photos).where(eq(photos.userId, userId));
    await transaction.delete(shareLinks).where(inArray(shareLinks.tripId, ownTrips));
    await transaction.update(ratings).set({ comment: null }).where(eq(ratings.passengerId, userId));
    await transaction
      .update(tickets)
      .set({ message: '', replies: [], status: 'closed' })
      .where(eq(tickets.passengerId, userId));
  });
}
