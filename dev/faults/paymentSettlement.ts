import { setTimeout as sleep } from 'node:timers/promises';
import type { CreditResendResult, Page } from '@domivo/domain';
import type { FaultEnvironment } from './Scenario';

const POLL_INTERVAL_MS = 500;
const SETTLEMENT_TIMEOUT_MS = 180_000;

/**
 * Skips the server's waits: backoff, a page's expiry, billing's processing time
 * and the autopay schedule. It neither unlocks a job nor replaces a lost one.
 * Rows younger than 3 s can still have a vendor request in flight.
 */
const TIME_SKIP_SQL = [
  `update payments set created_at = created_at - interval '1 hour'
   where id in (
     select id from payments
     where status <> 'succeeded' and age(now(), created_at) between '3 s' and '1 hour'
     for update skip locked)`,
  `update payments set credit_requested_at = credit_requested_at - interval '1 hour'
   where id in (
     select id from payments
     where credit_status = 'unconfirmed'
       and age(now(), credit_requested_at) between '3 s' and '1 hour'
     for update skip locked)`,
  `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
   from graphile_worker.jobs where run_at > now()`,
  `select graphile_worker.add_job('enqueue_autopay_attempts')
   where exists (select from autopays where last_attempt_at is null)`,
];

const UNSETTLED_WORK_SQL = `
  select 'payment ' || id || ' ' || coalesce(credit_status::text, status::text) as name
  from payments where next_check_at is not null
  union all select 'autopay ' || id from autopays where last_attempt_at is null
  union all select 'job ' || task_identifier from graphile_worker.jobs where locked_at is not null`;

/** Two agents resend each credit of the staff queue at once. Returns how many were sent. */
async function resendUnconfirmedCredits(
  { cluster }: FaultEnvironment,
  headers: Record<string, string>,
): Promise<number> {
  const queue = await cluster.sendRequest(0, {
    method: 'GET',
    path: '/staff/payments?isUnsettled=true&stage=unconfirmed',
    headers,
  });
  let resentCount = 0;
  for (const { id } of (queue?.body as Page<{ id: string }> | undefined)
    ?.items ?? []) {
    const path = `/staff/payments/${id}/resend-credit`;
    const responses = await cluster.sendDuplicates({
      method: 'POST',
      path,
      headers,
    });
    resentCount += responses.filter(
      response => (response?.body as CreditResendResult | undefined)?.isResent,
    ).length;
  }
  return resentCount;
}

/** Waits until no payment can change. Returns the number of credits that staff resent. */
export async function settlePayments(
  environment: FaultEnvironment,
  staffHeaders: Record<string, string>,
): Promise<number> {
  const deadline = Date.now() + SETTLEMENT_TIMEOUT_MS;
  let resentCount = 0;
  for (;;) {
    const { rows } = await environment.pool.query(UNSETTLED_WORK_SQL);
    if (rows.length === 0) {
      return resentCount;
    }
    if (Date.now() > deadline) {
      throw new Error(
        `unsettled after SETTLEMENT_TIMEOUT_MS=${SETTLEMENT_TIMEOUT_MS}: ${rows.map(row => row.name).join(', ')}`,
      );
    }
    for (const statement of TIME_SKIP_SQL) {
      await environment.pool.query(statement);
    }
    resentCount += await resendUnconfirmedCredits(environment, staffHeaders);
    await sleep(POLL_INTERVAL_MS);
  }
}
