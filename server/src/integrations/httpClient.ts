import type { z } from 'zod';
import { createTransport, type TransportRequest } from './httpTransport';
import { IntegrationError } from './IntegrationError';

export interface HttpRequest extends Pick<
  TransportRequest,
  'operation' | 'timeoutMs' | 'signal'
> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  jsonBody?: object;
  /** Needs a content-type in `headers`. */
  textBody?: string;
}

export interface HttpResponse {
  operation: string;
  status: number;
  /** `name` is in lower case. */
  headers: { get(name: string): string | undefined };
  text: string;
}

/** Common servers close an idle connection after 5 s or more. */
const sendThroughTransport = createTransport(4_000);
const textDecoder = new TextDecoder();

function formatUrl({ url, query = {} }: HttpRequest): string {
  const parameters = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return parameters.length > 0
    ? `${url}?${new URLSearchParams(parameters)}`
    : url;
}

/** Sends `request` once and resolves with a response of any status. */
export async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const { operation, method, jsonBody, timeoutMs, signal } = request;
  const { status, headers, body } = await sendThroughTransport({
    operation,
    method,
    url: new URL(formatUrl(request)),
    headers: {
      accept: '*/*',
      'user-agent': 'Domivo',
      ...(jsonBody && { 'content-type': 'application/json' }),
      ...request.headers,
    },
    body: jsonBody ? JSON.stringify(jsonBody) : request.textBody,
    timeoutMs,
    signal,
  });
  return {
    operation,
    status,
    headers: { get: name => headers[name]?.[0] },
    text: textDecoder.decode(body),
  };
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
