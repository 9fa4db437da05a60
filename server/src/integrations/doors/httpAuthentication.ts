// HTTP Digest authentication (RFC 7616).
import { hash, randomUUID } from 'node:crypto';
import type { Credentials } from '../httpClient';

export type DigestParameters = Partial<Record<string, string>>;

const HASH_ALGORITHMS = new Map([
  ['MD5', 'md5'],
  ['SHA-256', 'sha256'],
]);

/** Returns null unless `header` is a Digest challenge or a Digest authorization. */
export function parseDigestHeader(header: string): DigestParameters | null {
  if (!/^digest /i.test(header)) {
    return null;
  }
  return Object.fromEntries(
    Array.from(
      header.matchAll(/\b(\w+)=(?:"([^"]*)"|([^\s,]*))/g),
      ([, name = '', quotedValue, token]) => [
        name.toLowerCase(),
        quotedValue ?? token,
      ],
    ),
  );
}

/** Returns null for an unsupported `algorithm`. */
export function computeDigestResponse(
  {
    algorithm = 'MD5',
    username,
    realm,
    uri,
    nonce,
    nc,
    cnonce,
    qop,
  }: DigestParameters,
  method: string,
  password: string,
): string | null {
  const hashName = HASH_ALGORITHMS.get(algorithm.toUpperCase());
  if (!hashName) {
    return null;
  }
  const hashParts = (...parts: unknown[]): string =>
    hash(hashName, parts.join(':'));
  return hashParts(
    hashParts(username, realm, password),
    nonce,
    ...(qop ? [nc, cnonce, qop] : []),
    hashParts(method, uri),
  );
}

/** Returns null unless `challenge` is a supported Digest challenge. */
export function createDigestAuthorization(
  challenge: string,
  { username, password }: Credentials,
  method: string,
  uri: string,
): string | null {
  const { realm, nonce, opaque, algorithm, qop } =
    parseDigestHeader(challenge) ?? {};
  const nc = '00000001';
  const cnonce = randomUUID().replaceAll('-', '');
  const response = computeDigestResponse(
    { algorithm, username, realm, uri, nonce, nc, cnonce, qop: qop && 'auth' },
    method,
    password,
  );
  if (!nonce || !response) {
    return null;
  }
  return [
    `Digest username="${username}", realm="${realm ?? ''}", nonce="${nonce}", uri="${uri}", response="${response}"`,
    algorithm && `algorithm=${algorithm}`,
    opaque !== undefined && `opaque="${opaque}"`,
    qop && `qop=auth, nc=${nc}, cnonce="${cnonce}"`,
  ]
    .filter(Boolean)
    .join(', ');
}
