import { HOUR_SECONDS, MAX_PHOTO_BYTES, uploadSchema } from '@domivo/domain';
import multipart from '@fastify/multipart';
import { eq, lt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { NOW } from '../../database/columns';
import { runTransaction } from '../../database/connection';
import { handleHook } from '../../database/hooks';
import { createFieldProblem, ProblemError } from '../../http/problems';
import { scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { userErasureHook } from '../users/hooks';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import { deleteUploads, storePhoto } from './service';
import { uploads } from './tables';

export const UPLOAD_LIMIT: AttemptLimit = {
  name: 'uploads_per_user',
  maxAttempts: 30,
  windowSeconds: HOUR_SECONDS,
};

async function readFilePart(
  request: FastifyRequest,
): Promise<Buffer | undefined> {
  try {
    return await (await request.file())?.toBuffer();
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? new ProblemError(
          'photo_too_large',
          `the file exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES}`,
        )
      : new ProblemError(
          'malformed_request',
          'the body is not complete multipart/form-data',
        );
  }
}

export const uploadsModule: ServerModule = {
  jobs: [
    scheduleJob('delete_expired_uploads', '45 * * * *', ({ database }) =>
      runTransaction(database, transaction =>
        deleteUploads(transaction, lt(uploads.expiresAt, NOW)),
      ),
    ),
  ],
  hooks: [
    handleHook(userErasureHook, (transaction, { userId }) =>
      deleteUploads(transaction, eq(uploads.userId, userId)),
    ),
  ],

  async registerRoutes(app, context) {
    await app.register(multipart, {
      limits: { fileSize: MAX_PHOTO_BYTES, fieldSize: 1024, parts: 10 },
    });

    app.post(
      '/uploads',
      {
        config: { access: 'user' },
        schema: {
          summary: 'Upload one photo as the file part of a multipart body',
          response: { 201: uploadSchema },
        },
      },
      async (request, reply) => {
        const { userId } = request.principal;
        await consumeAttempt(context, UPLOAD_LIMIT, userId);
        const content = await readFilePart(request);
        if (!content) {
          throw createFieldProblem([{ field: 'file', code: 'required' }]);
        }
        return reply.code(201).send(await storePhoto(context, userId, content));
      },
    );
  },
};
