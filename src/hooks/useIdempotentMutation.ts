import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import type { IdempotentRequest } from '../services/apiClient';
import { type ApiErrorCode, toApiError } from '../services/apiError';

/** After these errors the server may hold a result for the key. */
const UNKNOWN_OUTCOME_CODES: ApiErrorCode[] = [
  'network_error',
  'timeout',
  'request_in_progress',
  'server_overloaded',
  'service_unavailable',
  'unexpected_error',
];

/**
 * Gives each attempt of a mutation an Idempotency-Key. Repeating the same body
 * after an unknown outcome is the same attempt, so it cannot execute twice.
 */
export function useIdempotentMutation<Body, Result>(
  triggerMutation: (request: IdempotentRequest<Body>) => {
    unwrap(): Promise<Result>;
  },
): (body: Body) => Promise<Result> {
  const unresolvedKeys = useRef(new Map<string, string>());

  return async body => {
    const fingerprint = JSON.stringify(body);
    const idempotencyKey = unresolvedKeys.current.get(fingerprint) ?? nanoid();
    unresolvedKeys.current.set(fingerprint, idempotencyKey);
    try {
      const result = await triggerMutation({ body, idempotencyKey }).unwrap();
      unresolvedKeys.current.delete(fingerprint);
      return result;
    } catch (error) {
      if (!UNKNOWN_OUTCOME_CODES.includes(toApiError(error).code)) {
        unresolvedKeys.current.delete(fingerprint);
      }
      throw error;
    }
  };
}
