import { sql } from 'drizzle-orm';

import type { Pose } from '@shared/geo';
import { RULES } from '@shared/rules';

import { addSeconds } from '../../clock';
import { driverPositions } from '../../db/schema/fleet';
import { inBatches } from '../batches';
import type { Context } from '../context';

type Report = Pose & { online: boolean };

export interface Positions {
  /** Resolves once the report is committed. */
  report(driverId: string, report: Report): Promise<void>;
}

/** A taxi whose last report is older than this is neither shown nor offered a trip. */
export function freshSince(now: Date): Date {
  return addSeconds(now, -RULES.positionFreshSec);
}

export function createPositions({ db, clock }: Context): Positions {
  const upsert = db
    .insert(driverPositions)
    .select(
      // In key order, so that two processes' batches cannot deadlock.
      sql`select id, online, lat, lng, heading, ${sql.placeholder('now')}::timestamptz
        from json_to_recordset(${sql.placeholder('reports')}::text::json)
          as report(id uuid, online boolean, lat float8, lng float8, heading float8)
        order by id`,
    )
    .onConflictDoUpdate({
      target: driverPositions.driverId,
      set: {
        online: sql`excluded.online`,
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
        heading: sql`excluded.heading`,
        updatedAt: sql`excluded.updated_at`,
      },
    })
    .prepare('store_positions');

  const store = inBatches(async (reports: (Report & { id: string })[]) => {
    const latest = new Map(reports.map((report) => [report.id, report]));
    await upsert.execute({ now: clock.now(), reports: JSON.stringify([...latest.values()]) });
  });

  return { report: (id, report) => store({ id, ...report }) };
}
