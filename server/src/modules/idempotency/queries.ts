import { and, eq, sql } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import type { Database } from '../../database/connection';
import { idempotencyKeys } from './tables';

const KEY_TTL_SECONDS = 24 * 60 * 60;

export type KeyClaim = Record<'userId' | 'key' | 'requestHash', string>;

export interface StoredResponse {
  status: number;
  body: string | null;
}

export interface IdempotencyQueries {
  /** Returns false when the user already has the key. */
  insertKey(claim: KeyClaim): Promise<boolean>;
  findKey(
    claim: KeyClaim,
  ): Promise<typeof idempotencyKeys.$inferSelect | undefined>;
  storeResponse(claim: KeyClaim, response: StoredResponse): Promise<unknown>;
  deleteKey(claim: KeyClaim): Promise<unknown>;
}

export function prepareIdempotencyQueries(
  database: Database,
): IdempotencyQueries {
  const userId = sql.placeholder('userId');
  const key = sql.placeholder('key');
  const isClaimedKey = and(
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.key, key),
  );
  const insertQuery = database
    .insert(idempotencyKeys)
    .values({
      userId,
      key,
      requestHash: sql.placeholder('requestHash'),
      expiresAt: addSecondsToNow(KEY_TTL_SECONDS),
    })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key');
  const selectQuery = database
    .select()
    .from(idempotencyKeys)
    .where(isClaimedKey)
    .prepare('select_idempotency_key');
  const updateQuery = database
    .update(idempotencyKeys)
    .set({
      responseStatus: sql`${sql.placeholder('status')}`,
      responseBody: sql`${sql.placeholder('body')}`,
    })
    .where(isClaimedKey)
    .prepare('update_idempotency_key');
  const deleteQuery = database
    .delete(idempotencyKeys)
    .where(isClaimedKey)
    .prepare('delete_idempotency_key');

  return {
    insertKey: async claim => (await insertQuery.execute(claim)).rowCount === 1,
    findKey: async claim => (await selectQuery.execute(claim))[0],
    storeResponse: (claim, response) =>
      updateQuery.execute({ ...claim, ...response }),
    deleteKey: claim => deleteQuery.execute(claim),
  };
}
