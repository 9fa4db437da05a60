import type { PlateEventOutcome } from '@domivo/domain';
import { and, eq, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import type { PlateEvent } from '../../integrations/plateCameras/messages';
import type { DoorCommands } from '../doors/commands';
import type { barriers } from '../doors/tables';
import { recordEntry } from './changes';
import { IS_ACTIVE, PASS_VALIDITY } from './queries';
import { passes, plateCaptures } from './tables';

/** After an outage, a camera uploads the events of cars that have long left. */
const MAX_EVENT_AGE_MS = 30_000;
const REPEAT_INTERVAL_MS = 10_000;

/** Neither a camera nor a person reliably tells the letter O from zero. */
export function selectComparablePlate(plate: SQLWrapper | string): SQL {
  return sql`translate(${plate}, 'O', '0')`;
}

/** Returns false for a repeat. Of concurrent equal events, one gets true. */
async function claimCapture(
  database: Database,
  passId: string,
  barrierId: string,
  capturedAtMs: number,
): Promise<boolean> {
  const capturedAt = new Date(capturedAtMs);
  const { rowCount } = await database
    .insert(plateCaptures)
    .values({ passId, barrierId, capturedAt })
    .onConflictDoUpdate({
      target: [plateCaptures.passId, plateCaptures.barrierId],
      set: { capturedAt },
      setWhere: lt(
        plateCaptures.capturedAt,
        new Date(capturedAtMs - REPEAT_INTERVAL_MS),
      ),
    });
  return rowCount === 1;
}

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
  const [pass] = await database
    .select({ passId: passes.id, contractId: passes.contractId })
    .from(passes)
    .where(
      and(
        eq(passes.complexId, barrier.complexId),
        IS_ACTIVE,
        eq(PASS_VALIDITY, 'valid'),
        eq(selectComparablePlate(passes.plate), selectComparablePlate(plate)),
      ),
    )
    .orderBy(passes.sequenceNumber)
    .limit(1);
  if (!pass) {
    return 'no_pass';
  }
  if (!(await claimCapture(database, pass.passId, barrier.id, capturedAtMs))) {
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
