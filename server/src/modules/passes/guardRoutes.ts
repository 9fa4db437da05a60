import {
  parsePlate,
  passEntryResultSchema,
  passEntrySchema,
  passRecordSchema,
} from '@domivo/domain';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { pipelineStatement } from '../../database/connection';
import { pipelineInsert } from '../../database/rows';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import { getRequestTimeMs } from '../../http/requestTime';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { prepareDoorCommands } from '../doors/commands';
import { getBarrierDoor } from '../doors/queries';
import {
  type Candidate,
  defineFilter,
  type SearchContext,
  searchTextSchema,
} from '../staff/filters';
import { defineTextSource, filterByIndexedText } from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { recordEntry } from './changes';
import { selectComparableName, selectComparablePlate } from './comparableText';
import { IS_VISIBLE_TO_GUARD, PASS_VALIDITY } from './queries';
import { guardEntries, passes } from './tables';

const PLATE = selectComparablePlate(passes.plate);
const PLATE_TEXT = defineTextSource(passes.id, PLATE);
const plateFilter = filterByIndexedText({
  ...PLATE_TEXT,
  selectIds: word => PLATE_TEXT.selectIds(selectComparablePlate(word)),
});
const guestNameFilter = filterByIndexedText(
  defineTextSource(passes.id, selectComparableName(passes.guestName)),
);

function normalizeName(text: string): string {
  return text.replace(/ё/gi, 'е').replaceAll('’', "'");
}

/** Matches the whole code, a part of the plate, or words of the guest's name. */
function matchSearchText(text: string): SQL | undefined {
  const matchesName = guestNameFilter.match(normalizeName(text));
  // A typed code has the same separators as a plate.
  const identifier = parsePlate(text);
  return identifier.ok
    ? or(
        matchesName,
        eq(passes.code, identifier.value),
        sql`strpos(${PLATE}, (select ${selectComparablePlate(identifier.value)})) > 0`,
      )
    : matchesName;
}

async function findSearchCandidates(
  search: SearchContext,
  text: string,
): Promise<Candidate[] | undefined> {
  const byName = await guestNameFilter.findCandidates(
    search,
    normalizeName(text),
  );
  const identifier = parsePlate(text);
  if (!byName || !identifier.ok) {
    return byName;
  }
  const byPlate = await plateFilter.findCandidates(search, identifier.value);
  return byPlate?.concat(byName, eq(passes.code, identifier.value));
}

export function registerGuardRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const commands = prepareDoorCommands(context);
  const resource = registerStaffResource(app, context, {
    name: 'passes',
    table: passes,
    itemSchema: passRecordSchema,
    fields: {
      validity: PASS_VALIDITY,
      buildingAddress: buildings.address,
      flatNumber: flats.number,
      timeZone: selectBuildingTimeZone(context.config),
    },
    joins: [
      [contracts, eq(contracts.id, passes.contractId)],
      [
        buildings,
        and(
          eq(buildings.id, contracts.buildingId),
          eq(buildings.complexId, passes.complexId),
        ),
      ],
      [
        flats,
        and(eq(flats.id, contracts.flatId), eq(flats.buildingId, buildings.id)),
      ],
    ],
    where: IS_VISIBLE_TO_GUARD,
    complexId: passes.complexId,
    orderBy: [passes.endsAt],
    isDescending: true,
    filters: {
      q: defineFilter(searchTextSchema, matchSearchText, findSearchCandidates),
    },
  });

  registerStaffAction(resource, {
    action: 'record-entry',
    summary: 'Record an entry with a valid pass, and optionally open a barrier',
    body: passEntrySchema,
    auditedFields: ['barrierId'],
    response: passEntryResultSchema,
    async apply(
      transaction,
      { row: { id, complexId, contractId }, staff, body: { barrierId } },
    ) {
      const { validity } = await resource.getRecord(transaction, staff, id);
      if (validity !== 'valid') {
        throw new ProblemError(
          'pass_not_valid',
          `pass id=${id} has validity=${validity}`,
        );
      }
      const entry = { passId: id, contractId };
      await pipelineStatement(transaction, recordEntry(transaction, entry));
      if (!barrierId) {
        await pipelineInsert(transaction, guardEntries, entry);
      }
      return {
        door: barrierId
          ? await getBarrierDoor(transaction, { id: barrierId, complexId })
          : undefined,
        entry,
      };
    },
    complete: async ({ door, entry }, { staff, reply }) => ({
      result:
        door &&
        (await commands.sendCommand(
          'barrier',
          door,
          {
            ...entry,
            source: 'guard',
            staffId: staff.id,
          },
          getRequestTimeMs(reply),
        )),
    }),
  });
}
