import type { PlateEventOutcome } from '@domivo/domain';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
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

const selectValidPass = defineStatement(
  (executor, values: Placeholders<Record<'complexId' | 'plate', string>>) =>
    executor
      .select({ passId: passes.id, contractId: passes.contractId })
      .from(passes)
      .where(
        and(
          // The subquery hides the complex's size, so PostgreSQL reuses one plan.
          eq(passes.complexId, sql`(select ${values.complexId}::uuid)`),
          IS_ACTIVE,
          eq(PASS_VALIDITY, 'valid'),
          eq(
            selectComparablePlate(passes.plate),
            selectComparablePlate(values.plate),
          ),
        ),
      )
      .orderBy(passes.sequenceNumber)
      .limit(1),
);

/** Changes no row for a repeat. Of concurrent equal events, one changes a row. */
const claimCapture = defineStatement(
  (
    executor,
    {
      passId,
      barrierId,
      capturedAt,
    }: Placeholders<typeof plateCaptures.$inferInsert>,
  ) =>
    executor
      .insert(plateCaptures)
      .values({ passId, barrierId, capturedAt })
      .onConflictDoUpdate({
        target: [plateCaptures.passId, plateCaptures.barrierId],
        set: { capturedAt },
        setWhere: lt(
          plateCaptures.capturedAt,
          sql`excluded.captured_at - make_interval(secs => ${REPEAT_INTERVAL_SECONDS})`,
        ),
      }),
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
  const [pass] = await selectValidPass(database, {
    complexId: barrier.complexId,
    plate,
  });
  if (!pass) {
    return 'no_pass';
  }
  const { rowCount } = await claimCapture(database, {
    passId: pass.passId,
    barrierId: barrier.id,
    capturedAt: new Date(capturedAtMs),
  });
  if (!rowCount) {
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
