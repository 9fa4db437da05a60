import {
  channelSchema,
  DAY_SECONDS,
  getChannelLogoPath,
  GUIDE_FUTURE_DAY_COUNT,
  HOUR_SECONDS,
  listSearchWords,
  type Programme,
  TV_ARCHIVE_HOURS,
  programmePageSchema,
} from '@domivo/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { addSecondsToNow, NOW, selectIsoInstant } from '../../database/columns';
import { getOnlyRow } from '../../database/connection';
import { requireFound } from '../../http/problems';
import { compileSerializer } from '../../http/serializer';
import { createProcessCache } from '../../processCache';
import type { ServerContext } from '../../ServerContext';
import { selectServiceStatus } from '../media/entitlement';
import { requireMediaServer } from '../media/streams';
import { createStreamSigner, type StreamViewer } from '../media/tokens';
import { getChannelArchive } from './streams';
import {
  channelFavourites,
  channels,
  programmes,
  selectSearchVector,
} from './tables';

export const LINEUP_TTL_MS = 10_000;
const SEARCH_RESULT_COUNT = 50;
const ARCHIVE_SECONDS = TV_ARCHIVE_HOURS * HOUR_SECONDS;

const PROGRAMME_FIELDS = {
  channelId: programmes.channelId,
  startsAt: selectIsoInstant(programmes.startsAt),
  endsAt: selectIsoInstant(programmes.endsAt),
  title: programmes.title,
  description: programmes.description,
};

const lineupEntrySchema = channelSchema.omit({
  streamUrl: true,
  favourite: true,
});

type LineupEntry = z.output<typeof lineupEntrySchema>;

/** What every viewer's list has in common, serialized once for all of them. */
interface SerializedChannel {
  id: string;
  streamName: string;
  /** The JSON of a LineupEntry, without its braces. */
  jsonFields: string;
}

export interface TvQueries {
  /** Returns the JSON of a ChannelPage. */
  serializeChannelPage(userId: string, viewer: StreamViewer): Promise<Buffer>;
  /** Returns `id` as it is stored, or throws `not_found`. */
  requireChannelId(id: string): Promise<string>;
  /**
   * Returns the JSON of a page of programmes. It covers whole days of the
   * archive and of the future, in any time zone.
   */
  serializeGuide(channelId: string): Promise<Buffer>;
  /** Returns the matches nearest to the present that are or will be playable. */
  searchProgrammes(text: string): Promise<Programme[]>;
  clearCaches(): void;
}

/** Returns the channels by id, in the order of their numbers. */
async function loadLineup({
  database,
  config,
}: ServerContext): Promise<Map<string, SerializedChannel>> {
  const upcoming = database
    .select({
      startsAt: programmes.startsAt,
      endsAt: programmes.endsAt,
      title: programmes.title,
    })
    .from(programmes)
    .where(
      and(
        eq(programmes.channelId, channels.id),
        gt(programmes.startsAt, addSecondsToNow(-DAY_SECONDS)),
        gt(programmes.endsAt, NOW),
      ),
    )
    .orderBy(programmes.startsAt)
    .limit(2)
    .as('upcoming');
  const rows = await database
    .select({
      id: channels.id,
      name: channels.name,
      number: channels.number,
      logoId: channels.logoId,
      startsAt: selectIsoInstant(upcoming.startsAt),
      endsAt: selectIsoInstant(upcoming.endsAt),
      title: upcoming.title,
    })
    .from(channels)
    .leftJoinLateral(upcoming, sql`true`)
    .orderBy(channels.number, upcoming.startsAt);

  const lineup = new Map<string, LineupEntry>();
  for (const { logoId, startsAt, endsAt, title, ...channel } of rows) {
    const entry = lineup.get(channel.id) ?? {
      ...channel,
      archiveHours: TV_ARCHIVE_HOURS,
      logoUrl: logoId && config.PUBLIC_URL + getChannelLogoPath(logoId),
      programmes: [],
    };
    if (title !== null) {
      entry.programmes.push({ startsAt, endsAt, title });
    }
    lineup.set(channel.id, entry);
  }
  return new Map(
    Array.from(lineup, ([id, entry]) => [
      id,
      {
        id,
        streamName: getChannelArchive(id).streamName,
        jsonFields: JSON.stringify(lineupEntrySchema.parse(entry)).slice(1, -1),
      },
    ]),
  );
}

