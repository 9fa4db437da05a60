import {
  type CallState,
  type DoorKind,
  type DoorLogEntry,
  type DoorResult,
  getCurrentCallState,
  type Page,
  type PageQuery,
} from '@domivo/domain';
import { createPage, getPageParameters } from '../../http/paging';
import type { ServerContext } from '../../ServerContext';
import { createSignedFileUrl } from '../files/signedUrls';
import { getSnapshotFileKey } from './deletion';

export interface LogViewer {
  contractId: string;
  userId: string;
  /** Otherwise the user sees their own openings, and the calls since they joined. */
  canSeeHousehold: boolean;
}

/** The columns of the other kinds are null. */
interface LogRow {
  id: string;
  at: Date;
  kind: DoorLogEntry['kind'];
  doorKind: DoorKind;
  doorName: string;
  result: DoorResult;
  isByGuard: boolean;
  plate: string | null;
  guestName: string | null;
  userId: string | null;
  userName: string | null;
  userPhone: string | null;
  callId: string;
  intercomId: string;
  doorId: string;
  state: CallState;
  doorOpened: boolean;
  isForwarded: boolean;
  answeredAt: Date | null;
  endedAt: Date | null;
  elapsedMs: number;
  snapshotId: string | null;
}

/**
 * Each source contributes at most one page, from its own index. Their ids are
 * interleaved as 3n, 3n + 1 and 3n + 2, so that one cursor serves all three.
 * Parameters: contractId, userId, canSeeHousehold, cursorTime, cursorId, rowLimit.
 */
const PAGE_STATEMENT = {
  name: 'select_door_log_page',
  text: `
    with entries as (
      (
        select 3 * id as id, created_at as at,
          case when pass_id is null then 'opening' else 'pass_entry' end as kind,
          door_kind, door_name, result, source, user_id, pass_id, null::uuid as call_id
        from door_commands
        where contract_id = $1 and ($3 or user_id = $2) and (created_at, 3 * id) < ($4, $5)
        order by created_at desc, door_commands.id desc limit $6
      ) union all (
        select 3 * id + 1, created_at, 'pass_entry', null, null, null, 'guard', null, pass_id, null
        from guard_entries
        where contract_id = $1 and $3 and (created_at, 3 * id + 1) < ($4, $5)
        order by created_at desc, id desc limit $6
      ) union all (
        select 3 * id + 2, started_at, 'call', null, null, null, null, null, null, call_id
        from contract_calls
        where contract_id = $1 and (started_at, 3 * id + 2) < ($4, $5)
          and started_at >= case when $3 then '-infinity' else (
            select created_at from contract_links where contract_id = $1 and user_id = $2
          ) end
        order by started_at desc, id desc limit $6
      )
      order by at desc, id desc limit $6
    )
    select entries.id, at, entries.kind, door_kind as "doorKind", result,
      coalesce(door_name, intercoms.name) as "doorName",
      source = 'guard' as "isByGuard", plate, guest_name as "guestName",
      users.id as "userId", link.member_name as "userName", users.phone as "userPhone",
      calls.id as "callId", intercom_id as "intercomId", door_id as "doorId", state,
      door_opened as "doorOpened", is_forwarded as "isForwarded",
      answered_at as "answeredAt", ended_at as "endedAt",
      1000 * date_part('epoch', now() - calls.started_at) as "elapsedMs",
      snapshot.id as "snapshotId"
    from entries
      left join passes on passes.id = pass_id
      left join calls on calls.id = entries.call_id
      left join intercoms on intercoms.id = intercom_id
      left join call_snapshots as snapshot on snapshot.contract_id = $1
        and snapshot.call_id = entries.call_id and is_stored and snapshot.expires_at > now()
      left join contract_links as link on link.contract_id = $1
        and link.user_id = coalesce(entries.user_id, answer_user_id) and ($3 or link.user_id = $2)
      left join users on users.id = coalesce(entries.user_id, link.user_id)
    order by at desc, entries.id desc`,
};

function createEntry(
  { config }: ServerContext,
  { contractId, userId }: LogViewer,
  row: LogRow,
): DoorLogEntry {
  const { id, kind, doorKind, doorName, result, snapshotId } = row;
  const at = row.at.toISOString();
  const user = row.userId
    ? {
        isCaller: row.userId === userId,
        name: row.userName,
        phone: row.userPhone,
      }
    : null;
  if (kind === 'opening') {
    return { id, at, kind, doorKind, doorName, result, user };
  }
  if (kind === 'pass_entry') {
    const { isByGuard, plate, guestName } = row;
    return { id, at, kind, doorName, result, isByGuard, plate, guestName };
  }
  return {
    id,
    at,
    kind,
    user,
    snapshotUrl:
      snapshotId && createSignedFileUrl(config, getSnapshotFileKey(snapshotId)),
    call: {
      id: row.callId,
      contractId,
      intercomId: row.intercomId,
      intercomName: doorName,
      doorId: row.doorId,
      state: getCurrentCallState(row.state, row.elapsedMs),
      doorOpened: row.doorOpened,
      isForwarded: row.isForwarded,
      startedAt: at,
      answeredAt: row.answeredAt?.toISOString() ?? null,
      endedAt: row.endedAt?.toISOString() ?? null,
    },
  };
}

export async function listLogEntries(
  context: ServerContext,
  viewer: LogViewer,
  page: PageQuery,
): Promise<Page<DoorLogEntry>> {
  const { contractId, userId, canSeeHousehold } = viewer;
  const { cursorTime, cursorId, rowLimit } = getPageParameters(page);
  const { rows } = await context.database.$client.query<LogRow>({
    ...PAGE_STATEMENT,
    values: [
      contractId,
      userId,
      canSeeHousehold,
      cursorTime,
      cursorId,
      rowLimit,
    ],
  });
  return createPage(
    rows.map(row => createEntry(context, viewer, row)),
    page.limit,
    entry => entry.at,
  );
}
