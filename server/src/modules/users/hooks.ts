import { defineHook } from '../../database/hooks';

export interface UserErasure {
  userId: string;
}

/**
 * Runs in the transaction of a data deletion, before the user's row is deleted.
 * Rows with `defineUserColumn` need no handler. A handler removes what does not
 * cascade, and enqueues jobs for stored files and vendors' copies.
 */
export const userErasureHook = defineHook<UserErasure>('user_erasure');
