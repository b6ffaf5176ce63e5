import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Logger } from '../logger';
import { type Database, DRIZZLE_OPTIONS, MIGRATIONS } from './database';

const CONNECT_TIMEOUT_MS = 5000;

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, MIGRATIONS);
  } finally {
    client.release(true);
  }
}

export async function openPostgres(url: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Lost a database connection')));
  pool.on('error', () => undefined);
  await migrateAlone(pool);
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
