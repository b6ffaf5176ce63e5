import type { Trip } from './contract/trips';
import { isCharge } from './fare';
import { RULES } from './rules';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The ride is over and its fare is not yet paid. A cancellation fee is not a fare. */
export function isFareDue(trip: Pick<Trip, 'status' | 'amountDue'>): boolean {
  return trip.status === 'completed' && isCharge(trip.amountDue);
}

/** A completed card trip blocks new bookings until it is paid or switched to cash. */
export function blocksBooking(trip: Pick<Trip, 'status' | 'paymentMethod' | 'amountDue'>): boolean {
  return isFareDue(trip) && trip.paymentMethod === 'card';
}

export function isRatingOpen(completedAt: Date, now: Date): boolean {
  return now.getTime() - completedAt.getTime() <= RULES.ratingDays * DAY_MS;
}
