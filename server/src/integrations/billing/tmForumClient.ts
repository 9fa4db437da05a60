import pRetry from 'p-retry';
import { z } from 'zod';
import {
  assertSuccess,
  type HttpRequest,
  type HttpResponse,
  parseResponseBody,
  sendRequest,
} from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type { TmForumConfig } from './tmForumConfig';

const API_PATH_VARIABLES = {
  billingAccount: 'BILLING_ACCOUNT_API_PATH',
  product: 'BILLING_PRODUCT_API_PATH',
  appliedCustomerBillingRate: 'BILLING_BILL_API_PATH',
  customerBill: 'BILLING_BILL_API_PATH',
  payment: 'BILLING_PAYMENT_API_PATH',
  refund: 'BILLING_PAYMENT_API_PATH',
} as const;

export type ResourceName = keyof typeof API_PATH_VARIABLES;

export type ListRequest = Pick<HttpRequest, 'query' | 'signal'>;

type ResourceRequest = ListRequest &
  Pick<HttpRequest, 'method' | 'jsonBody'> & { id?: string };

const FIRST_RETRY_DELAY_MS = 400;

const pageSchema = z.array(z.unknown());

/** Rejects with an IntegrationError unless the status is 2xx. */
export async function requestResource(
  config: TmForumConfig,
  resource: ResourceName,
  { id, method = 'GET', ...request }: ResourceRequest,
): Promise<HttpResponse> {
  const path =
    id === undefined
      ? `/${resource}`
      : `/${resource}/${encodeURIComponent(id)}`;
  const response = await sendRequest({
    ...request,
    operation: `Billing ${method} ${resource}`,
    method,
    url: config.BILLING_URL + config[API_PATH_VARIABLES[resource]] + path,
    headers: {
      accept: 'application/json',
      [config.BILLING_CREDENTIAL_HEADER]: config.BILLING_CREDENTIAL,
    },
    timeoutMs: config.BILLING_TIMEOUT_MS,
  });
  assertSuccess(response);
  return response;
}

/**
 * Yields every page of `resource`, or rejects: a truncated list would look like
 * deleted rows. Billing can cap `limit`, so a short page does not end the list.
 */
export async function* listPages(
  config: TmForumConfig,
  resource: ResourceName,
  { query, signal }: ListRequest,
  retryCount: number = 0,
): AsyncGenerator<unknown[]> {
  const limit = String(config.BILLING_PAGE_SIZE);
  let offset = 0;
  let totalCount: number | null = null;
  let previousText = '';
  while (totalCount === null || offset < totalCount) {
    const request = {
      query: { ...query, offset: String(offset), limit },
      signal,
    };
    const response = await pRetry(
      () => requestResource(config, resource, request),
      {
        retries: retryCount,
        minTimeout: FIRST_RETRY_DELAY_MS,
        shouldRetry: () => !signal?.aborted,
      },
    );
    const rows = parseResponseBody(response, pageSchema);
    const totalCountHeader = response.headers.get('x-total-count') ?? '';
    totalCount = /^\d+$/.test(totalCountHeader)
      ? Number(totalCountHeader)
      : null;
    if (rows.length === 0) {
      if (totalCount !== null && offset < totalCount) {
        throw new IntegrationError(
          `${response.operation} returned no rows at offset=${offset} of totalCount=${totalCount}`,
        );
      }
      return;
    }
    if (response.text === previousText) {
      throw new IntegrationError(
        `${response.operation} repeated the previous page at offset=${offset}`,
      );
    }
    previousText = response.text;
    offset += rows.length;
    yield rows;
  }
}
