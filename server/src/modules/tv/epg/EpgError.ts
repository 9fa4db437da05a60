import type { EpgFailureReason } from '@domivo/domain';

/** A file that cannot be imported. */
export class EpgError extends Error {
  constructor(readonly failureReason: EpgFailureReason) {
    super(`EPG import failed with failureReason=${failureReason}`);
  }
}
