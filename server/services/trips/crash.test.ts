import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { drivingApi } from '@shared/contract/driving';
import { tripsApi } from '@shared/contract/trips';

import { createDatabase, freePort } from '../../../demo/testing/postgres';
import { book, remoteJourney, rideTo } from '../../../demo/testing/rides';
import { startServerProcess } from '../../../demo/testing/serverProcess';
import { HAS_POSTGRES } from '../../../demo/testing/testServer';
import { openPostgres } from '../../db/postgres';
import { trips } from '../../db/schema/trips';
import { createLogger } from '../../logger';

it.skipIf(!HAS_POSTGRES)(
  'kill -9 in any status loses nothing, and the 90 s deadline still fires',
  { timeout: 180_000 },
  async ({ onTestFinished }) => {
    const options = { databaseUrl: await createDatabase(process.env.TEST_POSTGRES_URL!), port: await freePort() };
    const frozenAt = Date.now();
    await using first = await startServerProcess({ ...options, frozenAt });
    const statuses = ['requested', 'accepted', 'arriving', 'in_progress', 'completed', 'cancelled'] as const;
    const rides = await Promise.all(statuses.map((status) => rideTo(first, status, { booking: remoteJourney() })));
    const lonely = await first.addPassenger();
    const unanswered = await book(lonely, {}, 'key');
    await first.kill();

    await using second = await startServerProcess({ ...options, frozenAt: frozenAt + 10_000 });
    expect(await Promise.all(rides.map(({ read }) => read()))).toEqual(rides.map(({ trip }) => trip));
    expect(await book(lonely, {}, 'key')).toEqual(unanswered);
    const steps = [drivingApi.accept, drivingApi.arrive, drivingApi.start];
    for (const [index, { driver, params }] of rides.slice(0, 4).entries()) {
      for (const step of steps.slice(index)) await driver.call(step, { params });
      expect(await driver.call(drivingApi.complete, { params, body: {} })).toMatchObject({ amountDue: '18.00' });
    }
    await second.kill();

    await using third = await startServerProcess({ ...options, frozenAt: frozenAt + 90_000 });
    // Watched in the database, because a request would end the search by itself.
    const { db, close } = await openPostgres(options.databaseUrl, createLogger('error'));
    onTestFinished(close);
    const stored = () => db.select({ status: trips.status }).from(trips).where(eq(trips.id, unanswered.id));
    await expect.poll(stored, { timeout: 30_000 }).toEqual([{ status: 'no_driver' }]);
    expect(await third.admin.call(tripsApi.listForOffice, { query: { live: 'true' } })).toMatchObject({ trips: [] });
  },
);
