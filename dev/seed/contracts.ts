import type { ServiceKind } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import {
  getOnlyRow,
  runTransaction,
} from '../../server/src/database/connection';
import { setContractPassword } from '../../server/src/modules/auth/passwords';
import {
  updateMonthlyFees,
  upsertAccounts,
  upsertLedgerEntries,
  upsertProducts,
} from '../../server/src/modules/billing/cacheWrites';
import { linkOwner } from '../../server/src/modules/contracts/links';
import { assignFlat } from '../../server/src/modules/contracts/queries';
import { contracts } from '../../server/src/modules/contracts/tables';
import { upsertUser } from '../../server/src/modules/users/queries';
import type { DevContext } from '../DevContext';
import type { FakeAccount } from '../fakes/FakeBillingStore';
import { createFlat, type FlatDefinition } from './addresses';
import { createHistory, getNextChargeTime } from './history';
import { TARIFFS } from './tariffs';

/** Precedes all seeded history, which the household would otherwise not see. */
const FLAT_ASSIGNMENT_TIME = new Date('2020-09-01T09:00:00Z');

export interface ContractDefinition {
  contractNumber: string;
  password: string;
  phone: string;
  holderName: string;
  flat: FlatDefinition;
  balanceMinorUnits: number;
  serviceKinds: readonly ServiceKind[];
  historyMonthCount: number;
  /** Whether the user of `phone` has already linked the contract. */
  isLinked: boolean;
}

export interface CreatedContract {
  contractId: string;
  /** The account's id in the fake billing system. */
  accountId: string;
  /** The user of the contract's phone. */
  userId: string;
}

export function createBillingAccount(
  { context, fakes }: DevContext,
  definition: Omit<ContractDefinition, 'password' | 'isLinked' | 'flat'> & {
    flat: Pick<FlatDefinition, 'buildingAddress' | 'flatNumber'>;
  },
): FakeAccount {
  const { store } = fakes.billing;
  const { contractNumber, phone, holderName, balanceMinorUnits, flat } =
    definition;
  const account = store.addAccount({
    contractNumber,
    phone,
    holderName,
    address: `${flat.buildingAddress}, flat ${flat.flatNumber}`,
    currency: context.config.OPERATOR_CURRENCY,
    balanceMinorUnits,
    nextChargeAt: getNextChargeTime(),
  });
  for (const kind of definition.serviceKinds) {
    store.addProduct(account.accountId, {
      kind,
      status: 'active',
      ...TARIFFS[kind],
    });
  }
  for (const entry of createHistory(account, definition.historyMonthCount)) {
    store.postEntry(account.accountId, entry);
  }
  store.updateAccount(account.accountId, { balanceMinorUnits });
  return account;
}

/**
 * Creates a contract in the fake billing system and in the billing cache. It
 * makes no HTTP call, so it also works while a fault is injected.
 */
export function createContract(
  devContext: DevContext,
  definition: ContractDefinition,
): Promise<CreatedContract> {
  const account = createBillingAccount(devContext, definition);
  const { accountId, nextChargeAt } = account;
  const { phone, password } = definition;
  return runTransaction(devContext.context.database, async transaction => {
    const flatId = await createFlat(transaction, definition.flat);
    await upsertAccounts(transaction, [account], new Date());
    await upsertProducts(transaction, account.products);
    await upsertLedgerEntries(transaction, account.entries);
    const { id: contractId } = getOnlyRow(
      await transaction
        .update(contracts)
        .set({ nextChargeAt })
        .where(eq(contracts.billingAccountId, accountId))
        .returning(),
    );
    await updateMonthlyFees(transaction, [accountId]);
    await assignFlat(transaction, contractId, flatId, FLAT_ASSIGNMENT_TIME);
    await setContractPassword(transaction, contractId, password, 'en');
    const userId = await upsertUser(transaction, { phone }, 'en');
    if (definition.isLinked) {
      await linkOwner(transaction, { userId, contractId }, phone);
    }
    return { contractId, accountId, userId };
  });
}
