import type { ContractRole } from '@domivo/domain';
import type { ApiRequest } from '../apiClient';
import type { TestBackend, TestSubscriber } from '../testBackend';

/** How the access matrix exercises one authenticated route. */
export interface AccessCase {
  /** Roles in the owner's contract for which the request succeeds. */
  permittedRoles: readonly ContractRole[];
  /**
   * Whether the route answers every user with that user's own data. Another
   * subscriber then gets a success that mentions nothing of the owner.
   */
  isUserScoped?: boolean;
  /** Replaces the usual refusal: 404, or 403 for a role of the contract. */
  refusalStatus?: number;
  /** Creates data of `owner`, and returns a request for it. */
  prepareRequest(
    owner: TestSubscriber,
    backend: TestBackend,
  ): Omit<ApiRequest, 'method'> | Promise<Omit<ApiRequest, 'method'>>;
}

/** The keys are operations of the OpenAPI document, as in "GET /charges/{id}". */
export type AccessCases = Record<string, AccessCase>;

/** A request that names the owner's contract in its body, or else in its query. */
export function createContractCase(
  permittedRoles: AccessCase['permittedRoles'],
  path: string,
  body?: object,
): AccessCase {
  return {
    permittedRoles,
    prepareRequest: ({ contractId }) =>
      body
        ? { path, body: { ...body, contractId } }
        : { path: `${path}?contractId=${contractId}` },
  };
}
