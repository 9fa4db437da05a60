import { randomUUID } from 'node:crypto';
import type { ChargeType } from '@domivo/domain';
import type {
  BillingAccount,
  BillingProduct,
  LedgerEntry,
} from '../../server/src/integrations/billing/BillingGateway';

export interface FakeAccount extends BillingAccount {
  nextChargeAt: Date | null;
  products: BillingProduct[];
  entries: LedgerEntry[];
}

type AccountFields = Omit<FakeAccount, 'accountId' | 'products' | 'entries'>;

export type NewFakeAccount = Omit<AccountFields, 'isClosed'>;

export type NewFakeProduct = Omit<BillingProduct, 'productId' | 'accountId'>;

export interface NewFakeEntry {
  type: ChargeType;
  /** Positive when it lowers the balance. */
  amountMinorUnits: number;
  postedAt: Date;
  note: string;
  productId?: string | null;
  correlationId?: string | null;
}

const DATE_KEYS = ['nextChargeAt', 'postedAt'];

/** The state of the fake billing system. Change it only through its methods. */
export class FakeBillingStore {
  /** Called after every change. */
  onChange?: () => void;
  /** Incremented by every change. */
  revision = 0;
  private accounts = new Map<string, FakeAccount>();

  addAccount(
    fields: NewFakeAccount,
    accountId: string = randomUUID(),
  ): FakeAccount {
    const account: FakeAccount = {
      ...fields,
      accountId,
      isClosed: false,
      products: [],
      entries: [],
    };
    this.accounts.set(account.accountId, account);
    this.recordChange();
    return account;
  }

  updateAccount(accountId: string, fields: Partial<AccountFields>): void {
    Object.assign(this.getAccount(accountId), fields);
    this.recordChange();
  }

  findAccount(accountId: string): FakeAccount | undefined {
    return this.accounts.get(accountId);
  }

  getAccount(accountId: string): FakeAccount {
    const account = this.findAccount(accountId);
    if (!account) {
      throw new Error(`Unknown accountId=${accountId}`);
    }
    return account;
  }

  listAccounts(): FakeAccount[] {
    return [...this.accounts.values()];
  }

  addProduct(accountId: string, fields: NewFakeProduct): BillingProduct {
    const product = { ...fields, accountId, productId: randomUUID() };
    this.getAccount(accountId).products.push(product);
    this.recordChange();
    return product;
  }

  updateProduct(
    accountId: string,
    productId: string,
    fields: Partial<NewFakeProduct>,
  ): void {
    const product = this.getAccount(accountId).products.find(
      candidate => candidate.productId === productId,
    );
    if (!product) {
      throw new Error(`Unknown productId=${productId}`);
    }
    Object.assign(product, fields);
    this.recordChange();
  }

  /** Appends an entry and applies it to the balance. */
  postEntry(
    accountId: string,
    { productId = null, correlationId = null, ...fields }: NewFakeEntry,
  ): LedgerEntry {
    const account = this.getAccount(accountId);
    const entry = {
      ...fields,
      entryId: randomUUID(),
      accountId,
      productId,
      correlationId,
    };
    account.entries.push(entry);
    account.balanceMinorUnits -= entry.amountMinorUnits;
    this.recordChange();
    return entry;
  }

  /** Deletes an entry and reverses its effect on the balance. */
  removeEntry(accountId: string, entryId: string): void {
    const account = this.getAccount(accountId);
    const entry = account.entries.find(
      candidate => candidate.entryId === entryId,
    );
    if (!entry) {
      throw new Error(`Unknown entryId=${entryId}`);
    }
    account.entries.splice(account.entries.indexOf(entry), 1);
    account.balanceMinorUnits += entry.amountMinorUnits;
    this.recordChange();
  }

  exportState(): string {
    return JSON.stringify(this.listAccounts());
  }

  /** Replaces the state with `json`, a result of exportState. */
  importState(json: string): void {
    const accounts: FakeAccount[] = JSON.parse(json, (key, value) =>
      DATE_KEYS.includes(key) && value !== null ? new Date(value) : value,
    );
    this.accounts = new Map(
      accounts.map(account => [account.accountId, account]),
    );
    this.recordChange();
  }

  private recordChange(): void {
    this.revision += 1;
    this.onChange?.();
  }
}
