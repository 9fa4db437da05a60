import { type Contract, hasPermission, type Home } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import { createNotFoundProblem } from '../../http/problems';
import { autopays } from '../autopay/tables';
import { selectContractTimeZone } from '../contracts/queries';
import { contractLinks, contracts } from '../contracts/tables';
import { formatLocalDate, getUtcOffsetMinutes } from '../contracts/timeZones';
import { IS_CREDITING, selectPaymentTotal } from '../payments/queries';
import { selectMonthlyFee } from '../services/queries';
import { users } from '../users/tables';

export interface HomeQueries {
  getHome(userId: string, contractId?: string): Promise<Home>;
}

function getUpcomingDate(
  instant: Date | null,
  now: Date,
  timeZone: string,
): string | null {
  const date = instant && formatLocalDate(instant, timeZone);
  return date && date >= formatLocalDate(now, timeZone) ? date : null;
}

export function prepareHomeQueries(
  database: Database,
  config: Config,
): HomeQueries {
  // One row per linked contract, or one row without a contract.
  const homeQuery = database
    .select({
      userPhone: users.phone,
      role: contractLinks.role,
      account: {
        id: contracts.id,
        number: contracts.number,
        address: contracts.address,
        holderName: contracts.holderName,
        phone: contracts.phone,
        balance: contracts.balance,
        currency: contracts.currency,
        nextChargeAt: contracts.nextChargeAt,
      },
      synchronizedAt: selectIsoInstant(contracts.synchronizedAt),
      timeZone: selectContractTimeZone(config),
      monthlyFee: selectMonthlyFee(),
      creditingAmount: selectPaymentTotal(IS_CREDITING),
      autopayId: autopays.id,
      autopayStatus: autopays.status,
    })
    .from(users)
    .leftJoin(contractLinks, eq(contractLinks.userId, users.id))
    .leftJoin(contracts, eq(contracts.id, contractLinks.contractId))
    .leftJoin(autopays, eq(autopays.contractId, contracts.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .orderBy(contractLinks.createdAt)
    .prepare('select_home');

  return {
    async getHome(userId, contractId) {
      const rows = await homeQuery.execute({ userId });
      const now = new Date();
      const { userPhone, account: firstAccount } = rows[0] ?? {};
      const selectedId = contractId?.toLowerCase() ?? firstAccount?.id;
      const home: Home = {
        user: {
          id: userId,
          phone: userPhone ?? firstAccount?.phone ?? null,
          signInMethod: userPhone ? 'phone' : 'password',
        },
        contract: null,
        contracts: [],
        billing: null,
        serverTime: now.toISOString(),
      };
      for (const row of rows) {
        const { account, role, timeZone } = row;
        if (!account || !role) {
          continue;
        }
        const canReadBilling = hasPermission(role, 'billing');
        const contract: Contract = {
          id: account.id,
          number: account.number,
          address: account.address,
          role,
          balance: canReadBilling ? account.balance : null,
          currency: account.currency,
          autopayId: canReadBilling ? row.autopayId : null,
          timeZone,
          utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
          synchronizedAt: row.synchronizedAt,
        };
        home.contracts.push(contract);
        if (account.id === selectedId) {
          home.contract = contract;
          home.billing = canReadBilling
            ? {
                holderName: account.holderName,
                nextChargeDate: getUpcomingDate(
                  account.nextChargeAt,
                  now,
                  timeZone,
                ),
                monthlyFee: row.monthlyFee,
                creditingAmount: row.creditingAmount,
                autopayStatus: row.autopayStatus ?? 'off',
              }
            : null;
        }
      }
      if (contractId && !home.contract) {
        throw createNotFoundProblem('contract', contractId);
      }
      return home;
    },
  };
}
