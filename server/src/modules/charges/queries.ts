import {
  type Charge,
  type ChargeFilter,
  type ChargeQuery,
  type ChargeSummary,
  type Page,
  type ServiceKind,
  SPENDING_MONTH_COUNT,
} from '@domivo/domain';
import { and, desc, eq, gte, lt, min, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import {
  createPage,
  getPageParameters,
  matchRowsAfterCursor,
} from '../../http/paging';
import { charges, services } from '../billing/tables';
import { matchPermittedUser } from '../contracts/links';
import { selectContractTimeZone } from '../contracts/queries';
import { buildChargeSummary } from './summary';

export interface ChargeQueries {
  listCharges(contractId: string, query: ChargeQuery): Promise<Page<Charge>>;
  summarizeCharges(
    contractId: string,
    filter: ChargeFilter,
  ): Promise<ChargeSummary>;
  findCharge(userId: string, chargeId: string): Promise<Charge | undefined>;
}

const CHARGE_COLUMNS = {
  id: sql<string>`${charges.id}`,
  contractId: charges.contractId,
  serviceId: charges.serviceId,
  serviceKind: services.kind,
  amount: charges.amount,
  type: charges.type,
  postedAt: selectIsoInstant(charges.postedAt),
  note: charges.note,
};

export function prepareChargeQueries(
  database: Database,
  config: Config,
): ChargeQueries {
  const contractId = sql.placeholder('contractId');
  const serviceId = sql.placeholder('serviceId');
  // OFFSET 0 keeps the planner from repeating a subquery at each reference.
  const requestedMonth = sql`(
    select zone, coalesce(
      (${sql.placeholder('month')} || '-01')::timestamp,
      date_trunc('month', now() at time zone zone)
    ) as month_start
    from (select ${selectContractTimeZone(config, contractId)} as zone offset 0) as contract
    offset 0
  ) as requested_month`;

  /** `monthStart` is a local time. */
  function matchFilter(monthStart: SQL): SQL | undefined {
    return and(
      eq(charges.contractId, contractId),
      gte(charges.postedAt, sql`(${monthStart} at time zone zone)`),
      lt(
        charges.postedAt,
        sql`((${monthStart} + interval '1 month') at time zone zone)`,
      ),
      sql`(${serviceId}::uuid is null or ${charges.serviceId} = ${serviceId})`,
    );
  }

  /** With `=`, PostgreSQL reads an index page for each id instead of the contract's. */
  const isChargeService = sql`${services.contractId} = ${contractId}
    and ${services.id} is not distinct from ${charges.serviceId}`;

  const pageQuery = database
    .select(CHARGE_COLUMNS)
    .from(requestedMonth)
    .innerJoin(charges, matchFilter(sql`month_start`))
    .leftJoin(services, isChargeService)
    .where(matchRowsAfterCursor(charges.postedAt, charges.id))
    .orderBy(desc(charges.postedAt), desc(charges.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_charge_page');

  const lastMonthIndex = sql.raw(String(SPENDING_MONTH_COUNT - 1));
  // Grouping each month's charges costs less than sorting those of the year.
  const totals = database
    .select({
      type: charges.type,
      serviceId: charges.serviceId,
      amount: sql`sum(${charges.amount})`.mapWith(Number).as('amount'),
    })
    .from(charges)
    .where(
      matchFilter(
        sql`(month_start + make_interval(months => month_index - ${lastMonthIndex}))`,
      ),
    )
    .groupBy(sql`2, 1`)
    .as('totals');
  const earliestPostedAt = database
    .select({ postedAt: min(charges.postedAt) })
    .from(charges)
    .where(eq(charges.contractId, contractId));
  const totalsQuery = database
    .select({
      lastMonth: sql<string>`to_char(month_start, 'YYYY-MM')`,
      earliestMonth: sql<
        string | null
      >`to_char(${earliestPostedAt} at time zone zone, 'YYYY-MM')`,
      monthIndex: sql<number>`month_index`,
      type: totals.type,
      // A join would read the contract's services again for each total.
      serviceKind: sql<ServiceKind | null>`(
        select jsonb_object_agg(id, kind) from ${services} where contract_id = ${contractId}
      ) ->> ${totals.serviceId}::text`,
      amount: totals.amount,
    })
    .from(requestedMonth)
    .crossJoin(sql`generate_series(0, ${lastMonthIndex}) as month_index`)
    .leftJoinLateral(totals, sql`true`)
    .prepare('select_charge_totals');

  const detailQuery = database
    .select(CHARGE_COLUMNS)
    .from(charges)
    .leftJoin(services, eq(services.id, charges.serviceId))
    .where(
      and(
        eq(charges.id, sql.placeholder('chargeId')),
        matchPermittedUser(
          sql.placeholder('userId'),
          charges.contractId,
          'billing',
        ),
      ),
    )
    .prepare('select_charge');

  return {
    async listCharges(accessibleContractId, query) {
      const items = await pageQuery.execute({
        contractId: accessibleContractId,
        month: query.month,
        serviceId: query.serviceId,
        ...getPageParameters(query),
      });
      return createPage(items, query.limit, item => item.postedAt);
    },
    async summarizeCharges(accessibleContractId, filter) {
      return buildChargeSummary(
        await totalsQuery.execute({
          contractId: accessibleContractId,
          month: filter.month,
          serviceId: filter.serviceId,
        }),
      );
    },
    async findCharge(userId, chargeId) {
      const [charge] = await detailQuery.execute({ userId, chargeId });
      return charge;
    },
  };
}
