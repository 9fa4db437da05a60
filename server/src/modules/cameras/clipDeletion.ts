import { eq, lt, type SQL } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { enqueueFileDeletion } from '../files/deletion';
import type { UserErasure } from '../users/hooks';
import { clips } from './tables';

export function getClipFileKey(clipId: string): string {
  return `clips/${clipId}.mp4`;
}

export async function deleteClips(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const rows = await transaction
    .delete(clips)
    .where(condition)
    .returning({ id: clips.id });
  await enqueueFileDeletion(
    transaction,
    rows.map(({ id }) => getClipFileKey(id)),
  );
}

export function deleteExpiredClips({ database }: ServerContext): Promise<void> {
  return runTransaction(database, transaction =>
    deleteClips(transaction, lt(clips.expiresAt, NOW)),
  );
}

export function deleteUserClips(
  transaction: Transaction,
  { userId }: UserErasure,
): Promise<void> {
  return deleteClips(transaction, eq(clips.userId, userId));
}
