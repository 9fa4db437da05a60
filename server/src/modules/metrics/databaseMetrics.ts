import { type SQL, sql } from 'drizzle-orm';
import { Gauge, Registry } from 'prom-client';
import type { ServerContext } from '../../ServerContext';
import { billingSynchronizations } from '../billing/tables';
import { payments } from '../payments/tables';

interface GaugeDefinition {
  name: string;
  help: string;
  /** Selects `value`. Each other column is a label. */
  query: SQL;
}

const UNCREDITED_PAYMENTS = sql`
  ${payments} where ${payments.creditStatus} in ('queued', 'unconfirmed')
`;

const GAUGES: GaugeDefinition[] = [
  {
    name: 'domivo_jobs',
    help: 'Jobs in the queue; a failed job has used all its attempts',
    query: sql`
      select task_identifier as task,
        case
          when locked_at is not null then 'running'
          when attempts >= max_attempts then 'failed'
          when run_at <= now() then 'due'
          else 'scheduled'
        end as state,
        count(*) as value
      from graphile_worker.jobs group by 1, 2
    `,
  },
  {
    name: 'domivo_oldest_due_job_age_seconds',
    help: 'Time for which the oldest due job has waited for a worker',
    query: sql`
      select extract(epoch from now() - min(run_at)) as value
      from graphile_worker.jobs
      where locked_at is null and attempts < max_attempts and run_at <= now()
    `,
  },
  {
    name: 'domivo_uncredited_payments',
    help: 'Succeeded payments whose credit billing has not confirmed',
    query: sql`select count(*) as value from ${UNCREDITED_PAYMENTS}`,
  },
  {
    name: 'domivo_oldest_uncredited_payment_age_seconds',
    help: 'Time since the oldest uncredited payment succeeded',
    query: sql`
      select extract(epoch from now() - min(${payments.completedAt})) as value
      from ${UNCREDITED_PAYMENTS}
    `,
  },
  {
    name: 'domivo_billing_synchronization_timestamp_seconds',
    help: 'Unix time at which every contract was last synchronized',
    query: sql`
      select extract(epoch from max(${billingSynchronizations.completedAt})) as value
      from ${billingSynchronizations}
    `,
  },
];

/**
 * Returns the gauges that all processes share, in Prometheus's text format. When a
 * query fails, the remaining gauges are absent and domivo_database_up is 0.
 */
export async function readDatabaseMetrics({
  database,
  logger,
}: ServerContext): Promise<string> {
  const registry = new Registry();
  const registers = [registry];
  const upGauge = new Gauge({
    name: 'domivo_database_up',
    help: 'Whether the queries of this scrape succeeded',
    registers,
  });
  try {
    for (const { name, help, query } of GAUGES) {
      const { rows, fields } =
        await database.execute<Record<string, string>>(query);
      const labelNames = fields
        .map(field => field.name)
        .filter(fieldName => fieldName !== 'value');
      const gauge = new Gauge({ name, help, labelNames, registers });
      for (const { value, ...labels } of rows) {
        gauge.set(labels, Number(value ?? 0));
      }
    }
    upGauge.set(1);
  } catch (error) {
    logger.warn({ err: error }, 'metrics query failed');
  }
  return registry.metrics();
}
