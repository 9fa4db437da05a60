import { HOUR_MS, METER_VALUE_SCALE } from '@domivo/domain';
import {
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../server/src/database/connection';
import { listPermittedUsers } from '../../server/src/modules/contracts/links';
import { findOpenContract } from '../../server/src/modules/contracts/queries';
import type { Member } from '../../server/src/modules/memberships/members';
import { issueFlatCode } from '../../server/src/modules/memberships/registration';
import {
  managementContacts,
  memberships,
} from '../../server/src/modules/memberships/tables';
import { meterReadings, meters } from '../../server/src/modules/meters/tables';
import { notices } from '../../server/src/modules/notices/tables';
import {
  requests,
  requestStatusChanges,
} from '../../server/src/modules/requests/tables';
import type { DevContext } from '../DevContext';
import { MANAGEMENT_REQUESTS, METERS, NOTICES } from './complexContent';
import { getContractAddress } from './staff';
import { TEST_LOGINS } from './testLogins';

const UNREGISTERED_CONTRACT_NUMBER = '0045210';
const READING_MONTH_COUNT = 13;

/** By contract number. The server stores only hashes, so the panel reads these. */
export const issuedFlatCodes = new Map<string, string>();

function subtractHoursFromNow(hourCount: number): Date {
  return new Date(Date.now() - hourCount * HOUR_MS);
}

/** Adds meters whose last reading is from the 22nd of the previous month. */
async function seedMeters(
  transaction: Transaction,
  flatId: string,
  contractId: string | null,
): Promise<void> {
  for (const { kind, serial, firstValue, monthlyUse, resolution } of METERS) {
    const { id: meterId } = getOnlyRow(
      await transaction
        .insert(meters)
        .values({ flatId, kind, serial: `${serial}${contractId ? 4 : 7}` })
        .returning(),
    );
    const readings: (typeof meterReadings.$inferInsert)[] = [];
    for (let age = READING_MONTH_COUNT; age > 0; age -= 1) {
      const takenAt = new Date();
      takenAt.setUTCMonth(takenAt.getUTCMonth() - age, 22);
      takenAt.setUTCHours(16);
      const previousValue = readings.at(-1)?.value;
      const winterFactor = Math.cos((takenAt.getUTCMonth() * Math.PI) / 6);
      const consumption =
        monthlyUse *
        METER_VALUE_SCALE *
        (1 + 0.25 * winterFactor + 0.1 * Math.sin(age * firstValue));
      const value =
        (previousValue ?? firstValue * METER_VALUE_SCALE) +
        Math.round(consumption / resolution) * resolution;
      readings.push({ meterId, contractId, value, previousValue, takenAt });
    }
    await transaction.insert(meterReadings).values(readings);
  }
}

async function seedRequests(
  transaction: Transaction,
  { contractId, complexId }: Member,
): Promise<void> {
  const [author] = await listPermittedUsers(
    transaction,
    [contractId],
    'complex',
  );
  for (const { topic, text, ageHours, status, reason } of MANAGEMENT_REQUESTS) {
    const createdAt = subtractHoursFromNow(ageHours);
    const updatedAt = subtractHoursFromNow(ageHours - 2.4);
    const { id: requestId } = getOnlyRow(
      await transaction
        .insert(requests)
        .values({
          type: 'management',
          userId: author?.userId,
          contractId,
          complexId,
          topic,
          text,
          status,
          createdAt,
          updatedAt,
        })
        .returning(),
    );
    await transaction.insert(requestStatusChanges).values([
      { requestId, status: 'new', createdAt },
      { requestId, status, reason, createdAt: updatedAt },
    ]);
  }
}

async function seedMember(
  transaction: Transaction,
  contractId: string,
): Promise<void> {
  const { flatId, complexId } = await getContractAddress(
    transaction,
    contractId,
  );
  await transaction
    .insert(memberships)
    .values({ contractId, flatId, status: 'confirmed' });
  await transaction.insert(managementContacts).values({
    complexId,
    name: 'Linden Service',
    phone: '+7 495 555-01-45',
  });
  await transaction.insert(notices).values(
    NOTICES.map(({ ageHours, ...notice }) => ({
      ...notice,
      complexId,
      publishedAt: subtractHoursFromNow(ageHours),
    })),
  );
  await seedMeters(transaction, flatId, contractId);
  await seedRequests(transaction, { contractId, flatId, complexId });
}

/** Registers the first test login, and issues another's code at each start. */
export async function seedComplex({ context }: DevContext): Promise<void> {
  await runTransaction(context.database, async transaction => {
    const member = await findOpenContract(
      transaction,
      TEST_LOGINS[0].contractNumber,
    );
    const applicant = await findOpenContract(
      transaction,
      UNREGISTERED_CONTRACT_NUMBER,
    );
    if (!member?.flatId || !applicant?.flatId) {
      return;
    }
    if ((await transaction.$count(meters)) === 0) {
      await seedMember(transaction, member.id);
      await seedMeters(transaction, applicant.flatId, null);
    }
    issuedFlatCodes.set(
      applicant.number,
      await issueFlatCode(context, transaction, applicant.flatId),
    );
  });
}
