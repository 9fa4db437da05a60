import type { Downloads } from '../../src/platform/Downloads';
import { API_PATH } from './paths';

const openCache = (): Promise<Cache> => caches.open('downloads');

/** Keeps the files in Cache Storage, so that they outlast a reload. */
export const browserDownloads: Downloads = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    // The server sends no CORS headers, so the preview's proxy fetches the file.
    const { pathname, search } = new URL(url);
    const pathPrefix = pathname.startsWith(API_PATH) ? '' : API_PATH;
    const { status, body } = await window.fetch(
      pathPrefix + pathname + search,
      {
        headers,
        signal,
      },
    );
    if (status !== 200 || !body) {
      throw new Error(
        `download of fileName=${fileName} returned status=${status}`,
      );
    }
    let receivedByteCount = 0;
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedByteCount += chunk.length;
        onProgress(receivedByteCount);
        controller.enqueue(chunk);
      },
    });
    const cache = await openCache();
    await cache.put(
      `/${fileName}`,
      new Response(body.pipeThrough(byteCounter)),
    );
  },
  async findFile(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    const blob = await response?.blob();
    return blob
      ? { uri: URL.createObjectURL(blob), byteCount: blob.size }
      : null;
  },
  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
};
