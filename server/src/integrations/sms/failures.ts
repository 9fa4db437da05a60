import { IntegrationError } from '../IntegrationError';

/** After a timeout, also a proxy's, the gateway may have accepted the SMS. */
export function isCertainlyUnsent(error: unknown): boolean {
  return (
    error instanceof IntegrationError &&
    (error.isConnectionFailure || ![null, 504].includes(error.responseStatus))
  );
}
