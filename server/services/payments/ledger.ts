import { and, eq } from 'drizzle-orm';

import type { CheckoutReport } from '@shared/contract/checkoutProvider';
import { compareMoney, NO_CHARGE } from '@shared/fare';
import { isFareDue } from '@shared/tripRules';

import type { Db } from '../../db/database';
import { checkoutIsOpen, type CheckoutRow, checkouts, type CheckoutStatus } from '../../db/schema/payments';
import type { TripRow } from '../../db/schema/trips';
import { found } from '../../refusal';
import { recordId } from '../ids';
import { lockTrip, updateTrip } from '../trips/tripStore';

// A trip's lock also guards its checkouts: whatever changes either one holds it.

export const NOT_YET_PAID = { paymentStatus: 'pending', paymentRef: null } as const;

const UNFINISHED: readonly CheckoutStatus[] = ['open', 'voiding', 'refunding'];
const CHARGED: readonly CheckoutStatus[] = ['paid', 'refunding', 'refunded'];

export const isForAmount = (checkout: CheckoutRow, report: CheckoutReport): boolean =>
  checkout.currency === report.currency && compareMoney(checkout.amount, report.amount) === 0;

const movedTo = (status: CheckoutStatus, now: Date): Partial<CheckoutRow> => ({
  status,
  activeAt: now,
  followUpAt: UNFINISHED.includes(status) ? now : null,
});

export async function readCheckout(db: Db, reference: string): Promise<CheckoutRow> {
  const [checkout] = await db
    .select()
    .from(checkouts)
    .where(eq(checkouts.id, recordId(reference)));
  return found(checkout);
}

/** Marks the locked trip's open checkout, if it has one, to be voided at the provider. */
export async function withdrawCheckout(transaction: Db, tripId: string, now: Date): Promise<CheckoutRow | undefined> {
  const [withdrawn] = await transaction
    .update(checkouts)
    .set(movedTo('voiding', now))
    .where(and(eq(checkouts.tripId, tripId), checkoutIsOpen))
    .returning();
  return withdrawn;
}

/** Where a report takes a checkout. No order or repetition of reports leads back out of a charge. */
function statusAfter(checkout: CheckoutRow, report: CheckoutReport, trip: TripRow): CheckoutStatus {
  const { status } = checkout;
  if (CHARGED.includes(status)) return status === 'refunding' && report.status === 'refunded' ? 'refunded' : status;
  // Money was taken, even if we had given this checkout up: it either pays the trip or goes back.
  if (report.status === 'paid') return isFareDue(trip) && isForAmount(checkout, report) ? 'paid' : 'refunding';
  return UNFINISHED.includes(status) && report.status !== 'open' ? report.status : status;
}

/** Takes the provider's word on a checkout. This is the only way that a trip becomes `paid` or `failed`. */
export function recordReport(db: Db, tripId: string, report: CheckoutReport, now: Date): Promise<CheckoutRow> {
  return db.transaction(async (transaction) => {
    const trip = await lockTrip(transaction, tripId, now);
    const checkout = await readCheckout(transaction, report.reference);
    const status = statusAfter(checkout, report, trip);
    if (status === checkout.status) return checkout;

    const changes = { ...movedTo(status, now), chargeId: report.chargeId ?? checkout.chargeId };
    await transaction.update(checkouts).set(changes).where(eq(checkouts.id, checkout.id));
    const paymentRef = changes.chargeId ?? checkout.id;
    if (status === 'paid') {
      await withdrawCheckout(transaction, trip.id, now);
      await updateTrip(transaction, trip.id, {
        paymentMethod: 'card',
        paymentStatus: 'paid',
        paymentRef,
        amountDue: NO_CHARGE,
      });
    } else if (checkout.status === 'open' && status !== 'voided') {
      await updateTrip(transaction, trip.id, { paymentStatus: 'failed', paymentRef });
    }
    return { ...checkout, ...changes };
  });
}
