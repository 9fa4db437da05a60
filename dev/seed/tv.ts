import sharp from 'sharp';
import { runTransaction } from '../../server/src/database/connection';
import { importGuide } from '../../server/src/modules/tv/epg/importGuide';
import { downloadGuide } from '../../server/src/modules/tv/epg/sources';
import { encodeLogo } from '../../server/src/modules/tv/logos';
import {
  createChannelSourceCipher,
  getChannelArchive,
  synchronizeChannelStream,
} from '../../server/src/modules/tv/streams';
import { channels } from '../../server/src/modules/tv/tables';
import type { DevContext } from '../DevContext';
import { LINEUP } from '../fakes/media/lineup';
import { getSceneSourceUrl } from '../fakes/media/loopFormat';

function drawLogo(color: string, iconPath: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="-7 -7 38 38"><path d="${iconPath}" fill="#fff"/></svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: color })
    .png()
    .toBuffer();
}

/** Fills an empty lineup, gives each channel a full archive, and imports the guide. */
export async function seedTv({ context, fakes }: DevContext): Promise<void> {
  const { database, config } = context;
  if ((await database.$count(channels)) === 0) {
    const sourceCipher = createChannelSourceCipher(config);
    const rows = LINEUP.map(async ({ genre, color, iconPath, ...channel }) => ({
      ...channel,
      ...(await encodeLogo(await drawLogo(color, iconPath))),
      encryptedSourceUrl: sourceCipher.encrypt(getSceneSourceUrl(genre.scene)),
    }));
    await database.insert(channels).values(await Promise.all(rows));
  }
  for (const { id } of await database
    .select({ id: channels.id })
    .from(channels)) {
    await synchronizeChannelStream(context, { channelId: id });
    fakes.media.backdateStream(getChannelArchive(id).streamName);
  }
  await runTransaction(database, transaction =>
    importGuide(transaction, 'url', downloadGuide(config.EPG_URL)),
  );
}
