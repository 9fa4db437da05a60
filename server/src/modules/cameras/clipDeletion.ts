import { eq, lt, type SQL } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import { NOW } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import type { ServerContext } from '../../ServerContext';
import { enqueueFileDeletion } from '../files/deletion';
import type { UserErasure } from '../users/hooks';
import { clips } from './tables';

export function getClipFileKey(clipId: string): string {
  return `clips/${clipId}.mp4`;
}

/** Returns a function that deletes the matching clips with their files. */
function defineClipDeletion<Values extends object>(
  matchClips: (values: Placeholders<Values>) => SQL,
): (transaction: Transaction, values: Values) => Promise<void> {
  const deleteRows = defineStatement((executor, values: Placeholders<Values>) =>
    executor
      .delete(clips)
      .where(matchClips(values))
      .returning({ id: clips.id }),
  );
  return async (transaction, values) => {
    const rows = await deleteRows(transaction, values);
    await enqueueFileDeletion(
      transaction,
      rows.map(({ id }) => getClipFileKey(id)),
    );
  };
}

export const deleteCameraClips = defineClipDeletion<{ cameraIds: string[] }>(
  ({ cameraIds }) => matchAnyId(clips.cameraId, cameraIds),
);

export const deleteUserClips = defineClipDeletion<Pick<UserErasure, 'userId'>>(
  ({ userId }) => eq(clips.userId, userId),
);

const deleteClipsByExpiry = defineClipDeletion(() => lt(clips.expiresAt, NOW));

export function deleteExpiredClips({ database }: ServerContext): Promise<void> {
  return runTransaction(database, transaction =>
    deleteClipsByExpiry(transaction, {}),
  );
}
