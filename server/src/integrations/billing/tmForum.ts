import { toDecimalAmount } from '@domivo/domain';
import type { Logger } from 'pino';
import { parseJson } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type {
  BillingAccount,
  BillingGateway,
  CreditOutcome,
  LedgerEntry,
  ListFilter,
} from './BillingGateway';
import { collectPages } from './collectPages';
import { findContractNumber, mapAccount } from './tmForumAccounts';
import {
  listPages,
  type ListRequest,
  requestResource,
  type ResourceName,
} from './tmForumClient';
import type { TmForumConfig } from './tmForumConfig';
import {
  classifyCreditReply,
  isCreditRow,
  mapBillSchedule,
  mapCharge,
  mapTransfer,
} from './tmForumLedger';
import { mapProduct } from './tmForumProducts';
import {
  entitySchema,
  InvalidRowError,
  type MappingContext,
  type RowMapper,
} from './tmForumRows';

export { type TmForumConfig, tmForumConfigSchema } from './tmForumConfig';

export interface TmForumOptions extends Omit<MappingContext, 'config'> {
  logger: Logger;
}

const DATE_FIELDS: Partial<Record<ResourceName, string>> = {
  appliedCustomerBillingRate: 'date',
  customerBill: 'billDate',
  payment: 'paymentDate',
  refund: 'refundDate',
};

const LEDGER_MAPPERS: [ResourceName, RowMapper<LedgerEntry>][] = [
  ['appliedCustomerBillingRate', mapCharge],
  ['payment', (row, context) => mapTransfer('payment', row, context)],
  ['refund', (row, context) => mapTransfer('refund', row, context)],
];

const PAGE_RETRY_COUNT = 3;

/** 408 can follow partial processing, and 409 can mean "already applied". */
const AMBIGUOUS_CLIENT_STATUSES = [408, 409];

function createFilterQuery(
  config: TmForumConfig,
  resource: ResourceName,
  { accountId, since }: ListFilter,
): ListRequest['query'] {
  const accountFilter =
    resource === 'payment' || resource === 'refund'
      ? config.BILLING_PAYMENT_ACCOUNT_FILTER
      : config.BILLING_ACCOUNT_FILTER;
  const query = { [accountFilter]: accountId };
  const dateField = DATE_FIELDS[resource];
  if (dateField) {
    query[config.BILLING_SINCE_FILTER.replace('{field}', dateField)] =
      since?.toISOString();
  }
  return query;
}

function classifyCreditError({
  responseStatus: status,
  isConnectionFailure,
}: IntegrationError): CreditOutcome {
  if (status === null) {
    return isConnectionFailure ? 'rejected' : 'unconfirmed';
  }
  const isRefusal =
    status >= 400 &&
    status < 500 &&
    !AMBIGUOUS_CLIENT_STATUSES.includes(status);
  return isRefusal || status === 503 ? 'rejected' : 'unconfirmed';
}

