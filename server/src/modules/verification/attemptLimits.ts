import type { ProblemCode } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import { type Executor, getOnlyRow } from '../../database/connection';
import {
  ASYNCHRONOUS_COMMIT,
  defineSqlStatement,
  type Placeholders,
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

/** Returns the keys that were below their limits. `limits` is an object by key. */
const countAttempts = defineSqlStatement(
  ({
    limits,
    isDurable,
  }: Placeholders<{ limits: object; isDurable: boolean }>) => sql<{
    key: string;
  }>`
    insert into ${attemptCounters} (key, attempt_count, expires_at)
    select key, 1, ${addSecondsToNow(sql`(value -> 'windowSeconds')::float8`)}
    from jsonb_each(${limits})
    on conflict (key) do update set
      attempt_count = case when ${IS_WINDOW_OPEN} then ${attemptCount} + 1 else 1 end,
      expires_at = case when ${IS_WINDOW_OPEN} then ${expiresAt} else excluded.expires_at end
    where ${expiresAt} <= now()
      or ${attemptCount} < (${limits}::jsonb -> excluded.key -> 'maxAttempts')::bigint
    returning key, case when not ${isDurable} then ${sql.raw(ASYNCHRONOUS_COMMIT)} end`,
);

/**
 * Counts an attempt for each limit and its subject, and throws a ProblemError past
 * the first exceeded one. In a transaction, a rollback takes the attempts back.
 */
export async function consumeAttempts(
  context: ServerContext,
  executor: Executor,
  attempts: [limit: AttemptLimit, subject: string][],
): Promise<void> {
  const entries = attempts.map(
    ([limit, subject]) =>
      [computeCounterKey(context, limit, subject), limit] as const,
  );
  const { rows } = await countAttempts(executor, {
    limits: Object.fromEntries(entries),
    isDurable: executor !== context.database,
  });
  const exceededEntry = entries.find(
    ([key]) => !rows.some(row => row.key === key),
  );
  if (!exceededEntry) {
    return;
  }
  const [exceededKey, limit] = exceededEntry;
  const retryDelay = getOnlyRow(
    await executor
      .select({
        retryAfterSeconds: sql<number>`greatest(1, round(extract(epoch from max(${expiresAt}) - now())))::int`,
      })
      .from(attemptCounters)
      .where(eq(attemptCounters.key, exceededKey)),
  );
  throw new ProblemError(
    limit.problemCode ?? 'too_many_requests',
    `limit=${limit.name} allows maxAttempts=${limit.maxAttempts} in windowSeconds=${limit.windowSeconds}`,
    retryDelay,
  );
}

/** Counts an attempt by `subject`, and throws a ProblemError past `limit`. */
export function consumeAttempt(
  context: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  return consumeAttempts(context, context.database, [[limit, subject]]);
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
