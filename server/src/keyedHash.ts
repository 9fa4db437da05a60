import { createHmac, timingSafeEqual } from 'node:crypto';

/** HMAC-SHA256 of `parts`. The first part names the purpose of the hash. */
export function computeKeyedHash(secretKey: string, parts: string[]): string {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function isEqualInConstantTime(left: string, right: string): boolean {
  const leftBytes = Buffer.from(left);
  const rightBytes = Buffer.from(right);
  return (
    leftBytes.length === rightBytes.length &&
    timingSafeEqual(leftBytes, rightBytes)
  );
}
