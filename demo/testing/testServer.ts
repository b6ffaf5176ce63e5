import { addSeconds, type Clock } from '../../server/clock';
import type { Db } from '../../server/db/database';
import { openPglite } from '../../server/db/pglite';
import { openPostgres } from '../../server/db/postgres';
import { listen } from '../../server/listen';
import { createLogger } from '../../server/logger';
import { type DemoContext, serveDemo } from '../demoServer';
import { straightLineCity } from '../straightLineCity';
import { type Actors, actorsAt } from './actors';
import { createDatabase } from './postgres';

export const ADMIN_TOKEN = 'test-admin-token-of-the-length-production-needs';

/** Race and crash tests run only when this is true. */
export const HAS_POSTGRES = Boolean(process.env.TEST_POSTGRES_URL);

export interface TestServer extends Actors {
  url: string;
  db: Db;
  /** Pass it to a second server to share this one's PostgreSQL database. */
  databaseUrl: string | undefined;
  clock: Clock;
  /** Moves the clock, then does whatever has fallen due. */
  advance(seconds: number): Promise<void>;
  close(): Promise<void>;
  [Symbol.asyncDispose](): Promise<void>;
}

export type TestServerOptions = Partial<DemoContext> & { databaseUrl?: string; ticking?: boolean };

/** The real server on its own empty database. Its clock stands still until advanced, unless `ticking`. */
export async function startTestServer({ ticking, ...options }: TestServerOptions = {}): Promise<TestServer> {
  const startedAt = new Date();
  let skippedSec = 0;
  const clock = options.clock ?? { now: () => addSeconds(ticking ? new Date() : startedAt, skippedSec) };
  const logger = options.logger ?? createLogger('error');

  const postgresUrl = process.env.TEST_POSTGRES_URL;
  const databaseUrl = options.databaseUrl ?? (postgresUrl ? await createDatabase(postgresUrl) : undefined);
  const database = databaseUrl ? await openPostgres(databaseUrl, logger) : await openPglite({});
  const listener = await listen('127.0.0.1', 0);
  const { url } = listener;
  const { db } = database;
  const defaults = { db, clock, logger, city: straightLineCity, adminToken: ADMIN_TOKEN, publicUrl: url };
  const chores = await serveDemo(listener, { ...defaults, ...options });

  const close = async (): Promise<void> => {
    await chores.stop();
    await listener.close();
    await database.close();
  };
  return {
    ...actorsAt(url, ADMIN_TOKEN),
    url,
    db,
    databaseUrl,
    clock,
    async advance(seconds) {
      skippedSec += seconds;
      await chores.runAll();
    },
    close,
    [Symbol.asyncDispose]: close,
  };
}
