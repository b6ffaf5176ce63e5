import { desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { RULES } from '@shared/rules';

import { invalidInput } from '../refusal';

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

interface PageQuery {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

const cursorParts = z.tuple([z.string().regex(/^\d{1,13}$/), z.guid()]);

function olderThan(cursor: string, time: PgColumn, id: PgColumn): SQL {
  const parts = cursorParts.safeParse(cursor.split('_')).data;
  if (!parts) {
    throw invalidInput('cursor', {
      en: "Use a previous page's nextCursor.",
      es: 'Usa el nextCursor de una página anterior.',
    });
  }
  return sql`(${time}, ${id}) < (${new Date(Number(parts[0])).toISOString()}::timestamptz, ${parts[1]}::uuid)`;
}

/** One page, newest first. The cursor names the last row seen, so rows added since cause no repeat or gap. */
export async function readPage<Row>(
  { cursor, limit = RULES.historyPageSize }: PageRequest,
  order: { time: PgColumn; id: PgColumn; of: (row: Row) => [Date, string] },
  select: (query: PageQuery) => Promise<Row[]>,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const rows = await select({
    where: cursor ? olderThan(cursor, order.time, order.id) : undefined,
    orderBy: [desc(order.time), desc(order.id)],
    limit: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const key = last && order.of(last);
  return { rows: rows.slice(0, limit), nextCursor: key ? `${key[0].getTime()}_${key[1]}` : null };
}
