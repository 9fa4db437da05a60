import { toCamelCase } from 'drizzle-orm/casing';
import pg from 'pg';
import { createFieldProblem, ProblemError } from '../../http/problems';

/** By SQLSTATE: the code for a submitted field, and the code without one. */
const VIOLATION_CODES = {
  '23503': ['invalid_value', 'record_in_use'],
  '23505': ['already_exists', 'already_exists'],
  '23514': ['invalid_value', 'validation_failed'],
} as const;

function isViolationState(
  sqlState: string | undefined,
): sqlState is keyof typeof VIOLATION_CODES {
  return sqlState !== undefined && sqlState in VIOLATION_CODES;
}

/**
 * Converts a constraint violation into a refusal, which names the last column
 * of the constraint that is a field of `body`. Returns any other error as is.
 */
export function convertViolation(error: unknown, body: unknown): unknown {
  const cause = error instanceof Error ? error.cause : undefined;
  if (!(cause instanceof pg.DatabaseError) || !isViolationState(cause.code)) {
    return error;
  }
  const [code, problemCode] = VIOLATION_CODES[cause.code];
  // In every locale, `detail` holds "(complex_id, address)=(values)".
  const keyColumns = /\((.+?)\)=\(/.exec(cause.detail ?? '')?.[1];
  const field = keyColumns
    ?.match(/\w+/g)
    ?.map(toCamelCase)
    .findLast(name => Object.hasOwn(body ?? {}, name));
  return field
    ? createFieldProblem([{ field, code }])
    : new ProblemError(
        problemCode,
        `the change violates constraint=${cause.constraint}`,
      );
}
