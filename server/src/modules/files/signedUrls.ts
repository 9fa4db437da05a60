import { HOUR_SECONDS } from '@domivo/domain';
import type { Config } from '../../config';
import { computeKeyedHash, isEqualInConstantTime } from '../../keyedHash';

/** A file's URL is constant within a bucket, so that clients can cache it. */
const BUCKET_SECONDS = HOUR_SECONDS;

export interface FileSignature {
  /** Unix time in seconds. */
  expires: number;
  signature: string;
}

function computeSignature(
  config: Config,
  key: string,
  expires: number,
): string {
  return computeKeyedHash(config.SECRET_KEY, ['file', key, String(expires)]);
}

/** The URL works for `minTtlSeconds` and at most BUCKET_SECONDS longer. */
export function createSignedFileUrl(
  config: Config,
  key: string,
  minTtlSeconds: number = BUCKET_SECONDS,
): string {
  const expires =
    Math.ceil((Date.now() / 1000 + minTtlSeconds) / BUCKET_SECONDS) *
    BUCKET_SECONDS;
  const signature = computeSignature(config, key, expires);
  return `${config.PUBLIC_URL}/files/${key}?expires=${expires}&signature=${signature}`;
}

export function isSignatureValid(
  config: Config,
  key: string,
  { expires, signature }: FileSignature,
): boolean {
  return (
    expires > Date.now() / 1000 &&
    isEqualInConstantTime(signature, computeSignature(config, key, expires))
  );
}
