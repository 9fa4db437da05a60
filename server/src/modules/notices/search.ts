import { and, or, sql } from 'drizzle-orm';
import { renderSql } from '../../database/renderedSql';
import {
  matchSubstring,
  MAX_INDEXED_WORD_LENGTH,
} from '../addresses/substringIndex';
import { complexes } from '../addresses/tables';
import {
  defineFilter,
  filterByText,
  searchTextSchema,
  splitWords,
} from '../staff/filters';
import { COMPLEX_TEXT } from '../staff/indexedText';
import { matchPageRows } from '../staff/pageSearch';
import { notices, selectNoticeText } from './tables';

const MAX_INDEXED_WORD_COUNT = 4;

const NOTICE_TEXT = renderSql(selectNoticeText(notices));

export const COMPLEX_NAME = sql`(select ${complexes.name} from ${complexes} where ${complexes.id} = ${notices.complexId})`;

const textFilter = filterByText(NOTICE_TEXT, COMPLEX_NAME);

/** The notices of one complex are few enough to read. Those of all need the index. */
export const noticeSearchFilter = defineFilter(
  searchTextSchema,
  (text, page) => {
    const isMatch = textFilter.match(text);
    if (!isMatch || !page) {
      return isMatch;
    }
    const words = splitWords(text);
    const isCandidate = sql`${and(
      ...words
        .slice(0, MAX_INDEXED_WORD_COUNT)
        .map(word =>
          or(
            matchSubstring(NOTICE_TEXT, sql`${word}`),
            sql`${notices.complexId} = any(array(${COMPLEX_TEXT.selectIds(sql`${word}`)}))`,
          ),
        ),
    )}`;
    const isIndexExact =
      words.length <= MAX_INDEXED_WORD_COUNT &&
      words.every(word => word.length <= MAX_INDEXED_WORD_LENGTH);
    return isIndexExact
      ? matchPageRows(notices, page, { isMatch, alternatives: [isCandidate] })
      : sql`${isMatch} and ${notices.id} = any(array(select id from ${notices} where ${isCandidate}))`;
  },
);
