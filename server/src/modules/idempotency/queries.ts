import { DAY_SECONDS } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { batchCalls, matchAnyId } from '../../database/batchedCalls';
import { addSecondsToNow } from '../../database/columns';
import type { Database } from '../../database/connection';
import { idempotencyKeys } from './tables';

const KEY_TTL_SECONDS = DAY_SECONDS;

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

function serializeClaim({ userId, key, requestHash }: KeyClaim): string {
  return `${userId} ${requestHash} ${key}`;
}

export function prepareIdempotencyQueries(
  database: Database,
): IdempotencyQueries {
  const isClaimedKey = and(
    eq(idempotencyKeys.userId, sql.placeholder('userId')),
    eq(idempotencyKeys.key, sql.placeholder('key')),
  );
  // The select list follows the order of the table's columns. The sort order
  // keeps two batches that have the same keys from deadlocking.
  const insertQuery = database
    .insert(idempotencyKeys)
    .select(
      sql`select *, null, null, now(), ${addSecondsToNow(KEY_TTL_SECONDS)}
        from json_to_recordset(${sql.placeholder('claims')})
          as claim("userId" uuid, key text, "requestHash" text)
        order by "userId", key`,
    )
    .onConflictDoNothing()
    .returning({
      userId: idempotencyKeys.userId,
      key: idempotencyKeys.key,
      requestHash: idempotencyKeys.requestHash,
    })
    .prepare('insert_idempotency_keys');
  const selectQuery = database
    .select()
    .from(idempotencyKeys)
    .where(isClaimedKey)
    .prepare('select_idempotency_key');
  const updateQuery = database
    .update(idempotencyKeys)
    .set({
      responseStatus: sql`response.status`,
      responseBody: sql`response.body`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('responses')})
        as response("userId" uuid, key text, status integer, body text)`,
    )
    .where(
      and(
        matchAnyId(idempotencyKeys.userId, sql.placeholder('userIds')),
        eq(idempotencyKeys.userId, sql`response."userId"`),
        eq(idempotencyKeys.key, sql`response.key`),
      ),
    )
    .prepare('update_idempotency_keys');
  const storeClaimResponse = batchCalls(
    async (responses: readonly (KeyClaim & StoredResponse)[]) => {
      await updateQuery.execute({
        responses: JSON.stringify(responses),
        userIds: responses.map(response => response.userId),
      });
      return responses;
    },
  );
  const deleteQuery = database
    .delete(idempotencyKeys)
    .where(isClaimedKey)
    .prepare('delete_idempotency_key');

  return {
    insertKey: batchCalls(async claims => {
      const rows = await insertQuery.execute({
        claims: JSON.stringify(claims),
      });
      const insertedClaims = new Set(rows.map(serializeClaim));
      // Of equal claims in one batch, only the first owns the key.
      return claims.map(claim => insertedClaims.delete(serializeClaim(claim)));
    }),
    findKey: async claim => (await selectQuery.execute(claim))[0],
    storeResponse: (claim, response) =>
      storeClaimResponse({ ...claim, ...response }),
    deleteKey: claim => deleteQuery.execute(claim),
  };
}
