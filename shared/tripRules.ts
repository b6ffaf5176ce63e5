import type { Trip } from './contract/trips';
import { isCharge } from './fare';
import { RULES } from './rules';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A completed card trip blocks new bookings until it is paid or switched to cash. */
export function blocksBooking(trip: Pick<Trip, 'status' | 'paymentMethod' | 'amountDue'>): boolean {
  return trip.status === 'completed' && trip.paymentMethod === 'card' && isCharge(trip.amountDue);
}

export function isRatingOpen(completedAt: Date, now: Date): boolean {
  return now.getTime() - completedAt.getTime() <= RULES.ratingDays * DAY_MS;
}
