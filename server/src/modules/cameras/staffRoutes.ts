import {
  cameraAssignmentSchema,
  cameraDeviceCreationSchema,
  cameraDeviceSchema,
  cameraDeviceUpdateSchema,
  commonCameraSchema,
  idSchema,
  parseCameraSerial,
} from '@domivo/domain';
import { and, eq, isNotNull, or, type SQL, sql } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../database/statements';
import type { HttpApp } from '../../http/app';
import { createFieldProblem } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { buildings } from '../addresses/tables';
import { findOpenContract } from '../contracts/queries';
import { contracts } from '../contracts/tables';
import { registerStaffCrud } from '../staff/crud';
import {
  defineFilter,
  filterByValue,
  searchTextSchema,
} from '../staff/filters';
import {
  BUILDING_TEXT,
  defineTextSource,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import {
  assignDevice,
  publishCameraChanges,
  releaseCameras,
  selectAssignments,
} from './assignments';
import { createSourceUrlCipher, hashVerificationCode } from './secrets';
import { enqueueStreamSynchronization } from './streams';
import { cameraDevices, cameras, spareCameras } from './tables';

const ASSIGNMENT = sql`case
  when ${cameras.contractId} is not null then 'contract'
  when ${cameras.buildingId} is not null then 'building'
  else 'none' end`;

const ASSIGNMENT_CONDITIONS = {
  contract: isNotNull(cameras.contractId),
  building: isNotNull(cameras.buildingId),
  none: sql`${cameraDevices.serial} in (select serial from ${spareCameras})`,
};

const textFilter = filterByIndexedText(
  defineTextSource(cameraDevices.id, cameraDevices.serial, cameraDevices.model),
  defineTextSource(contracts.id, contracts.number),
  BUILDING_TEXT,
);

function listSerialMatches(text: string): SQL[] {
  const serial = parseCameraSerial(text);
  return serial.ok ? [eq(cameraDevices.serial, serial.value)] : [];
}

/** Also finds a serial that is typed as on the label, with dashes or "S/N". */
const searchFilter = defineFilter(
  searchTextSchema,
  text => or(textFilter.match(text), ...listSerialMatches(text)),
  async (search, text) =>
    (await textFilter.findCandidates(search, text))?.concat(
      listSerialMatches(text),
    ),
);

const renameCommonCamera = defineStatement(
  (
    executor,
    values: Placeholders<Record<'deviceId' | 'buildingId' | 'name', string>>,
  ) =>
    executor
      .update(cameras)
      .set({ name: values.name })
      .where(
        and(
          eq(cameras.deviceId, values.deviceId),
          eq(cameras.buildingId, values.buildingId),
        ),
      ),
);

export function registerCameraStaffRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { config } = context;
  const cipher = createSourceUrlCipher(config);
  const inventory = registerStaffResource(app, context, {
    name: 'cameras',
    table: cameraDevices,
    itemSchema: cameraDeviceSchema,
    fields: {
      hasVerificationCode: isNotNull(cameraDevices.verificationCodeHash),
      assignment: ASSIGNMENT,
      assignedAt: cameras.assignedAt,
      name: cameras.name,
      contractId: cameras.contractId,
      contractNumber: contracts.number,
      buildingId: cameras.buildingId,
      buildingAddress: buildings.address,
    },
    joins: [
      [cameras, eq(cameras.serial, cameraDevices.serial)],
      [contracts, eq(contracts.id, cameras.contractId)],
      [buildings, eq(buildings.id, cameras.buildingId)],
    ],
    orderBy: [cameraDevices.serial],
    filters: {
      q: searchFilter,
      assignment: defineFilter(
        cameraDeviceSchema.shape.assignment,
        assignment => ASSIGNMENT_CONDITIONS[assignment],
      ),
      contractId: filterByValue(cameras.contractId, idSchema),
      buildingId: filterByValue(cameras.buildingId, idSchema),
    },
  });

  registerStaffCrud(inventory, {
    creationSchema: cameraDeviceCreationSchema,
    updateSchema: cameraDeviceUpdateSchema,
    isDeletable: true,
    getValues: ({ sourceUrl, verificationCode, ...columns }) => ({
      ...columns,
      encryptedSourceUrl: sourceUrl ? cipher.encrypt(sourceUrl) : undefined,
      verificationCodeHash: verificationCode
        ? hashVerificationCode(config, verificationCode)
        : undefined,
    }),
    async onChange({ transaction, current }) {
      if (current) {
        const rows = await selectAssignments(transaction, {
          deviceId: current.id,
        });
        await enqueueStreamSynchronization(transaction, rows);
        await publishCameraChanges(transaction, rows);
      }
    },
  });

  registerStaffAction(inventory, {
    action: 'assign',
    summary: 'Assign an unassigned camera to a contract and start recording',
    body: cameraAssignmentSchema,
    auditedFields: ['contractNumber'],
    async apply(transaction, { row, body }) {
      const contract = await findOpenContract(transaction, body.contractNumber);
      if (!contract) {
        throw createFieldProblem([
          { field: 'contractNumber', code: 'contract_not_found' },
        ]);
      }
      await assignDevice(transaction, row, { contractId: contract.id });
    },
  });

  registerStaffAction(inventory, {
    action: 'share',
    summary:
      "Make an unassigned camera common to a building's residents, or rename it",
    body: commonCameraSchema,
    auditedFields: ['buildingId', 'name'],
    async apply(transaction, { row, body }) {
      const { rowCount } = await renameCommonCamera(transaction, {
        ...body,
        deviceId: row.id,
      });
      if (!rowCount) {
        await assignDevice(transaction, row, body);
      }
    },
  });

  registerStaffAction(inventory, {
    action: 'unassign',
    summary: 'End the assignment of a camera, and delete its stream and clips',
    apply: (transaction, { row }) =>
      releaseCameras(transaction, eq(cameras.deviceId, row.id)),
  });
}
