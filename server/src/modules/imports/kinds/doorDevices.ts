import { randomUUID } from 'node:crypto';
import {
  DEVICE_MODELS,
  type DeviceModel,
  deviceInputSchema,
  intercomInputSchema,
} from '@domivo/domain';
import { z } from 'zod';
import type { SecretCipher } from '../../../secretCipher';
import { createDevicePasswordCipher } from '../../doors/commands';
import { createIntercomSourceCipher } from '../../doors/panelCamera';
import { barriers, intercoms } from '../../doors/tables';
import {
  booleanCell,
  COMPLEX_CELLS,
  createChoiceCell,
  ENTRANCE_CELLS,
  integerCell,
} from '../cells';
import { type ImportDefinition, refuseCell } from '../ImportDefinition';
import { loadAddressIndex, ROOT_ID } from '../lookups';
import { createNameKey, NameIndex } from '../NameIndex';
import { saveRecords } from '../recordWrites';
import { encryptIfChanged } from '../secrets';

type Device = Omit<typeof barriers.$inferSelect, 'complexId'>;

const MODEL_LABELS: Partial<Record<DeviceModel, string[]>> = {
  beward: ['Beward DKS'],
  shelly: ['Shelly Gen2'],
};

const AUDITED_FIELDS = [
  'name',
  'model',
  'url',
  'username',
  'relayNumber',
] as const;

const deviceRowSchema = z.object({
  ...deviceInputSchema.shape,
  model: createChoiceCell(DEVICE_MODELS, model => MODEL_LABELS[model] ?? []),
  relayNumber: integerCell.optional(),
});

const barrierRowSchema = deviceRowSchema.extend(COMPLEX_CELLS);

const intercomRowSchema = deviceRowSchema.extend({
  ...ENTRANCE_CELLS,
  isShared: booleanCell.optional(),
  sourceUrl: intercomInputSchema.shape.sourceUrl,
});

function planDevice(
  cipher: SecretCipher,
  row: z.output<typeof deviceRowSchema>,
  previous: Device | undefined,
): Device {
  const { password, ...device } = deviceInputSchema.parse({
    ...row,
    relayNumber: row.relayNumber ?? previous?.relayNumber,
  });
  // A changed `url` would otherwise deliver the stored password to any host.
  const storedPassword =
    previous?.url === device.url ? previous.encryptedPassword : undefined;
  return {
    ...device,
    id: previous?.id ?? randomUUID(),
    name: previous?.name ?? device.name,
    encryptedPassword:
      encryptIfChanged(cipher, password, storedPassword) ??
      refuseCell('required', 'password'),
  };
}

/** A panel is identified by its entrance and its name. */
export const intercomImport: ImportDefinition<
  z.output<typeof intercomRowSchema>
> = {
  rowSchema: intercomRowSchema,
  async startRun(context) {
    const cipher = createDevicePasswordCipher(context.config);
    const sourceCipher = createIntercomSourceCipher(context.config);
    const index = await loadAddressIndex(context.transaction);
    const storedIntercoms = new NameIndex(
      'name',
      await context.transaction.select().from(intercoms),
      intercom => [intercom.entranceId, intercom.name],
    );
    return {
      loadBatch: async () => row => {
        const { id: entranceId, buildingId } = index.entrances.getItem(
          index.getBuilding(row).id,
          row.entranceName,
        );
        const previous = storedIntercoms.findItem(entranceId, row.name);
        return {
          key: createNameKey(entranceId, row.name),
          previous,
          current: {
            ...planDevice(cipher, row, previous),
            entranceId,
            buildingId,
            isShared: row.isShared ?? previous?.isShared ?? false,
            encryptedSourceUrl:
              encryptIfChanged(
                sourceCipher,
                row.sourceUrl,
                previous?.encryptedSourceUrl ?? undefined,
              ) ?? null,
          },
        };
      },
      async writeBatch(plans) {
        await saveRecords(
          context,
          {
            table: intercoms,
            resourceName: 'intercoms',
            auditedFields: [...AUDITED_FIELDS, 'entranceId', 'isShared'],
          },
          plans,
        );
      },
    };
  },
};

/** A barrier is identified by its complex and its name. */
export const barrierImport: ImportDefinition<
  z.output<typeof barrierRowSchema>
> = {
  rowSchema: barrierRowSchema,
  async startRun(context) {
    const cipher = createDevicePasswordCipher(context.config);
    const { complexes } = await loadAddressIndex(context.transaction);
    const storedBarriers = new NameIndex(
      'name',
      await context.transaction.select().from(barriers),
      barrier => [barrier.complexId, barrier.name],
    );
    return {
      loadBatch: async () => row => {
        const complexId = complexes.getItem(ROOT_ID, row.complexName).id;
        const previous = storedBarriers.findItem(complexId, row.name);
        return {
          key: createNameKey(complexId, row.name),
          previous,
          current: { ...planDevice(cipher, row, previous), complexId },
        };
      },
      async writeBatch(plans) {
        await saveRecords(
          context,
          {
            table: barriers,
            resourceName: 'barriers',
            auditedFields: [...AUDITED_FIELDS, 'complexId'],
          },
          plans,
        );
      },
    };
  },
};
