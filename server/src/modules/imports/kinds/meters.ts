import { randomUUID } from 'node:crypto';
import { METER_KINDS, meterCreationSchema } from '@domivo/domain';
import { z } from 'zod';
import { publishToFlatMembers } from '../../memberships/members';
import { KIND_CELLS } from '../../meters/export';
import { meterReadings, meters } from '../../meters/tables';
import { booleanCell, createChoiceCell, FLAT_CELLS } from '../cells';
import {
  type ImportDefinition,
  refuseCell,
  type RowPlan,
} from '../ImportDefinition';
import { indexFlats, loadAddressIndex, matchAny } from '../lookups';
import { createNameKey, NameIndex } from '../NameIndex';
import { insertRows, saveRecords } from '../recordWrites';

const rowSchema = z.object({
  ...FLAT_CELLS,
  kind: createChoiceCell(METER_KINDS, kind =>
    Object.values(KIND_CELLS[kind]).map(([label]) => String(label)),
  ),
  // The readings export puts a number sign before a serial.
  serial: z
    .string()
    .transform(text => text.replace(/^№/, ''))
    .pipe(meterCreationSchema.shape.serial),
  value: meterCreationSchema.shape.value.optional(),
  isActive: booleanCell.optional(),
});

interface MeterPlan extends RowPlan {
  current: Pick<
    typeof meters.$inferSelect,
    'id' | 'flatId' | 'kind' | 'serial' | 'isActive'
  >;
  /** Absent for a stored meter, whose readings an import never changes. */
  initialValue?: number;
}

/** A meter is identified by its flat and its serial. */
export const meterImport: ImportDefinition<
  z.output<typeof rowSchema>,
  MeterPlan
> = {
  rowSchema,
  async startRun(context) {
    const { transaction } = context;
    const index = await loadAddressIndex(transaction);
    return {
      async loadBatch(rows) {
        const flats = await index.loadFlats(rows);
        const storedFlats = indexFlats(flats);
        const storedMeters = new NameIndex(
          'serial',
          await transaction
            .select()
            .from(meters)
            .where(
              matchAny(
                meters.flatId,
                flats.map(flat => flat.id),
              ),
            ),
          meter => [meter.flatId, meter.serial],
        );
        return ({ kind, serial, value, isActive, ...row }) => {
          const flat = storedFlats.getItem(
            index.getBuilding(row).id,
            row.flatNumber,
          );
          const previous = storedMeters.findItem(flat.id, serial);
          if (previous && previous.kind !== kind) {
            refuseCell('meter_kind_differs', 'kind');
          }
          return {
            key: createNameKey(flat.id, serial),
            previous,
            current: {
              id: previous?.id ?? randomUUID(),
              flatId: flat.id,
              kind,
              serial: previous?.serial ?? serial,
              isActive: isActive ?? previous?.isActive ?? true,
            },
            initialValue: previous
              ? undefined
              : (value ?? refuseCell('required', 'value')),
          };
        };
      },
      async writeBatch(plans) {
        await saveRecords(
          context,
          {
            table: meters,
            resourceName: 'meters',
            auditedFields: ['flatId', 'kind', 'serial', 'isActive'],
          },
          plans,
        );
        await insertRows(
          transaction,
          meterReadings,
          plans.flatMap(({ current, initialValue: value }) =>
            value === undefined ? [] : { meterId: current.id, value },
          ),
        );
        await publishToFlatMembers(transaction, {
          flatIds: plans.map(plan => plan.current.flatId),
        });
      },
    };
  },
};
