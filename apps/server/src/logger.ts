import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Database errors quote parameters and row values, which are health data, so those are omitted. */
function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { name: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof DatabaseError) {
    const { code, table, column, constraint, severity } = error;
    // A FATAL error concerns the connection, not a row.
    const message = severity === 'FATAL' ? error.message : undefined;
    return { name: 'DatabaseError', code, table, column, constraint, message };
  }
  if (error instanceof Error) {
    return { name: error.name, message: error.message, stack: error.stack };
  }
  return { name: typeof error };
}

/** Writes JSON lines. Log an exception as `{ error }`, so that it is serialized without user data. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: serializeError } }, destination);
}
