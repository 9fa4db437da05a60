import { ProblemError } from './problems';

/** Without this check, a crafted link could send the user to any site. */
export function assertAllowedUri(uri: string, allowedUris: string[]): void {
  if (!allowedUris.includes(uri)) {
    throw new ProblemError(
      'invalid_redirect_uri',
      `uri=${uri} is not in the server's allow-list`,
    );
  }
}
