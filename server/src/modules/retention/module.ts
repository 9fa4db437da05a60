import { scheduleJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import type { ServerModule } from '../../ServerModule';
import { listRetentionStatements } from './statements';

export async function deleteOldRecords(
  { config, database }: ServerContext,
  shutdownSignal: AbortSignal,
): Promise<void> {
  for (const statement of listRetentionStatements(config)) {
    let hasDeletedRows = true;
    while (hasDeletedRows && !shutdownSignal.aborted) {
      hasDeletedRows = Boolean((await database.execute(statement)).rowCount);
    }
  }
}

export const retentionModule: ServerModule = {
  jobs: [scheduleJob('delete_old_records', '10 0 * * *', deleteOldRecords)],
};
