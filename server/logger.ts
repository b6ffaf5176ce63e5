import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Drizzle quotes a failed query's parameters, and PostgreSQL's `detail` its row: both can hold personal data. */
function describeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { type: typeof cause };
  return { type: cause.name, code: 'code' in cause ? cause.code : undefined, stack: cause.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
