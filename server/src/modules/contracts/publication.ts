// Expressions that send a contract's event from the statement that causes it.
import type { ContractPermission, ServerEvent } from '@domivo/domain';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { selectEventPublication } from '../events/channel';
import { matchPermittedLink } from './links';
import { contractLinks } from './tables';

/** The types of the events that have no field besides `contractId`. */
type ContractEventType<Event = ServerEvent> = Event extends {
  type: infer Type;
  contractId: string;
}
  ? keyof Event extends 'type' | 'contractId'
    ? Type
    : never
  : never;

/** Sends the event to the user of the query's `contract_links` row. */
export function selectLinkPublication(type: ContractEventType): SQL {
  const event = sql`json_build_object('type', ${type}::text, 'contractId', ${contractLinks.contractId})`;
  return selectEventPublication(contractLinks.userId, event);
}

/** Does what publishContractEvent does, in a select list or a RETURNING list. */
export function selectContractPublication(
  contractId: SQLWrapper,
  permission: ContractPermission,
  type: ContractEventType,
): SQL {
  return sql`(
    select count(${selectLinkPublication(type)}) from ${contractLinks}
    where ${and(eq(contractLinks.contractId, contractId), matchPermittedLink(permission))}
  )`;
}