export function prepareTvQueries(context: ServerContext): TvQueries {
  const { database, config } = context;
  const lineupCache = createProcessCache(LINEUP_TTL_MS, () =>
    loadLineup(context),
  );
  const viewerQuery = database
    .select({
      favouriteIds: sql<
        string[] | null
      >`array_agg(${channelFavourites.channelId})`,
      serviceStatus: selectServiceStatus(sql.placeholder('contractId'), 'tv'),
    })
    .from(channelFavourites)
    .where(eq(channelFavourites.userId, sql.placeholder('userId')))
    .prepare('select_tv_viewer');
  const guideQuery = database
    .select(PROGRAMME_FIELDS)
    .from(programmes)
    .where(
      and(
        eq(programmes.channelId, sql.placeholder('channelId')),
        gt(programmes.endsAt, addSecondsToNow(-ARCHIVE_SECONDS - DAY_SECONDS)),
        lt(
          programmes.startsAt,
          addSecondsToNow((GUIDE_FUTURE_DAY_COUNT + 1) * DAY_SECONDS),
        ),
      ),
    )
    .orderBy(programmes.startsAt)
    .prepare('select_programmes');
  const serializeProgrammePage = compileSerializer(programmePageSchema);
  const guideCache = createProcessCache(
    LINEUP_TTL_MS,
    async (channelId: string) => {
      const items = await guideQuery.execute({ channelId });
      return Buffer.from(serializeProgrammePage({ items, nextCursor: null }));
    },
  );
  // The subquery hides how common the words are, which rules out a table scan.
  const searchQuery = database
    .select(PROGRAMME_FIELDS)
    .from(programmes)
    .where(
      and(
        sql`${selectSearchVector(programmes.searchText)} @@ (select ${sql.placeholder('prefixes')}::tsquery)`,
        gt(programmes.endsAt, addSecondsToNow(-ARCHIVE_SECONDS)),
      ),
    )
    .orderBy(
      sql`greatest(${programmes.startsAt} - now(), now() - ${programmes.endsAt})`,
    )
    .limit(SEARCH_RESULT_COUNT)
    .prepare('search_programmes');

  return {
    async serializeChannelPage(userId, viewer) {
      const mediaServer = requireMediaServer(context);
      const lineup = await lineupCache.get();
      const { favouriteIds, serviceStatus } = getOnlyRow(
        await viewerQuery.execute({ userId, contractId: viewer.contractId }),
      );
      const favourites = new Set(favouriteIds);
      const signStream = createStreamSigner(config.SECRET_KEY, viewer);
      const favouriteItems: string[] = [];
      const otherItems: string[] = [];
      for (const [id, { streamName, jsonFields }] of lineup) {
        const isFavourite = favourites.has(id);
        const streamUrl = mediaServer.getLiveUrl(signStream(streamName));
        (isFavourite ? favouriteItems : otherItems).push(
          `{${jsonFields},"favourite":${isFavourite},"streamUrl":${JSON.stringify(streamUrl)}}`,
        );
      }
      return Buffer.from(
        `{"items":[${favouriteItems.concat(otherItems).join()}],"nextCursor":null,"serviceStatus":${JSON.stringify(serviceStatus)}}`,
      );
    },
    async requireChannelId(id) {
      const lineup = await lineupCache.get();
      return requireFound(lineup.get(id.toLowerCase()), 'channel', id).id;
    },
    serializeGuide: guideCache.get,
    async searchProgrammes(text) {
      // A search word has only letters and digits, so it needs no escaping.
      const prefixes = listSearchWords(text).map(
        word => `${word.slice(0, 100)}:*`,
      );
      if (prefixes.length === 0) {
        return [];
      }
      return searchQuery.execute({ prefixes: prefixes.join(' & ') });
    },
    clearCaches() {
      lineupCache.clear();
      guideCache.clear();
    },
  };
}
