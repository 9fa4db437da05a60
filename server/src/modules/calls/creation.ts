import { parseFlatNumber, PERMITTED_ROLES } from '@domivo/domain';
import { runTransaction } from '../../database/connection';
import { ASYNCHRONOUS_COMMIT } from '../../database/statements';
import type { PanelCall } from '../../integrations/calls/CallGateway';
import type { ServerContext } from '../../ServerContext';
import { EVENT_CHANNEL } from '../events/channel';
import { callStartedHook } from './hooks';

/**
 * The phones ring only at the commit, so this is one round trip that does not
 * wait for the disk. The next commit, which createCall starts at once, does. A
 * conflict is the caller's repeat of an attempt that was not acknowledged.
 */
const CREATION_STATEMENT = {
  name: 'create_call',
  text: `
    with recipient as (
      select contracts.id
      from intercoms
      join flats on flats.building_id = intercoms.building_id
        and (intercoms.is_shared or flats.entrance_id = intercoms.entrance_id)
      join contracts on contracts.flat_id = flats.id and not contracts.is_closed
      where intercoms.id = $2 and flats.number = $3
    ), new_call as (
      insert into calls (id, intercom_id, offer_sdp)
      select $1::uuid, $2, $4 from recipient limit 1
      on conflict do nothing
    ), new_contract_call as (
      insert into contract_calls (contract_id, call_id)
      select id, $1 from recipient
      on conflict do nothing
    )
    select ${ASYNCHRONOUS_COMMIT}, (
      select count(pg_notify('${EVENT_CHANNEL}', json_build_object(
        'userId', user_id,
        'event', json_build_object('type', 'call.ringing', 'contractId', contract_id, 'callId', $1)
      )::text))
      from contract_links
      where contract_id = recipient.id and role = any($5) and (ends_at <= now()) is not true
    ) from recipient`,
};

/**
 * Rings the open contracts of the dialled flat. Returns false, and stores
 * nothing, unless the panel serves a flat with that number and a contract.
 */
export async function createCall(
  { database, logger, runHook }: ServerContext,
  { id, intercomId, dialledNumber, offerSdp }: PanelCall,
): Promise<boolean> {
  const flatNumber = parseFlatNumber(dialledNumber);
  if (!flatNumber.ok) {
    return false;
  }
  const { rows } = await database.$client.query({
    ...CREATION_STATEMENT,
    values: [id, intercomId, flatNumber.value, offerSdp, PERMITTED_ROLES.doors],
  });
  if (rows.length === 0) {
    return false;
  }
  await runTransaction(database, transaction =>
    runHook(transaction, callStartedHook, { callId: id }),
  ).catch(error => logger.error({ err: error }, 'callStartedHook failed'));
  return true;
}
