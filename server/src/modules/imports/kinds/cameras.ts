import { randomUUID } from 'node:crypto';
import { cameraDeviceUpdateSchema, contractNumberSchema } from '@domivo/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import type { z } from 'zod';
import {
  publishCameraChanges,
  releaseCamerasOfClosedContracts,
} from '../../cameras/assignments';
import {
  createSourceUrlCipher,
  hashVerificationCode,
} from '../../cameras/secrets';
import { enqueueStreamSynchronization } from '../../cameras/streams';
import { cameraDevices, cameras } from '../../cameras/tables';
import { contracts } from '../../contracts/tables';
import { integerCell } from '../cells';
import {
  type ImportContext,
  type ImportDefinition,
  refuseCell,
  type RowPlan,
} from '../ImportDefinition';
import { loadByIdentifier, loadOpenContracts, matchAny } from '../lookups';
import { insertAuditEntries, insertRows, saveRecords } from '../recordWrites';
import { encryptIfChanged } from '../secrets';

const rowSchema = cameraDeviceUpdateSchema.extend({
  retentionDays: integerCell.pipe(cameraDeviceUpdateSchema.shape.retentionDays),
  contractNumber: contractNumberSchema.optional(),
});

interface CameraPlan extends RowPlan {
  device: Omit<typeof cameraDevices.$inferSelect, 'formerContractIds'>;
  /** Set when the row assigns an unassigned camera. */
  contract?: { id: string; number: string };
}

async function assignDevices(
  context: ImportContext,
  plans: CameraPlan[],
): Promise<void> {
  const { transaction } = context;
  const assignments = plans.flatMap(({ device, contract }) =>
    contract ? { device, contract } : [],
  );
  const contractIds = assignments.map(({ contract }) => contract.id);
  // A closure waits for this lock, and one since the planning is applied below.
  const lockedContracts = await transaction
    .select({ id: contracts.id, isClosed: contracts.isClosed })
    .from(contracts)
    .where(matchAny(contracts.id, contractIds))
    .for('share');
  await insertRows(
    transaction,
    cameras,
    assignments.map(({ device: { id, serial, retentionDays }, contract }) => ({
      deviceId: id,
      serial,
      retentionDays,
      contractId: contract.id,
    })),
  );
  await releaseCamerasOfClosedContracts(transaction, {
    contractIds: lockedContracts.filter(row => row.isClosed).map(row => row.id),
  });
  await insertAuditEntries(
    context,
    'cameras',
    assignments.map(({ device, contract }) => ({
      action: 'assign',
      recordId: device.id,
      details: { contractNumber: contract.number },
    })),
  );
}

/** A row never ends an assignment, since that deletes the camera's footage. */
export const cameraImport: ImportDefinition<
  z.output<typeof rowSchema>,
  CameraPlan
> = {
  rowSchema,
  async startRun(context) {
    const { transaction, config } = context;
    const cipher = createSourceUrlCipher(config);
    return {
      async loadBatch(rows) {
        const getContract = await loadOpenContracts(transaction, rows);
        const findDevice = await loadByIdentifier(
          'serial',
          rows.map(row => row.serial),
          async serials =>
            transaction
              .select({
                ...getTableColumns(cameraDevices),
                cameraId: cameras.id,
                contractId: cameras.contractId,
              })
              .from(cameraDevices)
              .leftJoin(cameras, eq(cameras.deviceId, cameraDevices.id))
              .where(matchAny(cameraDevices.serial, serials)),
          device => device.serial,
        );
        return ({
          sourceUrl,
          verificationCode,
          contractNumber,
          ...columns
        }) => {
          const previous = findDevice(columns.serial);
          const contract = contractNumber
            ? getContract(contractNumber)
            : undefined;
          if (
            contract &&
            previous?.cameraId &&
            previous.contractId !== contract.id
          ) {
            refuseCell('camera_assigned', 'contractNumber');
          }
          if (
            contract &&
            !previous?.cameraId &&
            previous?.formerContractIds.includes(contract.id)
          ) {
            refuseCell('camera_released', 'contractNumber');
          }
          // An old file must not restore the code that a former owner knows.
          const isCodeAccepted = previous?.verificationCodeHash !== null;
          const device = {
            ...columns,
            id: previous?.id ?? randomUUID(),
            encryptedSourceUrl:
              encryptIfChanged(
                cipher,
                sourceUrl,
                previous?.encryptedSourceUrl,
              ) ?? refuseCell('required', 'sourceUrl'),
            verificationCodeHash:
              verificationCode && isCodeAccepted
                ? hashVerificationCode(config, verificationCode)
                : (previous?.verificationCodeHash ?? null),
          };
          return {
            key: device.serial,
            previous,
            current: contract ? { ...device, contractId: contract.id } : device,
            device,
            contract: previous?.cameraId ? undefined : contract,
          };
        };
      },
      async writeBatch(plans) {
        await saveRecords(
          context,
          {
            table: cameraDevices,
            resourceName: 'cameras',
            auditedFields: ['serial', 'model', 'retentionDays'],
          },
          plans.map(({ previous, device }) => ({ previous, current: device })),
        );
        await assignDevices(context, plans);
        const assignedCameras = await transaction
          .select()
          .from(cameras)
          .where(
            matchAny(
              cameras.deviceId,
              plans.map(plan => plan.device.id),
            ),
          );
        await enqueueStreamSynchronization(
          transaction,
          assignedCameras,
          'bulk',
        );
        await publishCameraChanges(transaction, assignedCameras);
      },
    };
  },
};
