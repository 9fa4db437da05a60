import type { ComplexState } from '@domivo/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../../database/connection';
import { buildings, complexes, flats } from '../addresses/tables';
import type { ContractUser } from '../contracts/links';
import { contracts } from '../contracts/tables';
import { requests } from '../requests/tables';
import { managementContacts, memberships } from './tables';

export const IS_REQUEST_OPEN = inArray(requests.status, ['new', 'in_progress']);

/** With parameters, no reusable plan could use the partial index. */
const IS_OPEN_CONNECTION_REQUEST =
  sql`${requests.type} = 'building_connection' and ${IS_REQUEST_OPEN}`.inlineParams();

export interface MembershipQueries {
  getComplexState(contractUser: ContractUser): Promise<ComplexState>;
}

export function prepareMembershipQueries(
  database: Database,
): MembershipQueries {
  const stateQuery = database
    .select({
      complex: { id: complexes.id, name: complexes.name },
      building: { buildingAddress: buildings.address },
      contact: {
        name: managementContacts.name,
        phone: managementContacts.phone,
      },
      membership: { id: memberships.id, status: memberships.status },
      flat: flats.number,
      requestedAt: requests.createdAt,
    })
    .from(contracts)
    .leftJoin(
      buildings,
      and(eq(buildings.id, contracts.buildingId), buildings.isConnected),
    )
    .leftJoin(complexes, eq(complexes.id, buildings.complexId))
    .leftJoin(
      managementContacts,
      eq(managementContacts.complexId, complexes.id),
    )
    .leftJoin(memberships, eq(memberships.contractId, contracts.id))
    .leftJoin(flats, eq(flats.id, memberships.flatId))
    .leftJoin(
      requests,
      and(eq(requests.contractId, contracts.id), IS_OPEN_CONNECTION_REQUEST),
    )
    .where(eq(contracts.id, sql.placeholder('contractId')))
    .prepare('select_complex_state');

  return {
    async getComplexState({ userId, contractId }) {
      const { complex, building, contact, membership, flat, requestedAt } =
        getOnlyRow(await stateQuery.execute({ contractId }));
      return {
        contractId,
        complex: complex && building && { ...complex, ...building, contact },
        membership:
          complex && membership && flat
            ? { ...membership, userId, complexId: complex.id, flat }
            : null,
        connectionRequestedAt: requestedAt?.toISOString() ?? null,
      };
    },
  };
}
