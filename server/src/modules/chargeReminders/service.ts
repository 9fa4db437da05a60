import { type Language, LOCALES, type LocalizedText } from '@domivo/domain';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { BATCH_SIZE, listContractBatches } from '../../database/batches';
import { runTransaction, type Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings } from '../addresses/tables';
import { autopays } from '../autopay/tables';
import { listPermittedUsers } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import { notifyUsers } from '../notifications/service';
import { IS_CREDITING, selectPaymentTotal } from '../payments/queries';
import { chargeReminders } from './tables';

const ADVANCE_DAY_COUNT = 3;

/** Inclusive hours of the contract's zone in which a reminder is sent. */
const SENDING_HOURS = { first: 10, last: 19 };

type Reminder = typeof chargeReminders.$inferSelect;

function getReminderTitle(chargeDate: string): LocalizedText {
  const formatDay = (language: Language): string =>
    new Date(chargeDate).toLocaleDateString(LOCALES[language], {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    });
  return {
    en: `Top up your balance: it won’t cover the charge on ${formatDay('en')}`,
    ru: `Пополните баланс: его не хватит на списание ${formatDay('ru')}`,
  };
}

/** Returns the batch of due reminders that follows `lastContractId`. */
function listDueReminders(
  { database, config }: ServerContext,
  now: Date,
  lastContractId: string,
): Promise<Reminder[]> {
  const zoneName = selectBuildingTimeZone(config);
  const localTime = sql`(${now}::timestamptz at time zone ${zoneName})`;
  const chargeDate = sql<string>`(${contracts.nextChargeAt} at time zone ${zoneName})::date`;
  return database
    .select({ contractId: contracts.id, chargeDate })
    .from(contracts)
    .leftJoin(buildings, eq(buildings.id, contracts.buildingId))
    .leftJoin(autopays, eq(autopays.contractId, contracts.id))
    .leftJoin(chargeReminders, eq(chargeReminders.contractId, contracts.id))
    .where(
      and(
        gt(contracts.id, lastContractId),
        not(contracts.isClosed),
        gt(contracts.nextChargeAt, now),
        gt(contracts.monthlyFee, 0),
        sql`${chargeDate} - ${localTime}::date <= ${ADVANCE_DAY_COUNT}`,
        sql`date_part('hour', ${localTime}) between ${SENDING_HOURS.first} and ${SENDING_HOURS.last}`,
        sql`${chargeReminders.chargeDate} is distinct from ${chargeDate}`,
        sql`${autopays.status} is distinct from 'on'`,
        sql`${contracts.balance} + ${selectPaymentTotal(IS_CREDITING)} < ${contracts.monthlyFee}`,
        sql`exists(select from ${contractLinks} where ${contractLinks.contractId} = ${contracts.id})`,
      ),
    )
    .orderBy(contracts.id)
    .limit(BATCH_SIZE);
}

/** The upsert claims each reminder, so a concurrent run sends none twice. */
async function sendReminderBatch(
  transaction: Transaction,
  chargeDate: string,
  reminders: Reminder[],
): Promise<void> {
  const claimedReminders = await transaction
    .insert(chargeReminders)
    .values(reminders)
    .onConflictDoUpdate({
      target: chargeReminders.contractId,
      set: { chargeDate },
      setWhere: sql`${chargeReminders.chargeDate} <> ${chargeDate}`,
    })
    .returning();
  const recipients = await listPermittedUsers(
    transaction,
    claimedReminders.map(({ contractId }) => contractId),
    'billing',
  );
  // One call notifies a user once, and each of a user's contracts needs a reminder.
  const contractCounts = new Map<string, number>();
  const recipientGroups: (typeof recipients)[] = [];
  for (const recipient of recipients) {
    const groupIndex = contractCounts.get(recipient.userId) ?? 0;
    contractCounts.set(recipient.userId, groupIndex + 1);
    (recipientGroups[groupIndex] ??= []).push(recipient);
  }
  for (const group of recipientGroups) {
    await notifyUsers(transaction, group, {
      kind: 'important',
      refType: 'charge_reminder',
      refId: chargeDate,
      title: getReminderTitle(chargeDate),
    });
  }
}

export async function sendChargeReminders(
  context: ServerContext,
  now: Date,
): Promise<void> {
  const batches = listContractBatches(lastId =>
    listDueReminders(context, now, lastId),
  );
  for await (const reminders of batches) {
    for (const chargeDate of new Set(reminders.map(row => row.chargeDate))) {
      await runTransaction(context.database, transaction =>
        sendReminderBatch(
          transaction,
          chargeDate,
          reminders.filter(row => row.chargeDate === chargeDate),
        ),
      );
    }
  }
}
