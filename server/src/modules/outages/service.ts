import {
  type OutageCreation,
  type OutageUpdate,
  SERVICE_KINDS,
} from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { matchAnyId } from '../../database/batchedCalls';
import { NOW } from '../../database/columns';
import { pipelineStatement, type Transaction } from '../../database/connection';
import { insertRow, pipelineUpdate } from '../../database/rows';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
} from '../../database/statements';
import { createFieldProblem, ProblemError } from '../../http/problems';
import { enqueueJobs } from '../../jobs/definitions';
import { buildings } from '../addresses/tables';
import { announceOutageJob } from './announcement';
import { BUILDING_CACHE_TTL_SECONDS } from './queries';
import { outageBuildings, outages } from './tables';

/** An outage whose row lock the transaction holds. */
type LockedOutage = typeof outages.$inferSelect;

function getEstimateValues({ note, expectedEndAt }: OutageUpdate): {
  note: string | null;
  expectedEndAt: Date;
} {
  if (Date.parse(expectedEndAt) <= Date.now()) {
    throw createFieldProblem([
      { field: 'expectedEndAt', code: 'time_in_past' },
    ]);
  }
  return { note: note || null, expectedEndAt: new Date(expectedEndAt) };
}

const selectBuildings = defineStatement(
  (executor, { buildingIds }: Placeholders<{ buildingIds: string[] }>) =>
    executor
      .select({ id: buildings.id })
      .from(buildings)
      .where(matchAnyId(buildings.id, buildingIds)),
);

const insertTargets = defineSqlStatement(
  (values: Placeholders<{ outageId: string; buildingIds: string[] }>) => sql`
    insert into ${outageBuildings} (outage_id, building_id)
    select ${values.outageId}, unnest(${values.buildingIds}::uuid[])`,
);

const selectTargets = defineStatement(
  (executor, { outageId }: Placeholders<{ outageId: string }>) =>
    executor
      .select({
        outageId: outageBuildings.outageId,
        buildingId: outageBuildings.buildingId,
      })
      .from(outageBuildings)
      .where(eq(outageBuildings.outageId, outageId)),
);

/** Returns the id of the outage. */
export async function createOutage(
  transaction: Transaction,
  input: OutageCreation,
): Promise<string> {
  const buildingIds = [...new Set(input.buildingIds)];
  const knownBuildings = await selectBuildings(transaction, { buildingIds });
  if (knownBuildings.length !== buildingIds.length) {
    throw createFieldProblem([{ field: 'buildingIds', code: 'invalid_value' }]);
  }
  const serviceKinds = SERVICE_KINDS.filter(kind =>
    input.serviceKinds.includes(kind),
  );
  const { id: outageId } = await insertRow(transaction, outages, {
    ...getEstimateValues(input),
    serviceKinds,
  });
  const targets = buildingIds.map(buildingId => ({ outageId, buildingId }));
  await pipelineStatement(
    transaction,
    insertTargets(transaction, { outageId, buildingIds }),
  );
  // A notified app reads Home, so every process must know the buildings by then.
  await enqueueJobs(
    transaction,
    announceOutageJob,
    targets,
    BUILDING_CACHE_TTL_SECONDS + 1,
  );
  return outageId;
}

async function changeActiveOutage(
  transaction: Transaction,
  { id: outageId, endedAt }: LockedOutage,
  values: PgUpdateSetSource<typeof outages>,
): Promise<void> {
  if (endedAt) {
    throw new ProblemError('outage_ended', `outage id=${outageId} has ended`);
  }
  await pipelineUpdate(transaction, outages, outageId, values);
  const targets = await selectTargets(transaction, { outageId });
  await enqueueJobs(transaction, announceOutageJob, targets);
}

export function updateOutage(
  transaction: Transaction,
  outage: LockedOutage,
  update: OutageUpdate,
): Promise<void> {
  return changeActiveOutage(transaction, outage, getEstimateValues(update));
}

export function endOutage(
  transaction: Transaction,
  outage: LockedOutage,
): Promise<void> {
  return changeActiveOutage(transaction, outage, { endedAt: NOW });
}
