import { and, asc, eq, inArray, lte, sql } from 'drizzle-orm';

import type { CheckoutReport } from '@shared/contract/checkoutProvider';

import { addSeconds } from '../../clock';
import { checkoutIsOpen, type CheckoutRow, checkouts } from '../../db/schema/payments';
import type { CheckoutProvider } from '../../providers/checkout';
import type { Context } from '../context';
import { recordId } from '../ids';
import { lockTrip } from '../trips/tripStore';
import { readCheckout, recordReport, withdrawCheckout } from './ledger';

/** The pause before asking again grows with a checkout's idle time, between these. */
export const FOLLOW_UP_SEC = { first: 5, slowest: 60 };
export const ABANDONED_AFTER_SEC = 3600;
const AT_ONCE = 25;

/** Finishes what a lost webhook, a crash or a provider's outage left undone. */
export interface FollowUps {
  /** Looks a checkout up, voids it or refunds it, as its status asks. A failure is left for the next round. */
  run(checkout: CheckoutRow): Promise<void>;
  runDue(): Promise<void>;
  /** Puts an open checkout in the next round. */
  hasten(reference: string): Promise<void>;
}

export function createFollowUps({ db, clock, logger, checkout: provider }: Context): FollowUps {
  const isAbandoned = ({ status, activeAt }: CheckoutRow): boolean =>
    status === 'open' && addSeconds(activeAt, ABANDONED_AFTER_SEC) <= clock.now();

  const giveUp = ({ id, tripId }: CheckoutRow): Promise<CheckoutRow | undefined> =>
    db.transaction(async (transaction) => {
      await lockTrip(transaction, tripId, clock.now());
      if (isAbandoned(await readCheckout(transaction, id))) return withdrawCheckout(transaction, tripId, clock.now());
      return undefined;
    });

  async function ask(card: CheckoutProvider, checkout: CheckoutRow): Promise<CheckoutReport | null> {
    const { id: reference, status, amount, currency } = checkout;
    if (status === 'refunding') return card.refund(reference);
    if (status === 'open') return card.lookUp(reference);
    // What the provider does not know cannot be charged.
    return (await card.void(reference)) ?? { reference, status: 'voided', amount, currency, url: '' };
  }

  async function run(seen: CheckoutRow): Promise<void> {
    if (!provider) return;
    try {
      const checkout = isAbandoned(seen) ? await giveUp(seen) : seen;
      const report = checkout && (await ask(provider, checkout));
      if (report) await recordReport(db, seen.tripId, report, clock.now());
    } catch (error) {
      logger.warn({ error, checkout: seen.id, status: seen.status }, 'Could not follow a checkout up');
    }
  }

  return {
    run,

    async runDue() {
      if (!provider) return;
      const now = clock.now();
      const due = db
        .select({ id: checkouts.id })
        .from(checkouts)
        .where(lte(checkouts.followUpAt, now))
        .orderBy(asc(checkouts.followUpAt))
        .limit(AT_ONCE)
        .for('update', { skipLocked: true });
      const at = sql`${now.toISOString()}::timestamptz`;
      const pause = sql`least(greatest((${at} - ${checkouts.activeAt}) / 4,
        make_interval(secs => ${FOLLOW_UP_SEC.first})), make_interval(secs => ${FOLLOW_UP_SEC.slowest}))`;
      // Moving the time on is the claim, so no lock is held while the provider answers.
      const claimed = await db
        .update(checkouts)
        .set({ followUpAt: sql`${at} + ${pause}` })
        .where(inArray(checkouts.id, due))
        .returning();
      await Promise.all(claimed.map(run));
    },

    async hasten(reference) {
      await db
        .update(checkouts)
        .set({ followUpAt: clock.now() })
        .where(and(eq(checkouts.id, recordId(reference)), checkoutIsOpen));
    },
  };
}
