import { HOUR_SECONDS, TV_ARCHIVE_HOURS } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import type { Config } from '../../config';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import { createSecretCipher, type SecretCipher } from '../../secretCipher';
import type { ServerContext } from '../../ServerContext';
import type { StreamArchive } from '../media/playback';
import {
  ensureRecordedStream,
  listLostStreams,
  requireMediaServer,
} from '../media/streams';
import { channels } from './tables';

interface ChannelJob {
  channelId: string;
}

export const channelStreamJob = defineJob<ChannelJob>(
  'synchronize_channel_stream',
  {
    maxAttempts: 25,
    getKey: ({ channelId }) => channelId,
  },
);

/** A source URL often holds the broadcaster's credentials. */
export function createChannelSourceCipher(config: Config): SecretCipher {
  return createSecretCipher(config.SECRET_KEY, 'channel_source_url');
}

export function getChannelArchive(channelId: string): StreamArchive {
  return {
    streamName: `channel-${channelId}`,
    retentionSeconds: TV_ARCHIVE_HOURS * HOUR_SECONDS,
  };
}

export async function restoreChannelStreams(
  context: ServerContext,
): Promise<void> {
  const { database } = context;
  const rows = await listLostStreams(
    context,
    database.select({ id: channels.id }).from(channels),
    id => getChannelArchive(id).streamName,
  );
  await enqueueJobs(
    database,
    channelStreamJob,
    rows.map(({ id }) => ({ channelId: id })),
  );
}

/** Creates, updates or deletes the stream so that it matches its channel. */
export async function synchronizeChannelStream(
  context: ServerContext,
  { channelId }: ChannelJob,
): Promise<void> {
  const mediaServer = requireMediaServer(context);
  const archive = getChannelArchive(channelId);
  const [channel] = await context.database
    .select({ encryptedSourceUrl: channels.encryptedSourceUrl })
    .from(channels)
    .where(eq(channels.id, channelId));
  if (!channel) {
    return mediaServer.deleteStream(archive.streamName);
  }
  const sourceUrl = createChannelSourceCipher(context.config).decrypt(
    channel.encryptedSourceUrl,
  );
  await ensureRecordedStream(mediaServer, { ...archive, sourceUrl });
}