export function createTmForumGateway(
  config: TmForumConfig,
  { logger, defaultCountry, currency }: TmForumOptions,
): BillingGateway {
  const context: MappingContext = { config, defaultCountry, currency };

  function mapOrSkipRow<Item>(
    resource: ResourceName,
    row: unknown,
    mapRow: RowMapper<Item>,
  ): Item | null {
    try {
      return mapRow(row, context);
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      const rowId = entitySchema.safeParse(row).data?.id ?? null;
      logger.warn(
        { resource, rowId, reason: error.message },
        'Skipped an invalid billing row',
      );
      return null;
    }
  }

  /** Checks each row's account, since billing can ignore an unknown filter. */
  async function* listItems<Item extends { accountId: string }>(
    resource: ResourceName,
    filter: ListFilter,
    mapRow: RowMapper<Item>,
  ): AsyncGenerator<Item[]> {
    const { accountId, signal } = filter;
    const query = createFilterQuery(config, resource, filter);
    // A list of every account has thousands of pages, so one failure must not end it.
    const retryCount = accountId === undefined ? PAGE_RETRY_COUNT : 0;
    for await (const rows of listPages(
      config,
      resource,
      { query, signal },
      retryCount,
    )) {
      const items = rows
        .map(row => mapOrSkipRow(resource, row, mapRow))
        .filter(item => item !== null)
        .filter(
          item => accountId === undefined || item.accountId === accountId,
        );
      if (items.length > 0) {
        yield items;
      }
    }
  }

  return {
    isDeduplicating: config.BILLING_DEDUPLICATES_CREDITS,

    listAccounts(signal) {
      return listItems('billingAccount', { signal }, mapAccount);
    },

    async getAccount(accountId, signal) {
      const response = await requestResource(config, 'billingAccount', {
        id: accountId,
        signal,
      });
      const account = mapAccount(parseJson(response.text), context);
      if (account.accountId !== accountId) {
        throw new IntegrationError(
          `${response.operation} returned id=${account.accountId} for accountId=${accountId}`,
        );
      }
      return account;
    },

    async findAccountByNumber(contractNumber, signal) {
      const query = { [config.BILLING_CONTRACT_NUMBER_FILTER]: contractNumber };
      const pages = listPages(config, 'billingAccount', { query, signal });
      const accounts: BillingAccount[] = [];
      for await (const rows of pages) {
        accounts.push(
          ...rows
            .filter(row => findContractNumber(row, context) === contractNumber)
            .map(row => mapAccount(row, context)),
        );
      }
      // Billing can reuse the number of a closed contract.
      const openAccounts = accounts.filter(account => !account.isClosed);
      if (openAccounts.length > 1) {
        throw new IntegrationError(
          `Billing has openAccountCount=${openAccounts.length} for one contract number`,
        );
      }
      return openAccounts[0] ?? accounts[0] ?? null;
    },

    listProducts(filter) {
      return listItems('product', filter, mapProduct);
    },

    async *listLedgerEntries(filter) {
      const { accountId, since } = filter;
      const listings = LEDGER_MAPPERS.map(([resource, mapEntry]) =>
        listItems(resource, filter, row => {
          const entry = mapEntry(row, context);
          return entry && since && entry.postedAt < since ? null : entry;
        }),
      );
      if (accountId === undefined) {
        for (const listing of listings) {
          yield* listing;
        }
      } else {
        // One account's ledger fits in memory, and a subscriber waits for it.
        const pages = await Promise.all(listings.map(collectPages));
        yield* pages.filter(page => page.length > 0);
      }
    },

    listBillSchedules(filter) {
      return listItems('customerBill', filter, row =>
        mapBillSchedule(row, filter.since),
      );
    },

    async creditPayment(credit) {
      const { paymentId } = credit;
      try {
        const response = await requestResource(config, 'payment', {
          method: 'POST',
          jsonBody: {
            correlatorId: paymentId,
            account: { id: credit.accountId },
            totalAmount: {
              value: toDecimalAmount(credit.amountMinorUnits),
              unit: credit.currency,
            },
            paymentMethod: { id: config.BILLING_PAYMENT_METHOD_ID },
          },
        });
        return classifyCreditReply(parseJson(response.text), context);
      } catch (error) {
        const outcome =
          error instanceof IntegrationError
            ? classifyCreditError(error)
            : 'unconfirmed';
        logger.warn(
          { err: error, paymentId, outcome },
          'Credit request failed',
        );
        return outcome;
      }
    },

    async lookUpCredit(credit) {
      const query = {
        ...createFilterQuery(config, 'payment', {
          accountId: credit.accountId,
        }),
        [config.BILLING_CORRELATOR_FILTER]: credit.paymentId,
      };
      const rows = await collectPages(listPages(config, 'payment', { query }));
      const outcomes = rows
        .filter(row => isCreditRow(row, credit))
        .map(row => classifyCreditReply(row, context));
      if (outcomes.includes('credited')) {
        return 'credited';
      }
      return outcomes.includes('unconfirmed') ? 'pending' : 'absent';
    },
  };
}
