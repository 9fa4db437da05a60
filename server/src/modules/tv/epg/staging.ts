import {
  DAY_MS,
  DAY_SECONDS,
  type EpgImport,
  type EpgSkipReason,
  listSearchWords,
  parseText,
} from '@domivo/domain';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { channels } from '../tables';
import { parseXmltvTime, type XmltvProgramme } from './xmltv';

export const PROGRAMME_RETENTION_SECONDS = 7 * DAY_SECONDS;
/** A time further ahead than this is a typing error. */
const MAX_FUTURE_MS = 366 * DAY_MS;
/** Larger batches outlive V8's young generation, which raises the peak memory. */
const BATCH_SIZE = 100;
const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 1_000;
const MAX_UNKNOWN_ID_COUNT = 50;

export type SkipReport = Pick<EpgImport, 'skippedCounts' | 'unknownXmltvIds'>;

/** A row of the temporary table `staged_programmes`. */
interface StagedRow {
  xmltv_id: string;
  starts_at: Date;
  stops_at: Date | null;
  title: string;
  description: string;
  search_text: string;
}

/** Returns one line of printable text, cut to `maxLength`. */
function sanitizeText(text: string, maxLength: number): string {
  const result = parseText(text.replace(/\s+/g, ' ').slice(0, maxLength), {
    minLength: 0,
    maxLength,
  });
  return result.ok ? result.value : '';
}

function convertProgramme(
  programme: XmltvProgramme,
  xmltvId: string,
): StagedRow | EpgSkipReason {
  const startMs = parseXmltvTime(programme.start);
  // Some generators repeat `start` as the `stop` that they do not know.
  const stopMs = programme.stop.trim()
    ? parseXmltvTime(programme.stop)
    : startMs;
  if (!(startMs <= stopMs && stopMs < Date.now() + MAX_FUTURE_MS)) {
    return 'invalid_time';
  }
  if (startMs < Date.now() - PROGRAMME_RETENTION_SECONDS * 1000) {
    return 'expired';
  }
  const title = sanitizeText(programme.title, MAX_TITLE_LENGTH);
  if (!title) {
    return 'missing_title';
  }
  if (title.includes('\ufffd')) {
    return 'invalid_encoding';
  }
  return {
    xmltv_id: xmltvId,
    starts_at: new Date(startMs),
    stops_at: stopMs > startMs ? new Date(stopMs) : null,
    title,
    description: sanitizeText(programme.desc, MAX_DESCRIPTION_LENGTH),
    search_text: sanitizeText(
      listSearchWords(title).join(' '),
      MAX_TITLE_LENGTH,
    ),
  };
}

/**
 * Writes the usable `programmes` to `staged_programmes`, which lasts as long as
 * `transaction`, and adds the others to `report`. Returns the count of rows.
 */
export async function stageProgrammes(
  transaction: Transaction,
  programmes: AsyncIterable<XmltvProgramme>,
  report: SkipReport,
): Promise<number> {
  const { skippedCounts, unknownXmltvIds } = report;
  const channelRows = await transaction
    .select({ xmltvId: channels.xmltvId })
    .from(channels);
  const knownIds = new Set(channelRows.map(row => row.xmltvId));
  await transaction.execute(sql`
    create temporary table staged_programmes (
      row_index integer, xmltv_id text, starts_at timestamptz, stops_at timestamptz,
      title text, description text, search_text text
    ) on commit drop
  `);

  const batch: object[] = [];
  // A statement's parameter reaches V8's old generation, and UTF-8 bytes are
  // smaller than the string and are collected sooner.
  const flushBatch = (): Promise<unknown> =>
    transaction.execute(sql`
      insert into staged_programmes
      select * from json_populate_recordset(null::staged_programmes, ${Buffer.from(JSON.stringify(batch.splice(0)))})
    `);

  let rowCount = 0;
  for await (const programme of programmes) {
    const xmltvId = sanitizeText(programme.channel, MAX_TITLE_LENGTH);
    const row = knownIds.has(xmltvId)
      ? convertProgramme(programme, xmltvId)
      : 'unknown_channel';
    if (typeof row === 'string') {
      skippedCounts[row] = (skippedCounts[row] ?? 0) + 1;
    } else if (batch.push({ row_index: rowCount++, ...row }) === BATCH_SIZE) {
      await flushBatch();
    }
    if (
      row === 'unknown_channel' &&
      unknownXmltvIds.length < MAX_UNKNOWN_ID_COUNT &&
      !unknownXmltvIds.includes(xmltvId)
    ) {
      unknownXmltvIds.push(xmltvId);
    }
  }
  await flushBatch();
  return rowCount;
}
