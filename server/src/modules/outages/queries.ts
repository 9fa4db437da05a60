import {
  type Outage,
  type OutageStatus,
  PERMITTED_ROLES,
  type ServiceKind,
} from '@domivo/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import { createProcessCache } from '../../processCache';
import { services } from '../billing/tables';
import type { ContractUser } from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { outageBuildings, outages } from './tables';

export const BUILDING_CACHE_TTL_SECONDS = 2;

export const OUTAGE_STATUS = sql<OutageStatus>`case when ${outages.endedAt} is null then 'active' else 'ended' end`;

/**
 * The kinds of the query's outage that affect its `contractLinks` row. Doors
 * and barriers serve every resident, whatever billing lists.
 */
export const AFFECTED_KINDS = sql<ServiceKind[]>`array(
  select outage_kind from unnest(${outages.serviceKinds}) as outage_kind
  where outage_kind in ('intercom', 'barrier') or (
    ${inArray(contractLinks.role, PERMITTED_ROLES.billing)} and exists(
      select from ${services}
      where ${services.contractId} = ${contractLinks.contractId}
        and ${services.kind}::text = outage_kind
        and ${services.status} = 'active'
    )
  )
)`;

type OutageListing = (
  resident: ContractUser & { buildingId: string },
) => Promise<Outage[]>;

/** The listing runs no statement for a building without an active outage. */
export function prepareOutageListing(database: Database): OutageListing {
  const isActiveOutage = and(
    eq(outages.id, outageBuildings.outageId),
    isNull(outages.endedAt),
  );
  const buildingIdCache = createProcessCache(
    BUILDING_CACHE_TTL_SECONDS * 1000,
    async () => {
      const rows = await database
        .select({ buildingId: outageBuildings.buildingId })
        .from(outageBuildings)
        .innerJoin(outages, isActiveOutage);
      return new Set(rows.map(row => row.buildingId));
    },
  );
  const listQuery = database
    .select({
      id: outages.id,
      serviceKinds: AFFECTED_KINDS,
      note: outages.note,
      expectedEndAt: selectIsoInstant(outages.expectedEndAt),
    })
    .from(outageBuildings)
    .innerJoin(outages, isActiveOutage)
    .innerJoin(
      contractLinks,
      and(
        eq(contractLinks.userId, sql.placeholder('userId')),
        eq(contractLinks.contractId, sql.placeholder('contractId')),
      ),
    )
    .where(eq(outageBuildings.buildingId, sql.placeholder('buildingId')))
    .orderBy(outages.createdAt)
    .prepare('select_outages');

  return async resident => {
    if (!(await buildingIdCache.get()).has(resident.buildingId)) {
      return [];
    }
    const rows = await listQuery.execute({ ...resident });
    return rows.filter(row => row.serviceKinds.length > 0);
  };
}
