import type { IncomingHttpHeaders } from 'node:http';

import type { CheckoutReport } from '@shared/contract/checkoutProvider';
import { paymentsApi, type ReturnTrail } from '@shared/contract/payments';
import { isFareDue } from '@shared/tripRules';

import { addSeconds } from '../../clock';
import { checkoutIsOpen, type CheckoutRow, checkouts } from '../../db/schema/payments';
import type { TripRow } from '../../db/schema/trips';
import { found } from '../../refusal';
import type { Context } from '../context';
import { cashOnly } from '../trips/refusals';
import { lockTrip, updateTrip } from '../trips/tripStore';
import { FOLLOW_UP_SEC } from './followUps';
import { isForAmount, NOT_YET_PAID, readCheckout, recordReport } from './ledger';
import { badSignature, notPayable, providerDown, wrongAmount } from './refusals';

export interface Cards {
  /** The address of the trip's one open checkout. */
  checkoutUrl(tripId: string, passengerId: string, trail: Required<ReturnTrail>): Promise<string>;
  requireAuthentic(body: Buffer, headers: IncomingHttpHeaders): void;
  hear(report: CheckoutReport): Promise<void>;
}

/** The checkout that we held as open may turn out to be closed, and then a second is needed. */
const TRIES = 2;

export function createCards({ db, clock, logger, publicUrl, checkout: provider }: Context): Cards {
  function reserve(tripId: string, passengerId: string): Promise<{ trip: TripRow; checkout: CheckoutRow }> {
    const now = clock.now();
    return db.transaction(async (transaction) => {
      const trip = await lockTrip(transaction, tripId, now, { passengerId });
      if (!isFareDue(trip)) throw notPayable(trip);
      if (!provider) throw cashOnly();
      const times = { activeAt: now, followUpAt: addSeconds(now, FOLLOW_UP_SEC.first) };
      const [checkout] = await transaction
        .insert(checkouts)
        .values({ tripId: trip.id, amount: trip.amountDue, currency: trip.currency, ...times })
        .onConflictDoUpdate({ target: checkouts.tripId, targetWhere: checkoutIsOpen, set: times })
        .returning();
      if (trip.paymentStatus === 'failed') await updateTrip(transaction, trip.id, NOT_YET_PAID);
      return { trip, checkout: found(checkout) };
    });
  }

  async function open(trip: TripRow, checkout: CheckoutRow, trail: Required<ReturnTrail>): Promise<CheckoutReport> {
    const { id, amount, currency } = checkout;
    const returnPath = paymentsApi.returnPage.path.replace(':reference', id);
    try {
      return await found(provider).open(id, {
        amount,
        currency,
        description: `${trip.pickup.label} – ${trip.drop.label}`,
        language: trail.language,
        returnUrl: `${publicUrl}${returnPath}?${new URLSearchParams(trail)}`,
      });
    } catch (error) {
      logger.warn({ error, checkout: id }, 'Could not open a checkout');
      throw providerDown();
    }
  }

  return {
    async checkoutUrl(tripId, passengerId, trail) {
      for (let tries = 0; tries < TRIES; tries += 1) {
        const { trip, checkout } = await reserve(tripId, passengerId);
        // Asked every time: the provider may have expired, charged or forgotten it since.
        const report = await open(trip, checkout, trail);
        const { status } = await recordReport(db, trip.id, report, clock.now());
        if (status === 'open' && isForAmount(checkout, report)) return report.url;
      }
      throw providerDown();
    },

    requireAuthentic(body, headers) {
      if (!found(provider).isAuthentic(body, headers)) throw badSignature();
    },

    async hear(report) {
      const checkout = await readCheckout(db, report.reference);
      if (!isForAmount(checkout, report)) throw wrongAmount();
      await recordReport(db, checkout.tripId, report, clock.now());
    },
  };
}
