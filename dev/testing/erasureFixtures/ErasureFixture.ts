import type { TestBackend, TestSubscriber } from '../testBackend';

/**
 * Creates every kind of data that a feature stores for `user`, a contract's
 * owner. Returns distinctive values of it that a data deletion must remove.
 * The test adds the user's id and phone, and expects no stored file to remain.
 */
export type ErasureFixture = (
  user: TestSubscriber,
  backend: TestBackend,
) => Promise<string[]>;
