import { defineHook } from '../../database/hooks';

export interface AccountChanges {
  contractIds: string[];
}

export interface ContractSynchronization {
  contractId: string;
  /** Payments that the contract's stored balance includes. */
  creditedPaymentIds: string[];
}

/** Runs when accounts have changed, after their invalid links were deleted. */
export const accountsChangedHook =
  defineHook<AccountChanges>('accounts_changed');

/** Runs after accountsChangedHook, for those of its contracts that are closed. */
export const contractsClosedHook =
  defineHook<AccountChanges>('contracts_closed');

/** Runs when one contract has been synchronized together with its ledger. */
export const contractSynchronizedHook = defineHook<ContractSynchronization>(
  'contract_synchronized',
);
