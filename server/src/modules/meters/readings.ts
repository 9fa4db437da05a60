import {
  isConsumptionJump,
  type MeterReading,
  type ReadingSubmission,
} from '@domivo/domain';
import { and, desc, eq } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { getOnlyRow, type Transaction } from '../../database/connection';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import { type Member, members, publishToMembers } from '../memberships/members';
import { meterReadings, meters } from './tables';

type ReadingRecord = Pick<
  typeof meterReadings.$inferSelect,
  keyof MeterReading
>;

export function serializeReading(reading: ReadingRecord): MeterReading {
  return {
    ...reading,
    id: String(reading.id),
    takenAt: reading.takenAt.toISOString(),
  };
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
  const isPermitted = member
    ? and(eq(meters.flatId, member.flatId), meters.isActive)
    : undefined;
  const [meter] = await transaction
    .select()
    .from(meters)
    .where(and(eq(meters.id, meterId), isPermitted))
    .for('update');
  const { kind, flatId } = requireFound(meter, 'meter', meterId);
  const latestReadings = await transaction
    .select()
    .from(meterReadings)
    .where(eq(meterReadings.meterId, meterId))
    .orderBy(desc(meterReadings.id))
    .limit(2);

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

  const savedReadings = correctedReading
    ? await transaction
        .update(meterReadings)
        .set({ value, contractId, correctedAt: NOW })
        .where(eq(meterReadings.id, correctedReading.id))
        .returning()
    : await transaction
        .insert(meterReadings)
        .values({
          meterId,
          contractId,
          value,
          previousValue: previousReading?.value,
        })
        .returning();
  await publishToMembers(transaction, eq(members.flatId, flatId));
  return serializeReading(getOnlyRow(savedReadings));
}
