import { randomUUID } from 'node:crypto';
import {
  isConsumptionJump,
  type MeterReading,
  type ReadingSubmission,
} from '@domivo/domain';
import { and, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import {
  getOnlyRow,
  pipelineStatement,
  type Transaction,
} from '../../database/connection';
import { pipelineInsert } from '../../database/rows';
import { defineStatement, type Placeholders } from '../../database/statements';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import {
  type Member,
  members,
  selectMemberPublication,
} from '../memberships/members';
import { meterReadings, meters } from './tables';

type ReadingRecord = Pick<
  typeof meterReadings.$inferSelect,
  keyof MeterReading
>;

type ReadingValues = typeof meterReadings.$inferInsert & { flatId: string };

export function serializeReading(reading: ReadingRecord): MeterReading {
  return {
    ...reading,
    id: String(reading.id),
    takenAt: reading.takenAt.toISOString(),
  };
}

/** With a `flatId`, only an active meter of that flat matches. */
const lockMeter = defineStatement(
  (
    executor,
    {
      meterId,
      flatId,
    }: Placeholders<{ meterId: string; flatId: string | null }>,
  ) =>
    executor
      .select({ kind: meters.kind, flatId: meters.flatId })
      .from(meters)
      .where(
        and(
          eq(meters.id, meterId),
          or(
            and(eq(meters.flatId, flatId), meters.isActive),
            sql`${flatId}::uuid is null`,
          ),
        ),
      )
      .for('update'),
);

const selectLatestReadings = defineStatement(
  (executor, { meterId }: Placeholders<{ meterId: string }>) =>
    executor
      .select()
      .from(meterReadings)
      .where(eq(meterReadings.meterId, meterId))
      .orderBy(desc(meterReadings.id))
      .limit(2),
);

const SAVED_READING_FIELDS = {
  ...getTableColumns(meterReadings),
  publication: selectMemberPublication(
    eq(members.flatId, sql.placeholder('flatId')),
  ),
};

const insertReading = defineStatement(
  (
    executor,
    { meterId, contractId, value, previousValue }: Placeholders<ReadingValues>,
  ) =>
    executor
      .insert(meterReadings)
      .values({ meterId, contractId, value, previousValue })
      .returning(SAVED_READING_FIELDS),
);

const correctReading = defineStatement(
  (
    executor,
    { id, contractId, value }: Placeholders<ReadingValues & { id: number }>,
  ) =>
    executor
      .update(meterReadings)
      .set({ value, contractId, correctedAt: NOW })
      .where(eq(meterReadings.id, id))
      .returning(SAVED_READING_FIELDS),
);

/** Stores a meter with its first reading, and returns its id. */
export async function createMeter(
  transaction: Transaction,
  meter: typeof meters.$inferInsert,
  value: number,
): Promise<string> {
  const meterId = randomUUID();
  await pipelineInsert(transaction, meters, { ...meter, id: meterId });
  await pipelineStatement(
    transaction,
    insertReading(transaction, { meterId, flatId: meter.flatId, value }),
  );
  return meterId;
}

/**
 * Adds a reading or corrects the latest one, with the meter locked. `member` is
 * null for staff, who can also correct a resident's reading.
 */
export async function saveReading(
  transaction: Transaction,
  meterId: string,
  member: Member | null,
  { value, isJumpConfirmed, correctedReadingId }: ReadingSubmission,
): Promise<MeterReading> {
  const contractId = member?.contractId ?? null;
  const [meter] = await lockMeter(transaction, {
    meterId,
    flatId: member?.flatId ?? null,
  });
  const { kind, flatId } = requireFound(meter, 'meter', meterId);
  const latestReadings = await selectLatestReadings(transaction, { meterId });

  const correctedReading =
    correctedReadingId === undefined ? undefined : latestReadings.shift();
  if (
    correctedReading &&
    (String(correctedReading.id) !== correctedReadingId ||
      (contractId && correctedReading.contractId !== contractId))
  ) {
    throw new ProblemError(
      'reading_not_correctable',
      `correctedReadingId=${correctedReadingId} is not the meter's latest reading, or not the caller's`,
    );
  }

  const [previousReading] = latestReadings;
  if (previousReading) {
    const consumption = value - previousReading.value;
    if (consumption < 0) {
      throw createFieldProblem([
        { field: 'value', code: 'reading_below_previous' },
      ]);
    }
    const elapsedMs = Date.now() - previousReading.takenAt.getTime();
    if (!isJumpConfirmed && isConsumptionJump(kind, consumption, elapsedMs)) {
      throw new ProblemError(
        'reading_jump_unconfirmed',
        `consumptionThousandths=${consumption} of kind=${kind} needs isJumpConfirmed=true`,
      );
    }
  }

  const values = { meterId, flatId, contractId, value };
  const savedReadings = correctedReading
    ? await correctReading(transaction, { ...values, id: correctedReading.id })
    : await insertReading(transaction, {
        ...values,
        previousValue: previousReading?.value,
      });
  return serializeReading(getOnlyRow(savedReadings));
}
