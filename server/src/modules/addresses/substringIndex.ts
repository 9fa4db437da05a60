// Substring search without pg_trgm, which an operator's role may be unable to
// install. A migration defines to_suffix_vector, which lists the suffixes of a
// text's words, and to_suffix_query, which matches those that start with a word.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** The minimum, because each search reads the whole list of unmerged entries. */
const PENDING_LIST_KILOBYTES = 64;

export const MAX_INDEXED_WORD_LENGTH = 16;

function selectSuffixes(text: SQLWrapper): SQL {
  return sql`to_suffix_vector(${text})`;
}

export function defineSubstringIndex(
  name: string,
  firstText: SQLWrapper,
  ...otherTexts: SQLWrapper[]
): IndexBuilder {
  return index(name)
    .using('gin', selectSuffixes(firstText), ...otherTexts.map(selectSuffixes))
    .with({ gin_pending_list_limit: PENDING_LIST_KILOBYTES });
}

/** Ignores case, and compares only MAX_INDEXED_WORD_LENGTH characters of `word`. */
export function matchSubstring(text: SQLWrapper, word: SQLWrapper): SQL {
  // The subquery hides how common the word is, which rules out a table scan.
  return sql`${selectSuffixes(text)} @@ (select to_suffix_query(${word}))`;
}
