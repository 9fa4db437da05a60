import { DAY_SECONDS } from '@domivo/domain';
import { lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Config } from '../../config';
import { BATCH_SIZE } from '../../database/batches';
import { addSecondsToNow } from '../../database/columns';
import { billingSynchronizations } from '../billing/tables';
import { contractLinks } from '../contracts/tables';
import { doorCommands } from '../doors/tables';
import { importantMessages } from '../importantMessages/tables';
import { broadcasts, notifications } from '../notifications/tables';
import { guardEntries, passes } from '../passes/tables';
import { auditEntries } from '../staff/tables';

const HISTORY_RETENTION_DAYS = 180;
/** A payload can hold personal data, which a data deletion does not reach. */
const FAILED_JOB_RETENTION_DAYS = 7;

/** A table whose `id` increases with `createdAt`. */
type LogTable = PgTable & { id: PgColumn; createdAt: PgColumn };

function matchOlderThan(instant: SQLWrapper, dayCount: number): SQL {
  return lt(instant, addSecondsToNow(-dayCount * DAY_SECONDS));
}

/** Reads the start of the primary key, so `createdAt` needs no index. */
function matchExpiredBatch(table: LogTable, retentionDays: number): SQL {
  return sql`
    ${table.id} = any(array(select id from ${table} order by id limit ${BATCH_SIZE}))
    and ${matchOlderThan(table.createdAt, retentionDays)}
  `;
}

/**
 * Links are locked before notifications, as every other writer does. A locked link
 * is left for the next run, since waiting for it could deadlock with a broadcast.
 */
const DELETE_NOTIFICATIONS = sql`
  with expired as (
    select ${notifications.id}
    from ${notifications} join ${contractLinks} using (user_id, contract_id)
    where ${matchExpiredBatch(notifications, HISTORY_RETENTION_DAYS)}
    for no key update of ${contractLinks} skip locked
  ), deleted as (
    delete from ${notifications} where id = any(array(select id from expired))
    returning user_id, contract_id, is_read
  ), recounted as (
    update ${contractLinks}
    set unread_notification_count = unread_notification_count - unread.count
    from (
      select user_id, contract_id, count(*) from deleted where not is_read group by 1, 2
    ) as unread
    where ${contractLinks.userId} = unread.user_id
      and ${contractLinks.contractId} = unread.contract_id
  )
  select from deleted
`;

/** The console shows the delivery counts of an important message's broadcast. */
const DELETE_BROADCASTS = sql`
  delete from ${broadcasts}
  where ${matchOlderThan(broadcasts.completedAt, HISTORY_RETENTION_DAYS)}
    and not exists (
      select from ${importantMessages}
      where ${importantMessages.broadcastId} = ${broadcasts.id}
    )
`;

const DELETE_PASSES = sql`
  delete from ${passes} where ${matchOlderThan(passes.endsAt, HISTORY_RETENTION_DAYS)}
`;

/** The next synchronization continues from the latest one, whatever its age. */
const DELETE_BILLING_SYNCHRONIZATIONS = sql`
  delete from ${billingSynchronizations}
  where ${matchOlderThan(billingSynchronizations.startedAt, HISTORY_RETENTION_DAYS)}
    and started_at < (select max(started_at) from ${billingSynchronizations})
`;

const DELETE_FAILED_JOBS = sql`
  select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where attempts >= max_attempts and locked_at is null
      and ${matchOlderThan(sql`run_at`, FAILED_JOB_RETENTION_DAYS)}
    limit ${BATCH_SIZE}
  ))
`;

/** Each statement is repeated until its row count is 0. */
export function listRetentionStatements(config: Config): SQL[] {
  const deleteLogBatch = (table: LogTable, retentionDays: number): SQL =>
    sql`delete from ${table} where ${matchExpiredBatch(table, retentionDays)}`;
  return [
    DELETE_FAILED_JOBS,
    DELETE_BILLING_SYNCHRONIZATIONS,
    DELETE_BROADCASTS,
    DELETE_PASSES,
    DELETE_NOTIFICATIONS,
    deleteLogBatch(doorCommands, HISTORY_RETENTION_DAYS),
    deleteLogBatch(guardEntries, HISTORY_RETENTION_DAYS),
    deleteLogBatch(auditEntries, config.AUDIT_RETENTION_DAYS),
  ];
}
