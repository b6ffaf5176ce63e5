import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Drizzle quotes a failed query's parameters, and PostgreSQL's `detail` its row: both can hold personal data. */
function describeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { type: typeof cause };
  const code = 'code' in cause ? String(cause.code) : undefined;
  // PostgreSQL's data exceptions and JSON.parse quote the value at fault in their message.
  const quotesValue = code?.startsWith('22') || cause instanceof SyntaxError;
  return { type: cause.name, code, stack: quotesValue ? cause.stack?.replace(cause.message, '') : cause.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
