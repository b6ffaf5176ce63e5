import path from 'node:path';

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

import { PACKAGE_ROOT } from '../paths';

/** The database, or a transaction in it. Inside a transaction use only its own handle: the outer one would hang. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export const MIGRATIONS = { migrationsFolder: path.join(PACKAGE_ROOT, 'migrations') };
