import { randomUUID } from 'node:crypto';
import { buildingUpdateSchema } from '@domivo/domain';
import { z } from 'zod';
import { buildings, complexes, entrances, flats } from '../../addresses/tables';
import { publishResidentUpdates } from '../../addressRegister/residents';
import { loadTimeZones } from '../../addressRegister/timeZones';
import { contracts } from '../../contracts/tables';
import { booleanCell, ENTRANCE_CELLS, FLAT_CELLS } from '../cells';
import {
  type ImportContext,
  type ImportDefinition,
  type RecordChange,
  refuseCell,
  type RowPlan,
} from '../ImportDefinition';
import {
  type Building,
  type Complex,
  type Entrance,
  type Flat,
  indexFlats,
  loadAddressIndex,
  matchAny,
  ROOT_ID,
} from '../lookups';
import { createNameKey, type NameIndex } from '../NameIndex';
import { saveRecords } from '../recordWrites';

const rowSchema = z.object({
  ...ENTRANCE_CELLS,
  ...FLAT_CELLS,
  timeZone: buildingUpdateSchema.shape.timeZone,
  isConnected: booleanCell.optional(),
});

const BUILDING_SETTINGS = ['timeZone', 'isConnected'] as const;

type BuildingSettings = Partial<
  Pick<Building, (typeof BUILDING_SETTINGS)[number]>
>;

interface FlatPlan extends RowPlan {
  flat: RecordChange<Flat>;
}

/** The changes of the flats' parents, by id. They are written before any flat. */
interface ParentChanges {
  complexes: Map<string, RecordChange<Complex>>;
  buildings: Map<string, RecordChange<Building>>;
  entrances: Map<string, RecordChange<Entrance>>;
}

function planCreation<Item extends { id: string }>(
  index: NameIndex<Item>,
  changes: Map<string, RecordChange<Item>>,
  values: Omit<Item, 'id'>,
): Item {
  const current = index.addItem({ ...values, id: randomUUID() } as Item);
  changes.set(current.id, { current });
  return current;
}

/** Empties `parents`, so that a later batch does not write them again. */
async function saveParents(
  context: ImportContext,
  parents: ParentChanges,
): Promise<void> {
  await saveRecords(
    context,
    { table: complexes, resourceName: 'complexes', auditedFields: ['name'] },
    [...parents.complexes.values()],
  );
  const buildingIds = await saveRecords(
    context,
    {
      table: buildings,
      resourceName: 'buildings',
      auditedFields: ['complexId', 'address', ...BUILDING_SETTINGS],
    },
    [...parents.buildings.values()],
  );
  await saveRecords(
    context,
    {
      table: entrances,
      resourceName: 'entrances',
      auditedFields: ['buildingId', 'name'],
    },
    [...parents.entrances.values()],
  );
  if (buildingIds.length > 0) {
    await publishResidentUpdates(
      context.transaction,
      matchAny(contracts.buildingId, buildingIds),
    );
  }
  Object.values(parents).forEach(changes => changes.clear());
}

/** A row is a flat, and creates the complex, building and entrance that it names. */
export const addressImport: ImportDefinition<
  z.output<typeof rowSchema>,
  FlatPlan
> = {
  rowSchema,
  async startRun(context) {
    const index = await loadAddressIndex(context.transaction);
    const findTimeZone = await loadTimeZones(context.transaction);
    const settingsByBuildingId = new Map<string, BuildingSettings>();
    const parents: ParentChanges = {
      complexes: new Map(),
      buildings: new Map(),
      entrances: new Map(),
    };

    /** Returns the non-blank `rowSettings`, on which a building's rows must agree. */
    function planSettings(
      building: Building,
      rowSettings: BuildingSettings,
    ): BuildingSettings {
      const fileSettings = settingsByBuildingId.get(building.id) ?? {};
      const settings: BuildingSettings = {};
      for (const name of BUILDING_SETTINGS) {
        const value = rowSettings[name];
        if (value !== undefined) {
          if ((fileSettings[name] ?? value) !== value) {
            refuseCell('building_conflict', name);
          }
          Object.assign(settings, { [name]: value });
        }
      }
      settingsByBuildingId.set(building.id, { ...fileSettings, ...settings });
      parents.buildings.set(building.id, {
        ...(parents.buildings.get(building.id) ?? { previous: building }),
        current: { ...building, ...fileSettings, ...settings },
      });
      return settings;
    }

    return {
      async loadBatch(rows) {
        const storedFlats = indexFlats(await index.loadFlats(rows));
        return row => {
          const { id: complexId } =
            index.complexes.findItem(ROOT_ID, row.complexName) ??
            planCreation(index.complexes, parents.complexes, {
              name: row.complexName,
            });
          const building =
            index.buildings.findItem(complexId, row.buildingAddress) ??
            planCreation(index.buildings, parents.buildings, {
              complexId,
              ...buildingUpdateSchema.parse({ address: row.buildingAddress }),
            });
          const buildingId = building.id;
          const { id: entranceId } =
            index.entrances.findItem(buildingId, row.entranceName) ??
            planCreation(index.entrances, parents.entrances, {
              buildingId,
              name: row.entranceName,
            });
          const settings = planSettings(building, {
            isConnected: row.isConnected,
            timeZone: row.timeZone
              ? (findTimeZone(row.timeZone) ??
                refuseCell('time_zone_unknown', 'timeZone'))
              : undefined,
          });
          const previous = storedFlats.findItem(buildingId, row.flatNumber);
          const current = {
            id: previous?.id ?? randomUUID(),
            buildingId,
            entranceId,
            number: row.flatNumber,
          };
          return {
            key: createNameKey(buildingId, row.flatNumber),
            previous: previous && { ...building, ...previous },
            current: { ...current, ...settings },
            flat: { previous, current },
          };
        };
      },
      async writeBatch(plans) {
        await saveParents(context, parents);
        const flatIds = await saveRecords(
          context,
          {
            table: flats,
            resourceName: 'flats',
            auditedFields: ['entranceId', 'number'],
          },
          plans.map(plan => plan.flat),
        );
        await publishResidentUpdates(
          context.transaction,
          matchAny(contracts.flatId, flatIds),
        );
      },
    };
  },
};
