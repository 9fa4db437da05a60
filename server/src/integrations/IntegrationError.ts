interface IntegrationErrorDetails {
  responseStatus?: number;
  isConnectionFailure?: boolean;
}

/**
 * A failed call to an external system. The message and the properties are
 * logged, so they hold no credential, personal data, query string or response
 * body. For the same reason the error has no `cause`.
 */
export class IntegrationError extends Error {
  override readonly name = 'IntegrationError';
  /** The HTTP status, if one was received. */
  readonly responseStatus: number | null;
  /** True when no connection was established, so nothing was sent. */
  readonly isConnectionFailure: boolean;

  constructor(message: string, details: IntegrationErrorDetails = {}) {
    super(message);
    this.responseStatus = details.responseStatus ?? null;
    this.isConnectionFailure = details.isConnectionFailure ?? false;
  }
}
