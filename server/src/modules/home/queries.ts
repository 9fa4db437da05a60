import { type Contract, hasPermission, type Home } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import {
  batchQuery,
  defineInputTable,
  INPUT_INDEX,
} from '../../database/batchedCalls';
import {
  selectIsoInstant,
  selectUtcOffsetMinutes,
} from '../../database/columns';
import { createNotFoundProblem } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings } from '../addresses/tables';
import { createAppSettingsCache } from '../appSettings/queries';
import { autopays } from '../autopay/tables';
import { IS_LINK_ACTIVE, selectEndDate } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import { createFeaturedOfferCache } from '../offers/queries';
import { prepareOutageListing } from '../outages/queries';
import { IS_CREDITING, selectPaymentTotal } from '../payments/queries';
import { users } from '../users/tables';
import { createUnavailableFeatureCache } from './features';

export interface HomeQueries {
  getHome(userId: string, contractId?: string): Promise<Home>;
}

export function prepareHomeQueries(context: ServerContext): HomeQueries {
  const { database, config } = context;
  const unavailableFeatureCache = createUnavailableFeatureCache(context);
  const zoneName = selectBuildingTimeZone(config);
  const localTime = sql`(now() at time zone ${zoneName})`;
  const chargeDate = sql`(${contracts.nextChargeAt} at time zone ${zoneName})::date`;
  // One row per linked contract, or one row without a contract.
  const homeQuery = database
    .select({
      inputIndex: INPUT_INDEX,
      userPhone: users.phone,
      hasInvitations: users.hasInvitations,
      lastSequence: users.notificationSequence,
      unreadCount: contractLinks.unreadNotificationCount,
      role: contractLinks.role,
      accessEndDate: selectEndDate(contractLinks.endsAt, zoneName),
      account: {
        id: contracts.id,
        number: contracts.number,
        address: contracts.address,
        holderName: contracts.holderName,
        phone: contracts.phone,
        balance: contracts.balance,
        currency: contracts.currency,
        monthlyFee: contracts.monthlyFee,
        buildingId: contracts.buildingId,
      },
      synchronizedAt: selectIsoInstant(contracts.synchronizedAt),
      timeZone: zoneName,
      utcOffsetMinutes: selectUtcOffsetMinutes(zoneName),
      nextChargeDate: sql<
        string | null
      >`case when ${chargeDate} >= ${localTime}::date then ${chargeDate} end`,
      creditingAmount: selectPaymentTotal(IS_CREDITING),
      autopayId: autopays.id,
      autopayStatus: autopays.status,
    })
    .from(defineInputTable('"userId" uuid'))
    .innerJoin(users, eq(users.id, sql`input."userId"`))
    .leftJoin(
      contractLinks,
      and(eq(contractLinks.userId, users.id), IS_LINK_ACTIVE),
    )
    .leftJoin(contracts, eq(contracts.id, contractLinks.contractId))
    .leftJoin(buildings, eq(buildings.id, contracts.buildingId))
    .leftJoin(autopays, eq(autopays.contractId, contracts.id))
    .orderBy(contractLinks.createdAt)
    .prepare('select_home');
  const loadRows = batchQuery(homeQuery);
  const featuredOfferCache = createFeaturedOfferCache(database);
  const appSettingsCache = createAppSettingsCache(database);
  const listOutages = prepareOutageListing(database);

  return {
    async getHome(userId, contractId) {
      const rows = await loadRows({ userId });
      const {
        userPhone,
        hasInvitations,
        lastSequence = 0,
        account: firstAccount,
      } = rows[0] ?? {};
      const selectedId = contractId?.toLowerCase() ?? firstAccount?.id;
      const { hiddenMenuIds } = await appSettingsCache.get();
      const home: Home = {
        user: {
          id: userId,
          phone: userPhone ?? firstAccount?.phone ?? null,
          signInMethod: userPhone ? 'phone' : 'password',
        },
        contract: null,
        contracts: [],
        billing: null,
        inbox: { unreadCount: 0, lastSequence },
        offers: [],
        outages: [],
        unavailableFeatures: [
          ...(await unavailableFeatureCache.get()),
          ...hiddenMenuIds,
        ],
        hasInvitations: hasInvitations || undefined,
        serverTime: new Date().toISOString(),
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
          accessEndDate: row.accessEndDate ?? undefined,
          balance: canReadBilling ? account.balance : null,
          currency: account.currency,
          autopayId: canReadBilling ? row.autopayId : null,
          timeZone,
          utcOffsetMinutes: row.utcOffsetMinutes,
          synchronizedAt: row.synchronizedAt,
        };
        home.contracts.push(contract);
        home.inbox.unreadCount += row.unreadCount ?? 0;
        if (account.id === selectedId) {
          home.contract = contract;
          const { buildingId } = account;
          home.outages = buildingId
            ? await listOutages({ userId, contractId: account.id, buildingId })
            : [];
          home.billing = canReadBilling
            ? {
                holderName: account.holderName,
                nextChargeDate: row.nextChargeDate,
                monthlyFee: account.monthlyFee,
                creditingAmount: row.creditingAmount,
                autopayStatus: row.autopayStatus ?? 'off',
              }
            : null;
        }
      }
      if (contractId && !home.contract) {
        throw createNotFoundProblem('contract', contractId);
      }
      if (
        home.contract &&
        hasPermission(home.contract.role, 'offers') &&
        !hiddenMenuIds.includes('offers')
      ) {
        home.offers = await featuredOfferCache.get();
      }
      return home;
    },
  };
}
