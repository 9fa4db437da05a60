import { sql, type SQL } from 'drizzle-orm';
import { pipelineStatement, type Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
} from '../../database/statements';
import {
  CONTRACT_USER_COLUMNS,
  type ContractUser,
  matchPermittedLink,
} from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { selectEventPublication } from '../events/channel';
import { IS_SESSION_LIVE } from '../sessions/service';
import { authSessions } from '../sessions/tables';
import { contractCalls } from './tables';

export type CallKey = Placeholders<{ callId: string }>;

/** Matches the links of the users whom the call rings. */
function matchRecipientLink({ callId }: CallKey): SQL {
  return sql`${matchPermittedLink('doors')} and ${contractLinks.contractId} in (
    select ${contractCalls.contractId} from ${contractCalls}
    where ${contractCalls.callId} = ${callId})`;
}

const selectRecipients = defineStatement((executor, key: CallKey) =>
  executor
    .select(CONTRACT_USER_COLUMNS)
    .from(contractLinks)
    .where(matchRecipientLink(key)),
);

export function listCallRecipients(
  transaction: Transaction,
  callId: string,
): Promise<ContractUser[]> {
  return selectRecipients(transaction, { callId });
}

const notifyRecipients = defineSqlStatement((key: CallKey) => {
  const event = sql`json_build_object('type', 'call.updated',
    'callId', ${key.callId}::uuid, 'contractId', ${contractLinks.contractId})`;
  return sql`select ${selectEventPublication(contractLinks.userId, event)}
    from ${contractLinks} where ${matchRecipientLink(key)}`;
});

export function publishCallUpdate(
  transaction: Transaction,
  callId: string,
): Promise<void> {
  return pipelineStatement(
    transaction,
    notifyRecipients(transaction, { callId }),
  );
}

const selectRingingSession = defineSqlStatement(
  (values: Placeholders<{ callId: string; declinedUserIds: string[] }>) => sql`
    select from ${authSessions}
    where ${IS_SESSION_LIVE} and ${authSessions.userId} = any(array(
      select ${contractLinks.userId} from ${contractLinks}
      where ${matchRecipientLink(values)}
        and ${contractLinks.userId} <> all(${values.declinedUserIds})))`,
);

/** Whether a recipient who is not in `declinedUserIds` is signed in. */
export async function hasRingingSession(
  transaction: Transaction,
  callId: string,
  declinedUserIds: string[],
): Promise<boolean> {
  const { rowCount } = await selectRingingSession(transaction, {
    callId,
    declinedUserIds,
  });
  return Boolean(rowCount);
}
