import { DAY_SECONDS, idSchema, type Upload } from '@domivo/domain';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { Config } from '../../config';
import { addSecondsToNow, NOW } from '../../database/columns';
import { getOnlyRow, type Transaction } from '../../database/connection';
import { createFieldProblem } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { enqueueFileDeletion } from '../files/deletion';
import { createSignedFileUrl } from '../files/signedUrls';
import { encodePhoto } from './photoEncoding';
import { uploads } from './tables';

const UNATTACHED_TTL_SECONDS = DAY_SECONDS;

function getPhotoKey(uploadId: string): string {
  return `photos/${uploadId}.jpg`;
}

export function createPhotoUrls(config: Config, uploadIds: string[]): string[] {
  return uploadIds.map(id => createSignedFileUrl(config, getPhotoKey(id)));
}

export async function storePhoto(
  { config, database, fileStorage }: ServerContext,
  userId: string,
  content: Buffer,
): Promise<Upload> {
  const photo = await encodePhoto(content);
  // The row comes first, so a crash leaves no file that expiry would miss.
  const { id } = getOnlyRow(
    await database
      .insert(uploads)
      .values({ userId, expiresAt: addSecondsToNow(UNATTACHED_TTL_SECONDS) })
      .returning(),
  );
  const key = getPhotoKey(id);
  await fileStorage.writeFile(key, photo);
  return { id, url: createSignedFileUrl(config, key, UNATTACHED_TTL_SECONDS) };
}

/**
 * Makes the uploads permanent and returns their ids. Each of `photoUrls` must
 * be an unattached, unexpired upload of `userId`.
 */
export async function attachPhotos(
  transaction: Transaction,
  userId: string,
  photoUrls: string[],
): Promise<string[]> {
  if (photoUrls.length === 0) {
    return [];
  }
  const uploadIds = photoUrls.flatMap(
    url =>
      idSchema.safeParse(/\/photos\/(.{36})\.jpg/.exec(url)?.[1]).data ?? [],
  );
  const { rowCount } = await transaction
    .update(uploads)
    .set({ expiresAt: null })
    .where(
      and(
        inArray(uploads.id, uploadIds),
        eq(uploads.userId, userId),
        gt(uploads.expiresAt, NOW),
      ),
    );
  if (rowCount !== photoUrls.length) {
    throw createFieldProblem([{ field: 'photoUrls', code: 'photo_expired' }]);
  }
  return uploadIds;
}

/** Deletes the uploads that match `condition`, and then their files. */
export async function deleteUploads(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const rows = await transaction.delete(uploads).where(condition).returning();
  await enqueueFileDeletion(
    transaction,
    rows.map(({ id }) => getPhotoKey(id)),
  );
}
