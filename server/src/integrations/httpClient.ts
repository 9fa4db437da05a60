import type { z } from 'zod';
import { IntegrationError } from './IntegrationError';

export interface HttpRequest {
  /** Names the call in error messages, which never contain `url`. */
  operation: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  jsonBody?: object;
  /** Needs a content-type in `headers`. */
  textBody?: string;
  /** Covers the connection, the headers and the whole response body. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  operation: string;
  status: number;
  headers: Headers;
  text: string;
}

const CONNECTION_SYSCALLS = ['getaddrinfo', 'connect'];

/** Errors that occur only before the TCP or TLS handshake completes. */
const HANDSHAKE_ERROR_CODES = [
  'UND_ERR_CONNECT_TIMEOUT',
  'CERT_HAS_EXPIRED',
  'CERT_NOT_YET_VALID',
  'DEPTH_ZERO_SELF_SIGNED_CERT',
  'ERR_TLS_CERT_ALTNAME_INVALID',
  'SELF_SIGNED_CERT_IN_CHAIN',
  'UNABLE_TO_GET_ISSUER_CERT_LOCALLY',
  'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
];

function isConnectionError(error?: NodeJS.ErrnoException): boolean {
  // A host name with several addresses gives one error for each address.
  if (error instanceof AggregateError) {
    return error.errors.every(isConnectionError);
  }
  return (
    CONNECTION_SYSCALLS.includes(error?.syscall ?? '') ||
    HANDSHAKE_ERROR_CODES.includes(error?.code ?? '')
  );
}

function formatUrl({ url, query = {} }: HttpRequest): string {
  const parameters = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return parameters.length > 0
    ? `${url}?${new URLSearchParams(parameters)}`
    : url;
}

/**
 * Sends `request` once and resolves with a response of any status. It follows
 * no redirect, which would forward the credential to another address.
 */
export async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const { operation, jsonBody, timeoutMs, signal } = request;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  let response: Response | undefined;
  try {
    response = await fetch(formatUrl(request), {
      method: request.method,
      headers: {
        ...(jsonBody && { 'content-type': 'application/json' }),
        ...request.headers,
      },
      body: jsonBody ? JSON.stringify(jsonBody) : request.textBody,
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    const { status, headers } = response;
    return { operation, status, headers, text: await response.text() };
  } catch (error) {
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    let reason = `failed with code=${cause?.code ?? 'unknown'}`;
    if (signal?.aborted) {
      reason = 'was aborted';
    } else if (timeoutSignal.aborted) {
      reason = `exceeded timeoutMs=${timeoutMs}`;
    }
    throw new IntegrationError(`${operation} ${reason}`, {
      responseStatus: response?.status,
      isConnectionFailure: isConnectionError(cause),
    });
  }
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Throws unless the status is 2xx. `errorCode` is the vendor's own code. */
export function assertSuccess(
  { operation, status }: Pick<HttpResponse, 'operation' | 'status'>,
  errorCode?: string,
): void {
  if (!isSuccessStatus(status)) {
    const suffix = errorCode ? ` code=${errorCode}` : '';
    throw new IntegrationError(
      `${operation} returned status=${status}${suffix}`,
      { responseStatus: status },
    );
  }
}

/** Returns undefined for invalid JSON, whose SyntaxError would quote `text`. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Names the invalid fields of `error` without their values. */
export function formatIssuePaths(error: z.ZodError): string {
  return error.issues.map(issue => issue.path.join('.') || '(root)').join(', ');
}

export function parseResponseBody<Body>(
  { operation, status, text }: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(parseJson(text));
  if (!result.success) {
    throw new IntegrationError(
      `${operation} returned a body that is invalid at ${formatIssuePaths(result.error)}`,
      { responseStatus: status },
    );
  }
  return result.data;
}

export interface Credentials {
  username: string;
  password: string;
}

export function createBasicAuthorization({
  username,
  password,
}: Credentials): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}
