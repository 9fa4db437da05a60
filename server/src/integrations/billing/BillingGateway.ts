import type { ChargeType, ServiceKind, ServiceStatus } from '@domivo/domain';

export interface BillingAccount {
  accountId: string;
  /** Canonical form, as returned by parseContractNumber. */
  contractNumber: string;
  holderName: string | null;
  address: string;
  /** E.164; null when billing holds no valid number. */
  phone: string | null;
  /** Negative for a debt. */
  balanceMinorUnits: number;
  currency: string;
  isClosed: boolean;
}

export interface BillingProduct {
  productId: string;
  accountId: string;
  kind: ServiceKind;
  tariffName: string;
  monthlyPriceMinorUnits: number;
  status: ServiceStatus | 'terminated';
}

export interface LedgerEntry {
  /** Unique among the account's entries of the same `type`. */
  entryId: string;
  accountId: string;
  productId: string | null;
  type: ChargeType;
  /** Positive when it lowers the balance; negative for a payment or a discount. */
  amountMinorUnits: number;
  postedAt: Date;
  note: string;
  /** For a payment that creditPayment created, its `paymentId`. */
  correlationId: string | null;
}

/** One bill's announcement of the next. An account can have several. */
export interface BillSchedule {
  accountId: string;
  nextChargeAt: Date;
}

export interface ListFilter {
  /** Without it, the list covers every account. */
  accountId?: string;
  /** Inclusive lower bound on the date of a ledger entry or a bill. */
  since?: Date;
  /** Aborts the listing, in addition to the per-request timeout. */
  signal?: AbortSignal;
}

export interface PaymentCredit {
  paymentId: string;
  accountId: string;
  amountMinorUnits: number;
  currency: string;
}

/**
 * `rejected`: billing certainly did not apply the credit, so a retry is safe.
 * `unconfirmed`: billing may have applied it, or may still do so.
 */
export type CreditOutcome = 'credited' | 'rejected' | 'unconfirmed';

/** A credit that has failed in billing is `absent`. */
export type CreditState = 'credited' | 'pending' | 'absent';

/**
 * The operator's billing system. Lists yield one page at a time and only rows
 * that match the filter. Reads reject with an IntegrationError.
 */
export interface BillingGateway {
  /** Whether billing ignores a repeated credit with the same `paymentId`. */
  readonly isDeduplicating: boolean;
  listAccounts(signal?: AbortSignal): AsyncIterable<BillingAccount[]>;
  getAccount(accountId: string, signal?: AbortSignal): Promise<BillingAccount>;
  findAccountByNumber(
    contractNumber: string,
    signal?: AbortSignal,
  ): Promise<BillingAccount | null>;
  listProducts(filter: ListFilter): AsyncIterable<BillingProduct[]>;
  listLedgerEntries(filter: ListFilter): AsyncIterable<LedgerEntry[]>;
  listBillSchedules(filter: ListFilter): AsyncIterable<BillSchedule[]>;
  /** Sends `credit` once and never rejects. */
  creditPayment(credit: PaymentCredit): Promise<CreditOutcome>;
  lookUpCredit(credit: PaymentCredit): Promise<CreditState>;
}
