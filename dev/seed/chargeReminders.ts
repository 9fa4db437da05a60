import { eq, sql } from 'drizzle-orm';
import { selectIsoInstant } from '../../server/src/database/columns';
import { getOnlyRow } from '../../server/src/database/connection';
import { sendChargeReminders } from '../../server/src/modules/chargeReminders/service';
import { selectContractTimeZone } from '../../server/src/modules/contracts/queries';
import { contracts } from '../../server/src/modules/contracts/tables';
import type { DevContext } from '../DevContext';

/** Runs the reminder job as at local noon, 3 days before the contract's charge. */
export async function runReminderJob(
  { context }: DevContext,
  contractId: string,
): Promise<{ runAt: string }> {
  const zoneName = selectContractTimeZone(context.config, contractId);
  const { runAt } = getOnlyRow(
    await context.database
      .select({
        runAt: selectIsoInstant(
          sql`date_trunc('day', ${contracts.nextChargeAt}, ${zoneName}) - interval '60 hours'`,
        ),
      })
      .from(contracts)
      .where(eq(contracts.id, contractId)),
  );
  await sendChargeReminders(context, new Date(runAt));
  return { runAt };
}
