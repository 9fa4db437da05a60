import { DAY_SECONDS } from '@domivo/domain';
import { lt } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import { runTransaction } from '../../database/connection';
import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import type { ServerModule } from '../../ServerModule';
import { importGuide } from './epg/importGuide';
import { downloadGuide } from './epg/sources';
import { registerEpgStaffRoutes } from './epg/staffRoutes';
import { PROGRAMME_RETENTION_SECONDS } from './epg/staging';
import { prepareTvQueries } from './queries';
import { registerTvRoutes } from './routes';
import { registerChannelStaffRoutes } from './staffRoutes';
import {
  channelStreamJob,
  restoreChannelStreams,
  synchronizeChannelStream,
} from './streams';
import { epgImports, programmes } from './tables';

const REPORT_RETENTION_SECONDS = 90 * DAY_SECONDS;

async function importScheduledGuide(
  { config, database, logger }: ServerContext,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const url = config.EPG_URL;
  if (!url) {
    return;
  }
  const { failureReason } = await runTransaction(database, transaction =>
    importGuide(transaction, 'url', downloadGuide(url, shutdownSignal)),
  );
  if (failureReason) {
    logger.warn({ failureReason }, 'EPG import failed');
  }
}

async function deleteExpiredGuide({ database }: ServerContext): Promise<void> {
  await database
    .delete(programmes)
    .where(
      lt(programmes.endsAt, addSecondsToNow(-PROGRAMME_RETENTION_SECONDS)),
    );
  await database
    .delete(epgImports)
    .where(
      lt(epgImports.createdAt, addSecondsToNow(-REPORT_RETENTION_SECONDS)),
    );
}

export const tvModule: ServerModule = {
  jobs: [
    handleJob(channelStreamJob, synchronizeChannelStream),
    scheduleJob('restore_channel_streams', '* * * * *', restoreChannelStreams),
    scheduleJob(
      'import_epg',
      config => config.EPG_IMPORT_SCHEDULE,
      importScheduledGuide,
    ),
    scheduleJob('delete_expired_guide', '50 2 * * *', deleteExpiredGuide),
  ],

  async registerRoutes(app, context) {
    const queries = prepareTvQueries(context);
    registerTvRoutes(app, context, queries);
    // Each has a scope of its own, because they parse request bodies differently.
    for (const registerStaffRoutes of [
      registerChannelStaffRoutes,
      registerEpgStaffRoutes,
    ]) {
      await app.register(async scope => {
        scope.addHook('onSend', async request => {
          if (request.method !== 'GET' && request.staff) {
            queries.clearCaches();
          }
        });
        registerStaffRoutes(scope, context);
      });
    }
  },
};
