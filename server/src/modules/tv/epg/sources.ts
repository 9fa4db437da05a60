import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { DecodeStream } from 'encoding-sniffer';
import { EpgError } from './EpgError';

/** Bounds both an upload's bytes and a file's characters after decompression. */
export const MAX_GUIDE_SIZE = 2 ** 30;
const DOWNLOAD_TIMEOUT_MS = 600_000;
/** No XML document starts with this control character. */
const GZIP_FIRST_BYTE = 0x1f;

export type ByteChunks = AsyncIterableIterator<Uint8Array>;

export async function* downloadGuide(
  url: string | undefined,
  signal?: AbortSignal,
): ByteChunks {
  if (!url) {
    throw new EpgError('url_not_configured');
  }
  const timeoutSignal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, {
    signal: AbortSignal.any([signal ?? timeoutSignal, timeoutSignal]),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new EpgError('unreadable');
  }
  yield* response.body ?? [];
}

/** Yields the text of a plain or gzipped XML file, in its declared encoding. */
export async function* readGuideText(
  chunks: ByteChunks,
): AsyncGenerator<string> {
  try {
    const { value: firstChunk = new Uint8Array() } = await chunks.next();
    async function* readAllChunks(): ByteChunks {
      yield firstChunk;
      yield* chunks;
    }
    const decoder = new DecodeStream({ defaultEncoding: 'utf-8' });
    // A failure of any stage destroys `decoder`, whose iteration then throws.
    const bytes =
      firstChunk[0] === GZIP_FIRST_BYTE
        ? pipeline(readAllChunks(), createGunzip(), () => {})
        : readAllChunks();
    pipeline(bytes, decoder, () => {});
    let characterCount = 0;
    for await (const text of decoder) {
      characterCount += text.length;
      if (characterCount > MAX_GUIDE_SIZE) {
        throw new EpgError('too_large');
      }
      yield text;
    }
  } catch (error) {
    const isTruncated = (error as NodeJS.ErrnoException).code === 'Z_BUF_ERROR';
    throw error instanceof EpgError
      ? error
      : new EpgError(isTruncated ? 'truncated' : 'unreadable');
  } finally {
    await chunks.return?.();
  }
}
