import { type Problem, STAFF_CSRF_HEADER } from '@domivo/domain';
import { HttpError } from 'react-admin';
import { get, set } from 'react-hook-form';

/** Returns translation keys by field, nested as the form's values are. */
function createFormErrors({ errors }: Problem, body: unknown): object | null {
  if (!errors) {
    return null;
  }
  const formErrors = {};
  for (const { field, code } of errors) {
    const isEmpty = (get(body, field) ?? '') === '';
    set(formErrors, field, `inputErrors.${isEmpty ? 'required' : code}`);
  }
  return formErrors;
}

/**
 * Calls /staff/`path` with JSON, or with FormData or a Blob for an upload. The
 * message of a thrown HttpError is a translation key.
 */
export async function sendRequest<Result>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Result> {
  const isUpload = body instanceof FormData || body instanceof Blob;
  const response = await fetch(`/staff/${path}`, {
    method,
    headers: {
      [STAFF_CSRF_HEADER]: '1',
      ...(body && !isUpload && { 'content-type': 'application/json' }),
    },
    body: isUpload ? body : JSON.stringify(body),
  }).catch(() => {
    throw new HttpError('errors.network_error', 0);
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const payload =
    isJson && response.status !== 204 ? await response.json() : null;
  if (response.ok) {
    return payload;
  }
  throw new HttpError(
    `errors.${payload?.code ?? 'service_unavailable'}`,
    response.status,
    payload && { ...payload, errors: createFormErrors(payload, body) },
  );
}
