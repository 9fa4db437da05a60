import { type Barrier, type DoorKind, type Intercom } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { batchCalls, matchAnyId } from '../../database/batchedCalls';
import type { Database, Executor } from '../../database/connection';
import { requireFound } from '../../http/problems';
import type { DoorDevice } from '../../integrations/doors/DoorController';
import { selectBuildingComplexId } from '../addresses/queries';
import { matchPermittedLink } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import { barriers, intercoms } from './tables';

export interface Door extends Omit<DoorDevice, 'password'> {
  /** An intercom's doorId or a barrier's id. */
  id: string;
  name: string;
  encryptedPassword: string;
}

export interface DoorSelector {
  kind: DoorKind;
  doorId: string;
  userId: string;
  /** Defaults to the user's first contract that has the door. */
  contractId?: string;
}

type PermittedDoor = Door & { contractId: string; userId: string };

export interface DoorQueries {
  listIntercoms(contractId: string): Promise<Intercom[]>;
  listBarriers(contractId: string): Promise<Barrier[]>;
  findPermittedDoor(selector: DoorSelector): Promise<PermittedDoor | undefined>;
}

// Only the flat decides access: neither the balance nor a service's status does.
const IS_CONTRACT_INTERCOM = sql`${intercoms.buildingId} = ${contracts.buildingId}
  and (${intercoms.isShared} or ${intercoms.entranceId} = ${contracts.entranceId})`;
const IS_CONTRACT_BARRIER = eq(
  barriers.complexId,
  selectBuildingComplexId(contracts.buildingId),
);

const DOOR_SOURCES = {
  intercom: {
    table: intercoms,
    idColumn: intercoms.doorId,
    isContractDoor: IS_CONTRACT_INTERCOM,
  },
  barrier: {
    table: barriers,
    idColumn: barriers.id,
    isContractDoor: IS_CONTRACT_BARRIER,
  },
};

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

/** Puts "Gate 2" before "Gate 10". */
function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.sort((left, right) =>
    NAME_COLLATOR.compare(left.name, right.name),
  );
}

function preparePermittedDoorQuery(
  database: Database,
  kind: DoorKind,
): DoorQueries['findPermittedDoor'] {
  const { table, idColumn, isContractDoor } = DOOR_SOURCES[kind];
  const query = database
    .select({
      id: idColumn,
      name: table.name,
      model: table.model,
      url: table.url,
      username: table.username,
      encryptedPassword: table.encryptedPassword,
      relayNumber: table.relayNumber,
      contractId: contracts.id,
      userId: contractLinks.userId,
    })
    .from(contractLinks)
    .innerJoin(contracts, eq(contracts.id, contractLinks.contractId))
    .innerJoin(table, isContractDoor)
    .where(
      and(
        matchAnyId(idColumn, sql.placeholder('doorIds')),
        matchAnyId(contractLinks.userId, sql.placeholder('userIds')),
        matchPermittedLink('doors'),
      ),
    )
    .orderBy(contractLinks.createdAt)
    .prepare(`select_permitted_${kind}`);

  return batchCalls(async selectors => {
    const doors = await query.execute({
      doorIds: selectors.map(selector => selector.doorId),
      userIds: selectors.map(selector => selector.userId),
    });
    // The rows belong to several users, so each selector must match its own.
    return selectors.map(({ doorId, userId, contractId }) =>
      doors.find(
        door =>
          door.userId === userId &&
          door.id === doorId.toLowerCase() &&
          (!contractId || door.contractId === contractId.toLowerCase()),
      ),
    );
  });
}

export function prepareDoorQueries(database: Database): DoorQueries {
  const isRequestedContract = eq(contracts.id, sql.placeholder('contractId'));
  const intercomQuery = database
    .select({
      id: intercoms.id,
      name: intercoms.name,
      doorId: intercoms.doorId,
    })
    .from(contracts)
    .innerJoin(intercoms, IS_CONTRACT_INTERCOM)
    .where(isRequestedContract)
    .prepare('select_intercoms');
  const barrierQuery = database
    .select({
      id: barriers.id,
      name: barriers.name,
      complexId: barriers.complexId,
    })
    .from(contracts)
    .innerJoin(barriers, IS_CONTRACT_BARRIER)
    .where(isRequestedContract)
    .prepare('select_barriers');
  const permittedDoorQueries = {
    intercom: preparePermittedDoorQuery(database, 'intercom'),
    barrier: preparePermittedDoorQuery(database, 'barrier'),
  };

  return {
    listIntercoms: async contractId =>
      sortByName(await intercomQuery.execute({ contractId })),
    listBarriers: async contractId =>
      sortByName(await barrierQuery.execute({ contractId })),
    findPermittedDoor: selector =>
      permittedDoorQueries[selector.kind](selector),
  };
}

/** Throws `not_found` unless the complex has the barrier. */
export async function getBarrierDoor(
  executor: Executor,
  { id, complexId }: Pick<Barrier, 'id' | 'complexId'>,
): Promise<Door> {
  const [door] = await executor
    .select()
    .from(barriers)
    .where(and(eq(barriers.id, id), eq(barriers.complexId, complexId)));
  return requireFound(door, 'barrier', id);
}
