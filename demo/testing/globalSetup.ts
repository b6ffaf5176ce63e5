import { findPostgres, startPostgres } from './postgres';

/** Starts one PostgreSQL for a whole test run. Without it the tests use PGlite, which cannot show a race. */
export default async function globalSetup(): Promise<() => Promise<void>> {
  if (!findPostgres() && !process.env.CI) {
    console.warn('\n*** SKIPPING the race and crash tests: PostgreSQL is not installed. The rest run on PGlite. ***\n');
    return async () => undefined;
  }
  const postgres = await startPostgres(['fsync=off', 'max_connections=300']);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
