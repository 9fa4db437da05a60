import { API_TIMEOUT_MS, type Problem } from '@domivo/domain';

export interface RequestFailure extends Pick<
  Problem,
  'errors' | 'retryAfterSeconds'
> {
  code: Problem['code'] | 'network_error' | 'timeout';
}

class RequestError extends Error {
  constructor(
    path: string,
    readonly failure: RequestFailure,
  ) {
    super(`POST ${path} failed with code=${failure.code}`);
  }
}

/** Any other `error`, as from parsing a proxy's HTML page, is `internal_error`. */
export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof RequestError
    ? error.failure
    : { code: 'internal_error' };
}

/** `path` is relative to the API root, which may be behind a path prefix. */
export async function postJson<Reply>(
  path: string,
  body: object,
): Promise<Reply> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), API_TIMEOUT_MS);
  let response: Response;
  let responseText: string;
  try {
    response = await fetch(`../${path}`, {
      method: 'POST',
      headers: {
        'Accept-Language': document.documentElement.lang,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      signal: abortController.signal,
    });
    responseText = await response.text();
  } catch {
    throw new RequestError(path, {
      code: abortController.signal.aborted ? 'timeout' : 'network_error',
    });
  } finally {
    clearTimeout(timeoutId);
  }
  if (!response.ok) {
    throw new RequestError(path, JSON.parse(responseText) as Problem);
  }
  return (responseText === '' ? undefined : JSON.parse(responseText)) as Reply;
}
