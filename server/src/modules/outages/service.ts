import {
  type OutageCreation,
  type OutageUpdate,
  SERVICE_KINDS,
} from '@domivo/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { NOW } from '../../database/columns';
import { getOnlyRow, type Transaction } from '../../database/connection';
import { createFieldProblem, ProblemError } from '../../http/problems';
import { enqueueJobs } from '../../jobs/definitions';
import { buildings } from '../addresses/tables';
import { announceOutageJob } from './announcement';
import { BUILDING_CACHE_TTL_SECONDS } from './queries';
import { outageBuildings, outages } from './tables';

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

/** Returns the id of the outage. */
export async function createOutage(
  transaction: Transaction,
  input: OutageCreation,
): Promise<string> {
  const buildingIds = [...new Set(input.buildingIds)];
  const buildingCount = await transaction.$count(
    buildings,
    inArray(buildings.id, buildingIds),
  );
  if (buildingCount !== buildingIds.length) {
    throw createFieldProblem([{ field: 'buildingIds', code: 'invalid_value' }]);
  }
  const serviceKinds = SERVICE_KINDS.filter(kind =>
    input.serviceKinds.includes(kind),
  );
  const { outageId } = getOnlyRow(
    await transaction
      .insert(outages)
      .values({ ...getEstimateValues(input), serviceKinds })
      .returning({ outageId: outages.id }),
  );
  const targets = buildingIds.map(buildingId => ({ outageId, buildingId }));
  await transaction.insert(outageBuildings).values(targets);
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
  outageId: string,
  values: PgUpdateSetSource<typeof outages>,
): Promise<void> {
  const { rowCount } = await transaction
    .update(outages)
    .set(values)
    .where(and(eq(outages.id, outageId), isNull(outages.endedAt)));
  if (!rowCount) {
    throw new ProblemError('outage_ended', `outage id=${outageId} has ended`);
  }
  const targets = await transaction
    .select({
      outageId: outageBuildings.outageId,
      buildingId: outageBuildings.buildingId,
    })
    .from(outageBuildings)
    .where(eq(outageBuildings.outageId, outageId));
  await enqueueJobs(transaction, announceOutageJob, targets);
}

export function updateOutage(
  transaction: Transaction,
  outageId: string,
  update: OutageUpdate,
): Promise<void> {
  return changeActiveOutage(transaction, outageId, getEstimateValues(update));
}

export function endOutage(
  transaction: Transaction,
  outageId: string,
): Promise<void> {
  return changeActiveOutage(transaction, outageId, { endedAt: NOW });
}
