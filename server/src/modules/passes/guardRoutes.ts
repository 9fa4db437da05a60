import {
  parsePlate,
  passEntryResultSchema,
  passEntrySchema,
  passRecordSchema,
} from '@domivo/domain';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import { getRequestTimeMs } from '../../http/requestTime';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { prepareDoorCommands } from '../doors/commands';
import { getBarrierDoor } from '../doors/queries';
import { defineFilter, filterByText, searchTextSchema } from '../staff/filters';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { recordEntry } from './changes';
import { selectComparablePlate } from './plateEvents';
import { IS_VISIBLE_TO_GUARD, PASS_VALIDITY } from './queries';
import { guardEntries, passes } from './tables';

const guestNameFilter = filterByText(
  sql`translate(${passes.guestName}, 'Ёё’', 'Ее''')`,
);

/** Matches the whole code, a part of the plate, or words of the guest's name. */
function matchSearchText(text: string): SQL | undefined {
  const matchesName = guestNameFilter.match(
    text.replace(/ё/gi, 'е').replaceAll('’', "'"),
  );
  // A typed code has the same separators as a plate.
  const identifier = parsePlate(text);
  return identifier.ok
    ? or(
        matchesName,
        eq(passes.code, identifier.value),
        sql`strpos(${selectComparablePlate(passes.plate)}, ${selectComparablePlate(identifier.value)}) > 0`,
      )
    : matchesName;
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
    filters: { q: defineFilter(searchTextSchema, matchSearchText) },
  });

  registerStaffAction(resource, {
    action: 'record-entry',
    summary: 'Record an entry with a valid pass, and optionally open a barrier',
    body: passEntrySchema,
    auditedFields: ['barrierId'],
    response: passEntryResultSchema,
    async apply(transaction, { record, body: { barrierId } }) {
      const { id, complexId, validity } = record;
      if (validity !== 'valid') {
        throw new ProblemError(
          'pass_not_valid',
          `pass id=${id} has validity=${validity}`,
        );
      }
      const entry = await recordEntry(transaction, id);
      if (!barrierId) {
        await transaction.insert(guardEntries).values(entry);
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
