import type { Logger } from 'pino';
import { IntegrationError } from './IntegrationError';

/**
 * Returns whether `operation` succeeded. An IntegrationError is an expected
 * outage and is logged; any other error propagates.
 */
export async function attemptIntegration(
  logger: Logger,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    if (!(error instanceof IntegrationError)) {
      throw error;
    }
    logger.warn({ err: error }, 'integration call failed');
    return false;
  }
}
