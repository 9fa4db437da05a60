import { contractNumberSchema } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { NOW } from '../../../database/columns';
import type { Transaction } from '../../../database/connection';
import { publishResidentUpdates } from '../../addressRegister/residents';
import { cameras } from '../../cameras/tables';
import { flatAssignedHook } from '../../contracts/flatHooks';
import { contracts } from '../../contracts/tables';
import { FLAT_CELLS } from '../cells';
import {
  type ImportDefinition,
  refuseCell,
  type RowPlan,
} from '../ImportDefinition';
import {
  type Flat,
  indexFlats,
  loadAddressIndex,
  loadOpenContracts,
  matchAny,
} from '../lookups';
import { insertAuditEntries } from '../recordWrites';

const rowSchema = z.object({
  contractNumber: contractNumberSchema,
  ...FLAT_CELLS,
});

interface AssignmentPlan extends RowPlan {
  flat: Flat;
  auditDetails: Record<string, unknown>;
}

/** Returns the ids of the rows' contracts that have private cameras. */
async function loadCameraOwnerIds(
  transaction: Transaction,
  rows: { contractNumber: string }[],
): Promise<Set<string>> {
  const contractNumbers = rows.map(row => row.contractNumber);
  const owners = await transaction
    .select({ id: contracts.id })
    .from(contracts)
    .innerJoin(cameras, eq(cameras.contractId, contracts.id))
    .where(matchAny(contracts.number, contractNumbers));
  return new Set(owners.map(({ id }) => id));
}

/** A row is new while its contract has no flat, and changed when it moves it. */
export const assignmentImport: ImportDefinition<
  z.output<typeof rowSchema>,
  AssignmentPlan
> = {
  rowSchema,
  async startRun(context) {
    const { transaction } = context;
    const index = await loadAddressIndex(transaction);
    return {
      async loadBatch(rows) {
        const storedFlats = indexFlats(await index.loadFlats(rows));
        const getContract = await loadOpenContracts(transaction, rows);
        const cameraOwnerIds = await loadCameraOwnerIds(transaction, rows);
        return ({ contractNumber, ...row }) => {
          const { id, flatId: previousFlatId } = getContract(contractNumber);
          const flat = storedFlats.getItem(
            index.getBuilding(row).id,
            row.flatNumber,
          );
          if (
            previousFlatId &&
            previousFlatId !== flat.id &&
            cameraOwnerIds.has(id)
          ) {
            refuseCell('contract_has_cameras', 'flatNumber');
          }
          return {
            key: id,
            previous: previousFlatId
              ? { id, flatId: previousFlatId }
              : undefined,
            current: { id, flatId: flat.id },
            flat,
            auditDetails: { contractNumber, previousFlatId, flatId: flat.id },
          };
        };
      },
      async writeBatch(plans) {
        const contractIds = plans.map(plan => plan.current.id);
        const rows = plans.map(({ current, flat }) => ({
          ...flat,
          ...current,
        }));
        await transaction
          .update(contracts)
          .set({
            flatId: sql`source."flatId"`,
            entranceId: sql`source."entranceId"`,
            buildingId: sql`source."buildingId"`,
            flatAssignedAt: NOW,
          })
          .from(
            sql`json_to_recordset(${JSON.stringify(rows)})
              as source(id uuid, "flatId" uuid, "entranceId" uuid, "buildingId" uuid)`,
          )
          .where(eq(contracts.id, sql`source.id`));
        await context.runHook(transaction, flatAssignedHook, { contractIds });
        await publishResidentUpdates(
          transaction,
          matchAny(contracts.id, contractIds),
        );
        await insertAuditEntries(
          context,
          'flat-assignments',
          plans.map(({ current, auditDetails }) => ({
            action: 'update',
            recordId: current.id,
            details: auditDetails,
          })),
        );
      },
    };
  },
};
