import { lt, sql } from 'drizzle-orm';

import { secondsUntil } from '../clock';
import { requestCounts } from '../db/schema/operations';
import { found, tooManyRequests } from '../refusal';
import type { Chore } from './chores';
import type { Context } from './context';
import { hashToken } from './tokens';

export interface RateLimits {
  /** Counts `cost` requests against `key`, and refuses them once it has had `perMinute` in this minute. */
  spend(key: string, cost: number, perMinute: number): Promise<void>;
  chore: Chore;
}

interface Tally {
  /** In all processes, as far as this one knows. */
  total: number;
  unshared: number;
}

const MINUTE_MS = 60_000;

/**
 * A process tells the database of a key's requests only when they add up to this part of its limit. So polling costs
 * no query, and each further process lets about this much more through.
 */
const SHARED_IN_STEPS_OF = 0.1;

export function createRateLimits({ db, clock }: Context): RateLimits {
  let minute = { endsAt: new Date(0), tallies: new Map<string, Tally>() };

  async function share(key: string, count: number, minuteEndsAt: Date): Promise<number> {
    const [row] = await db
      .insert(requestCounts)
      .values({ minuteEndsAt, keyHash: hashToken(key), total: count })
      .onConflictDoUpdate({
        target: [requestCounts.minuteEndsAt, requestCounts.keyHash],
        set: { total: sql`${requestCounts.total} + ${count}` },
      })
      .returning();
    return found(row).total;
  }

  return {
    async spend(key, cost, perMinute) {
      const now = clock.now();
      const endsAtMs = (Math.floor(now.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
      if (endsAtMs !== minute.endsAt.getTime()) minute = { endsAt: new Date(endsAtMs), tallies: new Map() };
      const { endsAt, tallies } = minute;
      const tally = tallies.get(key) ?? { total: 0, unshared: 0 };
      if (tally.total >= perMinute) throw tooManyRequests(secondsUntil(endsAt, now));

      tallies.set(key, tally);
      tally.total += cost;
      tally.unshared += cost;
      if (tally.unshared < perMinute * SHARED_IN_STEPS_OF) return;
      const sharing = share(key, tally.unshared, endsAt);
      tally.unshared = 0;
      tally.total = Math.max(await sharing, tally.total);
    },

    chore: {
      name: 'forget past request counts',
      everyMs: MINUTE_MS,
      async run() {
        await db.delete(requestCounts).where(lt(requestCounts.minuteEndsAt, clock.now()));
      },
    },
  };
}
