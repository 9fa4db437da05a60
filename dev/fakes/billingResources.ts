import { type ChargeType, DAY_MS, toDecimalAmount } from '@domivo/domain';
import type {
  BillingProduct,
  LedgerEntry,
} from '../../server/src/integrations/billing/BillingGateway';
import type { FakeAccount } from './FakeBillingStore';

export type ListQuery = Partial<Record<string, string>>;

/** Presents one kind of stored item as a TM Forum collection. */
export interface BillingResource<Item extends { accountId: string }> {
  path: string;
  /** The query parameter that selects one account. */
  accountFilter: string;
  selectItems(account: FakeAccount, query: ListQuery): Item[];
  serializeItem(item: Item, account: FakeAccount): object;
}

const BILL_API_PATH = '/tmf-api/customerBillManagement/v4';
const OPEN_PERIOD = { startDateTime: '2020-01-01T00:00:00Z' };
const BILLING_PERIOD_MS = 30 * DAY_MS;

function serializeMoney(
  amountMinorUnits: number,
  account: FakeAccount,
): object {
  return { value: toDecimalAmount(amountMinorUnits), unit: account.currency };
}

function isOnOrAfter(date: Date, lowerBound?: string): boolean {
  return lowerBound === undefined || date.getTime() >= Date.parse(lowerBound);
}

function selectEntries(
  account: FakeAccount,
  type: ChargeType,
  lowerBound?: string,
): LedgerEntry[] {
  return account.entries.filter(
    entry => entry.type === type && isOnOrAfter(entry.postedAt, lowerBound),
  );
}

function serializeContactMedia({ address, phone }: FakeAccount): object[] {
  const postalMedium = {
    mediumType: 'PostalAddress',
    characteristic: { street1: address },
  };
  const phoneMedium = {
    mediumType: 'TelephoneNumber',
    characteristic: { phoneNumber: phone },
  };
  return phone === null ? [postalMedium] : [postalMedium, phoneMedium];
}

export const accountResource: BillingResource<FakeAccount> = {
  path: '/tmf-api/accountManagement/v4/billingAccount',
  accountFilter: 'id',
  selectItems: (account, { name }) =>
    name === undefined || name === account.contractNumber ? [account] : [],
  serializeItem: account => ({
    id: account.accountId,
    name: account.contractNumber,
    state: account.isClosed ? 'Closed' : 'Active',
    relatedParty: [
      {
        id: `party-${account.accountId}`,
        name: account.holderName ?? '',
        role: 'owner',
        '@referredType': 'Individual',
      },
    ],
    accountBalance: [
      {
        balanceType: 'receivableBalance',
        amount: serializeMoney(-account.balanceMinorUnits, account),
        validFor: OPEN_PERIOD,
      },
    ],
    contact: [
      {
        contactType: 'primary',
        validFor: OPEN_PERIOD,
        contactMedium: serializeContactMedia(account),
      },
    ],
  }),
};

export const productResource: BillingResource<BillingProduct> = {
  path: '/tmf-api/productInventory/v4/product',
  accountFilter: 'billingAccount.id',
  selectItems: account => account.products,
  serializeItem: (product, account) => ({
    id: product.productId,
    name: product.tariffName,
    status: product.status === 'pending' ? 'pendingActive' : product.status,
    billingAccount: { id: account.accountId },
    productSpecification: { id: product.kind },
    productPrice: [
      {
        priceType: 'recurring',
        recurringChargePeriod: 'month',
        price: {
          taxIncludedAmount: serializeMoney(
            product.monthlyPriceMinorUnits,
            account,
          ),
        },
      },
    ],
  }),
};

export const chargeResource: BillingResource<LedgerEntry> = {
  path: `${BILL_API_PATH}/appliedCustomerBillingRate`,
  accountFilter: 'billingAccount.id',
  selectItems: (account, query) =>
    selectEntries(account, 'charge', query['date.gte']),
  serializeItem: (entry, account) => ({
    id: entry.entryId,
    type:
      entry.amountMinorUnits < 0
        ? 'appliedBillingCredit'
        : 'appliedBillingCharge',
    date: entry.postedAt,
    description: entry.note,
    billingAccount: { id: account.accountId },
    product: entry.productId === null ? undefined : { id: entry.productId },
    taxIncludedAmount: serializeMoney(
      Math.abs(entry.amountMinorUnits),
      account,
    ),
  }),
};

interface FakeBill {
  accountId: string;
  billDate: Date;
  nextBillDate: Date;
}

export const billResource: BillingResource<FakeBill> = {
  path: `${BILL_API_PATH}/customerBill`,
  accountFilter: 'billingAccount.id',
  selectItems: ({ accountId, nextChargeAt }, query) => {
    if (nextChargeAt === null) {
      return [];
    }
    const billDate = new Date(nextChargeAt.getTime() - BILLING_PERIOD_MS);
    return isOnOrAfter(billDate, query['billDate.gte'])
      ? [{ accountId, billDate, nextBillDate: nextChargeAt }]
      : [];
  },
  serializeItem: ({ accountId, ...dates }) => ({
    id: `bill-${accountId}`,
    billingAccount: { id: accountId },
    ...dates,
  }),
};

function createTransferResource(
  type: 'payment' | 'refund',
): BillingResource<LedgerEntry> {
  const sign = type === 'payment' ? -1 : 1;
  return {
    path: `/payment/v4/${type}`,
    accountFilter: 'account.id',
    selectItems: (account, query) =>
      selectEntries(account, type, query[`${type}Date.gte`]).filter(
        entry =>
          query.correlatorId === undefined ||
          query.correlatorId === entry.correlationId,
      ),
    serializeItem: (entry, account) => ({
      id: entry.entryId,
      status: 'done',
      [`${type}Date`]: entry.postedAt,
      description: entry.note,
      correlatorId: entry.correlationId ?? undefined,
      account: { id: account.accountId },
      paymentMethod: { '@type': 'BankCard' },
      totalAmount: serializeMoney(sign * entry.amountMinorUnits, account),
    }),
  };
}

export const paymentResource = createTransferResource('payment');
export const refundResource = createTransferResource('refund');
