import {
  type FieldError,
  type ProblemCode,
  problemSchema,
} from '@domivo/domain';
import { isAxiosError } from 'axios';

export type ApiErrorCode =
  ProblemCode | 'network_error' | 'timeout' | 'unexpected_error';

/** A failed request, as a plain object that the store can hold. */
export interface ApiError {
  name: 'ApiError';
  code: ApiErrorCode;
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export function createApiError(code: ApiErrorCode): ApiError {
  return { name: 'ApiError', code };
}

function isApiError(error: unknown): error is ApiError {
  return (error as Partial<ApiError> | null)?.name === 'ApiError';
}

/** Classifies anything that a request can throw. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return createApiError('unexpected_error');
  }
  if (!error.response) {
    const isTimeout = TIMEOUT_CODES.includes(error.code ?? '');
    return createApiError(isTimeout ? 'timeout' : 'network_error');
  }
  const problem = problemSchema.safeParse(error.response.data).data;
  if (!problem) {
    // A proxy or a captive portal answered, so even a 401 is not a refusal.
    return createApiError('service_unavailable');
  }
  return {
    ...createApiError(problem.code),
    fieldErrors: problem.errors,
    retryAfterSeconds: problem.retryAfterSeconds,
  };
}
