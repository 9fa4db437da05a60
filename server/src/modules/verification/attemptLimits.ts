import type { ProblemCode } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import { getOnlyRow } from '../../database/connection';
import {
  defineStatement,
  type Placeholders,
  ASYNCHRONOUS_COMMIT,
} from '../../database/statements';
import { ProblemError } from '../../http/problems';
import { computeKeyedHash } from '../../keyedHash';
import type { ServerContext } from '../../ServerContext';
import { attemptCounters } from './tables';

export interface AttemptLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
  /** Defaults to `too_many_requests`. */
  problemCode?: ProblemCode;
}

function computeCounterKey(
  { config }: ServerContext,
  limit: AttemptLimit,
  subject: string,
): string {
  return computeKeyedHash(config.SECRET_KEY, ['counter', limit.name, subject]);
}

const { attemptCount, expiresAt } = attemptCounters;
const IS_WINDOW_OPEN = sql`${expiresAt} > now() and ${attemptCount} > 0`;

const countAttempt = defineStatement(
  (executor, values: Placeholders<AttemptLimit & { key: string }>) =>
    executor
      .insert(attemptCounters)
      .values({
        key: values.key,
        attemptCount: 1,
        expiresAt: addSecondsToNow(values.windowSeconds),
      })
      .onConflictDoUpdate({
        target: attemptCounters.key,
        set: {
          attemptCount: sql`case when ${IS_WINDOW_OPEN} then ${attemptCount} + 1 else 1 end`,
          expiresAt: sql`case when ${IS_WINDOW_OPEN} then ${expiresAt} else excluded.expires_at end`,
        },
        setWhere: sql`${expiresAt} <= now() or ${attemptCount} < ${values.maxAttempts}`,
      })
      .returning({ commitMode: sql.raw(ASYNCHRONOUS_COMMIT) }),
);

/** Counts an attempt by `subject`, and throws a ProblemError past `limit`. */
export async function consumeAttempt(
  context: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const key = computeCounterKey(context, limit, subject);
  const countedRows = await countAttempt(context.database, { ...limit, key });
  if (countedRows.length > 0) {
    return;
  }
  const retryDelay = getOnlyRow(
    await context.database
      .select({
        retryAfterSeconds: sql<number>`greatest(1, round(extract(epoch from max(${expiresAt}) - now())))::int`,
      })
      .from(attemptCounters)
      .where(eq(attemptCounters.key, key)),
  );
  throw new ProblemError(
    limit.problemCode ?? 'too_many_requests',
    `limit=${limit.name} allows maxAttempts=${limit.maxAttempts} in windowSeconds=${limit.windowSeconds}`,
    retryDelay,
  );
}

/** Takes back one attempt that consumeAttempt counted. */
async function releaseAttempt(
  context: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await context.database
    .update(attemptCounters)
    .set({ attemptCount: sql`${attemptCount} - 1` })
    .where(eq(attemptCounters.key, computeCounterKey(context, limit, subject)));
}

/** Runs `operation` as one attempt, which does not count when it fails. */
export async function runWithinLimit<Result>(
  context: ServerContext,
  limit: AttemptLimit,
  subject: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(context, limit, subject);
  try {
    return await operation();
  } catch (error) {
    await releaseAttempt(context, limit, subject);
    throw error;
  }
}

export async function resetAttempts(
  context: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await context.database
    .delete(attemptCounters)
    .where(eq(attemptCounters.key, computeCounterKey(context, limit, subject)));
}
