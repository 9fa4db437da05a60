import {
  entranceCreationSchema,
  entranceRecordSchema,
  entranceUpdateSchema,
  flatInputSchema,
  flatRangeSchema,
  flatRecordSchema,
  idSchema,
  parseFlatNumber,
} from '@domivo/domain';
import { eq, like, sql } from 'drizzle-orm';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { selectLeadingNumber } from '../addresses/leadingNumber';
import { getEntranceBuildingId } from '../addresses/queries';
import { buildings, complexes, entrances, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { BUILDING_FIELDS, listBuildingJoins } from '../staff/buildingJoins';
import { registerStaffCrud } from '../staff/crud';
import {
  defineFilter,
  filterByValue,
  searchTextSchema,
} from '../staff/filters';
import {
  COMPLEX_TEXT,
  defineOrderedBuildingText,
  defineTextSource,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { publishResidentUpdates } from './residents';

const ENTRANCE_PARENT_FIELDS = {
  complexId: buildings.complexId,
  ...BUILDING_FIELDS,
};

const BUILDING_ORDER = [complexes.name, buildings.address];

const addressFilter = filterByIndexedText(
  COMPLEX_TEXT,
  defineOrderedBuildingText(complexes.name),
  defineTextSource(flats.id, flats.number),
);

function parseNumberPrefix(text: string): string | undefined {
  const number = parseFlatNumber(text);
  return number.ok && /^[\d/.-]+\p{L}?$/u.test(number.value)
    ? number.value
    : undefined;
}

/** A flat number alone matches the start of numbers, and no building's address. */
const flatSearchFilter = defineFilter(
  searchTextSchema,
  text => {
    const prefix = parseNumberPrefix(text);
    return prefix
      ? like(flats.number, `${prefix}%`)
      : addressFilter.match(text);
  },
  async (search, text) =>
    parseNumberPrefix(text)
      ? undefined
      : addressFilter.findCandidates(search, text),
);

const insertFlatRange = defineSqlStatement(
  (
    values: Placeholders<{
      buildingId: string;
      entranceId: string;
      firstNumber: number;
      lastNumber: number;
    }>,
  ) => sql`
    insert into ${flats} (building_id, entrance_id, number)
    select ${values.buildingId}, ${values.entranceId},
      generate_series(${values.firstNumber}::bigint, ${values.lastNumber}::bigint)
    on conflict do nothing`,
);

export function registerEntranceRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'entrances',
    table: entrances,
    itemSchema: entranceRecordSchema,
    fields: ENTRANCE_PARENT_FIELDS,
    joins: listBuildingJoins(entrances.buildingId),
    complexId: buildings.complexId,
    orderBy: [
      ...BUILDING_ORDER,
      selectLeadingNumber(entrances.name),
      entrances.name,
    ],
    filters: {
      q: filterByIndexedText(
        COMPLEX_TEXT,
        defineOrderedBuildingText(complexes.name),
        defineTextSource(entrances.id, entrances.name),
      ),
      buildingId: filterByValue(entrances.buildingId, idSchema),
    },
  });
  registerStaffCrud(resource, {
    creationSchema: entranceCreationSchema,
    updateSchema: entranceUpdateSchema,
    isDeletable: true,
  });
  registerStaffAction(resource, {
    action: 'add-flats',
    summary: 'Add the flats of a range of numbers that the building lacks',
    body: flatRangeSchema,
    auditedFields: ['firstNumber', 'lastNumber'],
    async apply(transaction, { row: { id, buildingId }, body }) {
      await insertFlatRange(transaction, {
        ...body,
        buildingId,
        entranceId: id,
      });
    },
  });
}

export function registerFlatRoutes(app: HttpApp, context: ServerContext): void {
  const resource = registerStaffResource(app, context, {
    name: 'flats',
    table: flats,
    itemSchema: flatRecordSchema,
    fields: { ...ENTRANCE_PARENT_FIELDS, entranceName: entrances.name },
    joins: [
      [entrances, eq(entrances.id, flats.entranceId)],
      ...listBuildingJoins(flats.buildingId),
    ],
    complexId: buildings.complexId,
    orderBy: [...BUILDING_ORDER, flats.leadingNumber, flats.number],
    scannedFields: ['complexId', 'complexName', 'buildingAddress'],
    filters: {
      q: flatSearchFilter,
      buildingId: filterByValue(flats.buildingId, idSchema),
    },
  });
  registerStaffCrud(resource, {
    creationSchema: flatInputSchema,
    updateSchema: flatInputSchema,
    isDeletable: true,
    async getValues(body, { transaction, previous }) {
      const buildingId = await getEntranceBuildingId(
        transaction,
        body.entranceId,
      );
      // A flat keeps its building, so flats_entrance_fk refuses a move out of it.
      return { ...body, buildingId: previous?.buildingId ?? buildingId };
    },
    async onChange({ transaction, previous, current }) {
      if (previous && current) {
        await publishResidentUpdates(
          transaction,
          eq(contracts.flatId, current.id),
        );
      }
    },
  });
}
