import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

/** SQLSTATE class whose messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function getRedactedMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    return `query failed: ${error.query}`;
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return 'data exception';
  }
  return error.message;
}

/**
 * Copies an allow-list of fields. The messages, stack headers and `detail` of
 * database errors hold parameter values, such as phone numbers.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    message: getRedactedMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
