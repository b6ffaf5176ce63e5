import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { addSeconds, secondsUntil } from '../../clock';
import type { Db } from '../../db/database';
import { smsCounts } from '../../db/schema/accounts';
import { found } from '../../refusal';
import { tooManyCodes } from './refusals';

/** Messages an hour. Zero lifts a cap. */
export interface SmsCaps {
  number: number;
  address: number;
  total: number;
}

export const DEFAULT_SMS_CAPS: SmsCaps = { number: 10, address: 30, total: 1000 };

const WINDOW_SEC = 60 * 60;

/** Counts one message against `key`. Past the cap it throws, and the transaction's other counts are undone with it. */
export async function countSms(transaction: Db, key: string, cap: number, now: Date): Promise<void> {
  if (cap === 0) return;
  await transaction.delete(smsCounts).where(and(eq(smsCounts.key, key), lte(smsCounts.resetAt, now)));
  const [row] = await transaction
    .insert(smsCounts)
    .values({ key, sent: 1, resetAt: addSeconds(now, WINDOW_SEC) })
    .onConflictDoUpdate({ target: smsCounts.key, set: { sent: sql`${smsCounts.sent} + 1` } })
    .returning();
  const { sent, resetAt } = found(row);
  if (sent > cap) throw tooManyCodes(secondsUntil(resetAt, now));
}

export async function uncountSms(handle: Db, key: string): Promise<void> {
  await handle
    .update(smsCounts)
    .set({ sent: sql`${smsCounts.sent} - 1` })
    .where(and(eq(smsCounts.key, key), gt(smsCounts.sent, 0)));
}

export async function clearSmsCount(handle: Db, key: string): Promise<void> {
  await handle.delete(smsCounts).where(eq(smsCounts.key, key));
}

export async function forgetSmsCounts(db: Db, endedBy: Date): Promise<void> {
  await db.delete(smsCounts).where(lte(smsCounts.resetAt, endedBy));
}
