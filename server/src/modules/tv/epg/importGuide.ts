import type { EpgImport } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../../database/connection';
import { channels, epgImports, programmes } from '../tables';
import { EpgError } from './EpgError';
import { type ByteChunks, readGuideText } from './sources';
import { type SkipReport, stageProgrammes } from './staging';
import { parseXmltv } from './xmltv';

type ImportCounts = Pick<EpgImport, 'programmeCount' | 'channelCount'>;

/**
 * Fills `resolved_programmes` and returns the count of its rows that have an
 * end. Of the programmes with one start, the first is kept. A programme ends at
 * its stop or at the next one's start, whichever is earlier.
 */
async function resolveProgrammes(
  transaction: Transaction,
  stagedCount: number,
  { skippedCounts }: SkipReport,
): Promise<number> {
  await transaction.execute(sql`
    create temporary table resolved_programmes on commit drop as
    select *,
      least(stops_at, lead(starts_at) over (partition by xmltv_id order by starts_at)) as ends_at
    from (
      select distinct on (xmltv_id, starts_at) * from staged_programmes
      order by xmltv_id, starts_at, stops_at is null, row_index
    ) as distinct_programmes
  `);
  const { rows } = await transaction.execute<{
    distinctCount: number;
    completeCount: number;
  }>(sql`
    select count(*)::int as "distinctCount", count(ends_at)::int as "completeCount"
    from resolved_programmes
  `);
  const { distinctCount, completeCount } = getOnlyRow(rows);
  // JSON omits an undefined count.
  skippedCounts.duplicate = stagedCount - distinctCount || undefined;
  skippedCounts.missing_stop = distinctCount - completeCount || undefined;
  return completeCount;
}

/** Replaces, for each channel of the file, the period that the file covers. */
async function replaceProgrammes(
  transaction: Transaction,
): Promise<ImportCounts> {
  // Readers proceed. Another import waits, so that no programmes overlap.
  await transaction.execute(
    sql`lock table ${programmes} in share row exclusive mode`,
  );
  await transaction.execute(sql`
    delete from ${programmes} using (
      select id, min(starts_at) as first_start, max(ends_at) as last_end
      from resolved_programmes join ${channels} using (xmltv_id) group by id
    ) as period
    where channel_id = period.id and ends_at > first_start and starts_at < last_end
  `);
  const { rows } = await transaction.execute<ImportCounts>(sql`
    with inserted as (
      insert into ${programmes} (channel_id, starts_at, ends_at, title, description, search_text)
      select id, starts_at, ends_at, title, description, search_text
      from resolved_programmes join ${channels} using (xmltv_id)
      where ends_at is not null
      returning channel_id
    )
    select count(*)::int as "programmeCount", count(distinct channel_id)::int as "channelCount"
    from inserted
  `);
  return getOnlyRow(rows);
}

async function importProgrammes(
  transaction: Transaction,
  chunks: ByteChunks,
  report: SkipReport,
): Promise<ImportCounts> {
  const stagedCount = await stageProgrammes(
    transaction,
    parseXmltv(readGuideText(chunks)),
    report,
  );
  const completeCount = await resolveProgrammes(
    transaction,
    stagedCount,
    report,
  );
  // In a wrong encoding, a few ASCII titles would replace the whole guide.
  if ((report.skippedCounts.invalid_encoding ?? 0) > completeCount / 100) {
    throw new EpgError('invalid_encoding');
  }
  if (completeCount === 0) {
    throw new EpgError(
      Object.values(report.skippedCounts).some(Boolean)
        ? 'all_skipped'
        : 'empty',
    );
  }
  return replaceProgrammes(transaction);
}

/** Imports an XMLTV file in constant memory, and stores and returns the report. */
export async function importGuide(
  transaction: Transaction,
  source: EpgImport['source'],
  chunks: ByteChunks,
): Promise<EpgImport> {
  const report: SkipReport = { skippedCounts: {}, unknownXmltvIds: [] };
  const outcome = await importProgrammes(transaction, chunks, report).catch(
    (error: unknown) => {
      if (error instanceof EpgError) {
        return { failureReason: error.failureReason };
      }
      throw error;
    },
  );
  const row = getOnlyRow(
    await transaction
      .insert(epgImports)
      .values({ source, ...report, ...outcome })
      .returning(),
  );
  return { ...row, createdAt: row.createdAt.toISOString() };
}
