import { openAsBlob } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { AwsV4Signer } from 'aws4fetch';
import { z } from 'zod';
import {
  baseUrlSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';
import { assertSuccess } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import {
  assertFileKey,
  deferStreamError,
  type FileStorage,
} from './FileStorage';

export const s3ConfigSchema = z.object({
  /** Without it, files are stored in FILE_STORAGE_DIRECTORY. */
  S3_BUCKET_URL: baseUrlSchema.optional(),
  S3_ACCESS_KEY_ID: nonEmptyStringSchema.optional(),
  S3_SECRET_ACCESS_KEY: nonEmptyStringSchema.optional(),
  S3_REGION: nonEmptyStringSchema.default('us-east-1'),
  S3_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
});

export type S3Config = z.output<typeof s3ConfigSchema>;

export const S3_VARIABLE_GROUP: (keyof S3Config)[] = [
  'S3_BUCKET_URL',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];

/** An upload's timeout grows by 1 s for each megabyte. */
const MIN_UPLOAD_BYTES_PER_MS = 1_000;

/** Returns null when S3_BUCKET_URL is not set. */
export function createS3Storage(config: S3Config): FileStorage | null {
  const {
    S3_BUCKET_URL: bucketUrl,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    S3_REGION: region,
  } = config;
  if (!bucketUrl || !accessKeyId || !secretAccessKey) {
    return null;
  }
  const signerOptions = { service: 's3', region, accessKeyId, secretAccessKey };

  /** The timeout ends at the response's headers, since a phone paces the body. */
  async function sendSignedRequest(
    method: string,
    key: string,
    body?: Blob,
  ): Promise<Response> {
    assertFileKey(key);
    const { url, headers } = await new AwsV4Signer({
      ...signerOptions,
      method,
      url: `${bucketUrl}/${key}`,
    }).sign();
    // Compression would make content-length differ from the file's size.
    headers.set('accept-encoding', 'identity');
    const timeoutMs =
      config.S3_TIMEOUT_MS +
      Math.floor((body?.size ?? 0) / MIN_UPLOAD_BYTES_PER_MS);
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await fetch(url, {
        method,
        headers,
        body,
        signal,
        // With other values, fetch keeps a copy of the whole body in memory.
        redirect: 'error',
        window: null,
      });
    } catch (error) {
      const { cause } = error as { cause?: NodeJS.ErrnoException };
      throw new IntegrationError(
        signal.aborted
          ? `S3 ${method} exceeded timeoutMs=${timeoutMs}`
          : `S3 ${method} failed with code=${cause?.code ?? 'unknown'}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  /** Resolves to undefined for a missing `key`. A missing bucket is an error. */
  async function requestObject(
    method: 'GET' | 'PUT' | 'DELETE',
    key: string,
    body?: Blob,
  ): Promise<Response | undefined> {
    const response = await sendSignedRequest(method, key, body);
    if (response.ok) {
      return response;
    }
    const errorCode = (await response.text()).match(/<Code>(\w+)</)?.[1];
    if (errorCode !== 'NoSuchKey') {
      assertSuccess(
        { operation: `S3 ${method}`, status: response.status },
        errorCode,
      );
    }
    return undefined;
  }

  async function putObject(key: string, body: Blob): Promise<number> {
    await requestObject('PUT', key, body);
    return body.size;
  }

  return {
    async writeFile(key, content) {
      if (Buffer.isBuffer(content)) {
        return putObject(key, new Blob([content]));
      }
      deferStreamError(content);
      // PutObject needs the length in advance, so a stream goes to disk first.
      const directory = await mkdtemp(path.join(tmpdir(), 'domivo-s3-'));
      try {
        const filePath = path.join(directory, 'content');
        await writeFile(filePath, content);
        return await putObject(key, await openAsBlob(filePath));
      } finally {
        await rm(directory, { recursive: true });
      }
    },

    async readFile(key) {
      const response = await requestObject('GET', key);
      return response?.body
        ? {
            stream: Readable.fromWeb(response.body),
            byteCount: Number(response.headers.get('content-length')),
          }
        : undefined;
    },

    async deleteFile(key) {
      await requestObject('DELETE', key);
    },
  };
}
