// Text search in the lists that grow with the number of households.
import { or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { matchAnyId } from '../../database/batchedCalls';
import { getOnlyRow } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import { matchSubstring } from '../addresses/substringIndex';
import { buildings, complexes } from '../addresses/tables';
import {
  type Candidate,
  filterByText,
  type ListFilter,
  type SearchContext,
  splitWords,
} from './filters';

const DEFAULT_MAX_ID_COUNT = 2000;
/** Reading so few rows costs no more than looking another word up. */
const SMALL_CANDIDATE_COUNT = 100;
const MAX_LOOKUP_COUNT = 4;
/** Reading one complex costs less than looking a shorter word up in all of them. */
const MIN_SCOPED_WORD_LENGTH = 5;

/** The searched texts of one of a list's tables. */
export interface TextSource {
  texts: SQLWrapper[];
  /** The table's id, or a column of the listed table that refers to it. */
  id: PgColumn;
  /** Selects the `id` of at least every row whose texts contain `word`. */
  selectIds(word: SQL): SQL;
  /** Rewrites the condition on `id` for the planner. */
  matchCandidates?(hasId: SQL): Candidate;
  /** With more ids, a scan fills a page sooner than their rows are read. */
  maxIdCount: number;
  /** Replaces `maxIdCount` for staff who see one complex. */
  maxScopedIdCount?: number;
}

type IndexedTextFilter = ListFilter<string> &
  Required<Pick<ListFilter<string>, 'findCandidates'>>;

/** Each of `texts` must be in a defineSubstringIndex of the table of `id`. */
export function defineTextSource(
  id: PgColumn,
  ...texts: SQLWrapper[]
): TextSource {
  return {
    texts,
    id,
    maxIdCount: DEFAULT_MAX_ID_COUNT,
    selectIds: word => sql`select ${id} from ${id.table}
      where ${or(...texts.map(text => matchSubstring(text, word)))}`,
  };
}

// A matching address leaves most rows of one complex to read.
export const COMPLEX_TEXT: TextSource = {
  ...defineTextSource(complexes.id, complexes.name),
  maxScopedIdCount: 0,
};
export const BUILDING_TEXT: TextSource = {
  ...defineTextSource(buildings.id, buildings.address),
  maxScopedIdCount: 0,
};

/**
 * As BUILDING_TEXT, for a list whose first sort key is a column of the building or
 * its complex. The scan of that key's index then skips to the matching buildings.
 */
export function defineOrderedBuildingText(sortKey: PgColumn): TextSource {
  return {
    ...BUILDING_TEXT,
    matchCandidates: hasId => sql`case when ${hasId} then true end
      and ${sortKey} = any(array(
        select ${sortKey} from ${buildings}
        left join ${complexes} on ${complexes.id} = ${buildings.complexId}
        where ${hasId}))`,
  };
}

/** As filterByText, but reads only the rows that contain the rarest word. */
export function filterByIndexedText(
  ...sources: TextSource[]
): IndexedTextFilter {
  const selectIdLists = defineSqlStatement(
    ({ word }: Placeholders<{ word: string }>) => {
      // The subquery hides the word, so PostgreSQL reuses one plan.
      const hiddenWord = sql`(select ${word}::text)`;
      const idLists = sources.map(
        source =>
          sql`array(${source.selectIds(hiddenWord)} limit ${sql.raw(String(source.maxIdCount + 1))})`,
      );
      return sql<{ idLists: unknown[][] }>`
        select json_build_array(${sql.join(idLists, sql`, `)}) as "idLists"`;
    },
  );

  async function findCandidates(
    { database, staff }: SearchContext,
    text: string,
  ): Promise<Candidate[] | undefined> {
    const words = splitWords(text)
      .filter(word => !staff.complexId || word.length >= MIN_SCOPED_WORD_LENGTH)
      .slice(0, MAX_LOOKUP_COUNT);
    let candidates: Candidate[] | undefined;
    let candidateCount = Infinity;
    for (const word of words) {
      const { rows } = await selectIdLists(database, { word });
      const { idLists } = getOnlyRow(rows);
      const idCount = idLists.flat().length;
      const isSelective = sources.every(
        ({ maxIdCount, maxScopedIdCount = maxIdCount }, index) =>
          (idLists[index]?.length ?? 0) <=
          (staff.complexId ? maxScopedIdCount : maxIdCount),
      );
      if (isSelective && idCount < candidateCount) {
        candidates = sources.flatMap(
          ({ id, matchCandidates = hasId => hasId }, index) =>
            idLists[index]?.length
              ? matchCandidates(matchAnyId(id, sql.param(idLists[index])))
              : [],
        );
        candidateCount = idCount;
      }
      if (candidateCount <= SMALL_CANDIDATE_COUNT) {
        break;
      }
    }
    return candidates;
  }

  return {
    ...filterByText(...sources.flatMap(source => source.texts)),
    findCandidates,
  };
}
