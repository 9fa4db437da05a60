import {
  type Charge,
  type ChargeFilter,
  type ChargeQuery,
  type ChargeSummary,
  type Page,
  SPENDING_MONTH_COUNT,
} from '@domivo/domain';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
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
import { contracts } from '../contracts/tables';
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
  // The limit keeps the planner from repeating this subquery at each reference.
  const zone = database
    .select({ name: selectContractTimeZone(config).as('zone_name') })
    .from(contracts)
    .where(eq(contracts.id, contractId))
    .limit(1)
    .as('zone');
  const monthStart = sql`coalesce(
    (${sql.placeholder('month')} || '-01')::timestamp,
    date_trunc('month', now() at time zone ${zone.name})
  )`;

  function selectMonth(instant: SQLWrapper): SQL<string | null> {
    return sql`to_char(${instant} at time zone ${zone.name}, 'YYYY-MM')`;
  }

  /** Matches the `monthCount` months that end with the requested month. */
  function matchFilter(monthCount: number): SQL | undefined {
    const earlierMonths = sql.raw(`interval '${monthCount - 1} months'`);
    return and(
      eq(charges.contractId, contractId),
      sql`${charges.postedAt} >= (${monthStart} - ${earlierMonths}) at time zone ${zone.name}`,
      sql`${charges.postedAt} < (${monthStart} + interval '1 month') at time zone ${zone.name}`,
      sql`(${sql.placeholder('serviceId')}::uuid is null or ${charges.serviceId} = ${sql.placeholder('serviceId')})`,
    );
  }

  const pageQuery = database
    .select(CHARGE_COLUMNS)
    .from(zone)
    .innerJoin(charges, matchFilter(1))
    .leftJoin(services, eq(services.id, charges.serviceId))
    .where(matchRowsAfterCursor(charges.postedAt, charges.id))
    .orderBy(desc(charges.postedAt), desc(charges.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_charge_page');

  const earliestPostedAt = database
    .select({ postedAt: sql`min(${charges.postedAt})` })
    .from(charges)
    .where(eq(charges.contractId, contractId));
  const totalsQuery = database
    .select({
      lastMonth: sql<string>`to_char(${monthStart}, 'YYYY-MM')`,
      earliestMonth: selectMonth(earliestPostedAt),
      month: selectMonth(charges.postedAt),
      type: charges.type,
      serviceKind: services.kind,
      amount: sql`coalesce(sum(${charges.amount}), 0)`.mapWith(Number),
    })
    .from(zone)
    .leftJoin(charges, matchFilter(SPENDING_MONTH_COUNT))
    .leftJoin(services, eq(services.id, charges.serviceId))
    .groupBy(
      zone.name,
      selectMonth(charges.postedAt),
      charges.type,
      services.kind,
    )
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
    async summarizeCharges(accessibleContractId, { month, serviceId }) {
      return buildChargeSummary(
        await totalsQuery.execute({
          contractId: accessibleContractId,
          month,
          serviceId,
        }),
      );
    },
    async findCharge(userId, chargeId) {
      const [charge] = await detailQuery.execute({ userId, chargeId });
      return charge;
    },
  };
}
