import path from 'node:path';
import { z } from 'zod';
import { ProblemError, requireFound } from '../../http/problems';
import { handleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { deleteFileJob } from './deletion';
import { isSignatureValid } from './signedUrls';

const CONTENT_TYPES: Record<string, string | undefined> = {
  '.jpg': 'image/jpeg',
  '.mp4': 'video/mp4',
  '.png': 'image/png',
};

export const filesModule: ServerModule = {
  jobs: [
    handleJob(deleteFileJob, ({ fileStorage }, { key }) =>
      fileStorage.deleteFile(key),
    ),
  ],

  registerRoutes(app, { config, fileStorage }) {
    app.get(
      '/files/:directory/:name',
      {
        // Image views and downloaders send no token: the signature authorizes.
        config: { access: 'public' },
        schema: {
          summary: 'Download a stored file through its signed URL',
          params: z.object({ directory: z.string(), name: z.string() }),
          querystring: z.object({
            expires: z.coerce.number<number>().default(0),
            signature: z.string().default(''),
          }),
        },
      },
      async ({ params, query }, reply) => {
        const key = `${params.directory}/${params.name}`;
        if (!isSignatureValid(config, key, query)) {
          throw new ProblemError(
            'forbidden',
            'the signature is invalid or expired',
          );
        }
        const file = requireFound(await fileStorage.readFile(key), 'file', key);
        const maxAgeSeconds = Math.floor(query.expires - Date.now() / 1000);
        return reply
          .type(CONTENT_TYPES[path.extname(key)] ?? 'application/octet-stream')
          .header('content-length', file.byteCount)
          .header('cache-control', `private, max-age=${maxAgeSeconds}`)
          .send(file.stream);
      },
    );
  },
};
