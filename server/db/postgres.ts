import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Logger } from '../logger';
import { StartupError } from '../startupError';
import { type Database, DRIZZLE_OPTIONS, MIGRATIONS } from './database';

const POOL_OPTIONS = {
  max: 10,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  // Frees the locks of a server whose machine has vanished.
  idle_in_transaction_session_timeout: 60_000,
};

/** PostgreSQL's codes for a broken connection, too many connections, and a server that is stopping or starting. */
const OUTAGE_CODE = /^(08|53300|57P0)/;
/** How Node and pg word a connection that is gone. */
const OUTAGE_WORDS = /ECONN|EPIPE|ETIMEDOUT|UNREACH|ENOTFOUND|EAI_AGAIN|connect/i;

/** Whether a query failed for want of the database, and not for a fault of its own. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { code = '', message } = error.cause as NodeJS.ErrnoException;
  return error.cause instanceof pg.DatabaseError ? OUTAGE_CODE.test(code) : OUTAGE_WORDS.test(`${code} ${message}`);
}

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
  const pool = new pg.Pool({ connectionString: url, ...POOL_OPTIONS });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Lost a database connection')));
  pool.on('error', () => undefined);
  await migrateAlone(pool).catch((error: Error) => {
    const { message, code } = (error instanceof DrizzleQueryError ? error.cause : error) as NodeJS.ErrnoException;
    throw new StartupError(`The database in DATABASE_URL cannot be used: ${message || code}.`);
  });

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  // Kept, because `perConnection` ties its prepared queries to them.
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle's own never returns a connection on which BEGIN failed, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    const connection = connections.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    connections.set(client, connection);
    return connection.transaction(work, config).finally(() => client.release());
  };
  return { db, close: () => pool.end() };
}
