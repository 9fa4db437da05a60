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
import { buildEntryUpdate } from './changes';
import { selectComparablePlate } from './comparableText';
import { IS_ACTIVE, PASS_VALIDITY } from './queries';
import { passes, plateCameras, plateCaptures } from './tables';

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

interface PlateDecision {
  outcome: PlateEventOutcome;
  /** Set if the barrier has opened. */
  passId?: string;
}

const storeDecision = defineSqlStatement(
  (values: Placeholders<PlateDecision & { cameraId: string }>) => sql`
    with entry as (${buildEntryUpdate(values.passId)})
    update ${plateCameras} set last_event_at = now(), last_outcome = ${values.outcome}
    where id = ${values.cameraId}`,
);

async function openBarrierForPlate(
  database: Database,
  commands: DoorCommands,
  barrier: typeof barriers.$inferSelect,
  { plate, capturedAtMs }: PlateEvent,
): Promise<PlateDecision> {
  const nowMs = Date.now();
  if (
    capturedAtMs === null ||
    Math.abs(nowMs - capturedAtMs) > MAX_EVENT_AGE_MS
  ) {
    return { outcome: 'stale' };
  }
  const { rows } = await claimCapture(database, {
    complexId: barrier.complexId,
    barrierId: barrier.id,
    plate,
    capturedAt: new Date(capturedAtMs),
  });
  if (!rows[0]) {
    return { outcome: 'no_pass' };
  }
  const { isClaimed, ...pass } = rows[0];
  if (!isClaimed) {
    return { outcome: 'repeated' };
  }
  const outcome = await commands.sendCommand(
    'barrier',
    barrier,
    {
      ...pass,
      source: 'plate',
    },
    nowMs,
  );
  return outcome === 'opened' ? { outcome, passId: pass.passId } : { outcome };
}

/** Opens the camera's barrier for a valid pass, and records the outcome. */
export async function applyPlateEvent(
  database: Database,
  commands: DoorCommands,
  camera: { id: string; barrier: typeof barriers.$inferSelect },
  event: PlateEvent,
): Promise<PlateEventOutcome> {
  const decision = await openBarrierForPlate(
    database,
    commands,
    camera.barrier,
    event,
  );
  await storeDecision(database, { ...decision, cameraId: camera.id });
  return decision.outcome;
}
