import type { PlateEventOutcome } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import type { PlateEvent } from '../../integrations/plateCameras/messages';
import type { DoorCommands } from '../doors/commands';
import type { barriers } from '../doors/tables';
import { recordEntry } from './changes';
import { selectComparablePlate } from './comparableText';
import { IS_ACTIVE, PASS_VALIDITY } from './queries';
import { passes, plateCaptures } from './tables';

/** After an outage, a camera uploads the events of cars that have long left. */
const MAX_EVENT_AGE_MS = 30_000;
const REPEAT_INTERVAL_SECONDS = 10;

type Capture = Record<'complexId' | 'barrierId' | 'plate', string> & {
  capturedAt: Date;
};

/** Yields the plate's valid pass. Of concurrent equal events, one has `isClaimed`. */
const claimCapture = defineSqlStatement(
  (values: Placeholders<Capture>) => sql<{
    passId: string;
    contractId: string;
    isClaimed: boolean;
  }>`
    with pass as (
      select id, contract_id from ${passes}
      where ${and(
        // The subquery hides the complex's size, so PostgreSQL reuses one plan.
        eq(passes.complexId, sql`(select ${values.complexId}::uuid)`),
        IS_ACTIVE,
        eq(PASS_VALIDITY, 'valid'),
        eq(
          selectComparablePlate(passes.plate),
          selectComparablePlate(values.plate),
        ),
      )}
      order by ${passes.sequenceNumber} limit 1
    ), claim as (
      insert into ${plateCaptures} (pass_id, barrier_id, captured_at)
      select id, ${values.barrierId}, ${values.capturedAt} from pass
      on conflict (pass_id, barrier_id) do update set captured_at = excluded.captured_at
      where ${plateCaptures.capturedAt}
        < excluded.captured_at - make_interval(secs => ${REPEAT_INTERVAL_SECONDS})
      returning pass_id
    )
    select id as "passId", contract_id as "contractId",
      exists (select from claim) as "isClaimed"
    from pass`,
);

export async function openBarrierForPlate(
  database: Database,
  commands: DoorCommands,
  barrier: typeof barriers.$inferSelect,
  { plate, capturedAtMs }: PlateEvent,
): Promise<PlateEventOutcome> {
  const nowMs = Date.now();
  if (
    capturedAtMs === null ||
    Math.abs(nowMs - capturedAtMs) > MAX_EVENT_AGE_MS
  ) {
    return 'stale';
  }
  const { rows } = await claimCapture(database, {
    complexId: barrier.complexId,
    barrierId: barrier.id,
    plate,
    capturedAt: new Date(capturedAtMs),
  });
  if (!rows[0]) {
    return 'no_pass';
  }
  const { isClaimed, ...pass } = rows[0];
  if (!isClaimed) {
    return 'repeated';
  }
  const result = await commands.sendCommand(
    'barrier',
    barrier,
    {
      ...pass,
      source: 'plate',
    },
    nowMs,
  );
  if (result === 'opened') {
    await recordEntry(database, pass.passId);
  }
  return result;
}
