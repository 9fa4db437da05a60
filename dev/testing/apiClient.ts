export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of another content type. */
  body: unknown;
}

export interface ApiRequest {
  method: string;
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
}

type RequestMethod = (
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<ApiResponse>;

export type ApiClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  RequestMethod
> & {
  send(request: ApiRequest): Promise<ApiResponse>;
};

/** A JSON client that resolves for every HTTP status. */
export function createApiClient(
  baseUrl: string,
  accessToken?: string,
  defaultHeaders?: Record<string, string>,
): ApiClient {
  async function sendRequest({
    method,
    path,
    body,
    headers,
  }: ApiRequest): Promise<ApiResponse> {
    const isJsonBody =
      body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJsonBody && { 'content-type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJsonBody ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const isJson =
      text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  const bindMethod =
    (method: string): RequestMethod =>
    (path, body, headers) =>
      sendRequest({ method, path, body, headers });
  return {
    send: sendRequest,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
