// Each alternative of the search has an index of its own.
import {
  normalizeInput,
  type PageQuery,
  parseContractNumber,
} from '@domivo/domain';
import { parsePhone } from '@domivo/domain/phone';
import { eq, or, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { selectSearchVector } from '../contracts/searchVector';
import { contractLinks, contracts } from '../contracts/tables';
import { getAuthSubject } from '../users/queries';
import { users } from '../users/tables';

const MIN_NUMBER_PREFIX_LENGTH = 4;
const MAX_MATCH_COUNT = 1000;
const LAST_CHARACTER = '\u{10FFFF}';

/** Words that billing and the person who searches abbreviate differently. */
const ADDRESS_TERMS = new Set(
  `street st road rd avenue ave lane house building bldg block flat apartment apt no
  город улица ул проспект просп пр кт переулок пер бульвар шоссе проезд
  дом корпус корп строение стр квартира кв`.split(/\s+/),
);

function matchContractNumber(text: string): SQL | undefined {
  const number = parseContractNumber(text);
  if (!number.ok) {
    return undefined;
  }
  return number.value.length < MIN_NUMBER_PREFIX_LENGTH
    ? eq(contracts.number, number.value)
    : // PostgreSQL would plan a LIKE, or visible bounds, for each search.
      sql`${contracts.number} ~>=~ (select ${number.value})
        and ${contracts.number} ~<~ (select ${number.value + LAST_CHARACTER})`;
}

/** Matches billing's phone, and the phone of any user of the contract. */
function matchPhone(config: Config, text: string): SQL | undefined {
  const result = parsePhone(text, config.OPERATOR_COUNTRY);
  if (!result.ok) {
    return undefined;
  }
  const phone = result.value;
  return or(
    eq(contracts.phone, phone),
    sql`${contracts.id} = any(array(
      select ${contractLinks.contractId} from ${contractLinks}
      join ${users} on ${users.id} = ${contractLinks.userId}
      where ${users.authSubject} = ${getAuthSubject({ phone })}))`,
  );
}

/** Words match by their start and numbers exactly, in any order. */
function matchWords(text: string): SQL | undefined {
  const terms = normalizeInput(text)
    .normalize()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .match(/\d+|\p{L}{2,}/gu)
    ?.filter(word => !ADDRESS_TERMS.has(word))
    .map(word => (/^\d/.test(word) ? word : `${word}:*`));
  // The subquery hides how common the words are, which rules out a table scan.
  return terms?.length
    ? sql`${selectSearchVector(contracts)} @@ (select to_tsquery('simple', ${terms.join(' & ')}))`
    : undefined;
}

export function matchSubscriberSearch(
  config: Config,
  text: string,
  page?: PageQuery,
): SQL | undefined {
  if (text === '') {
    return undefined;
  }
  const matchCount = page && !page.cursor ? page.limit + 1 : MAX_MATCH_COUNT;
  // OFFSET keeps PostgreSQL from testing every contract in the order of numbers.
  const selectFirstMatches = (query: SQL): SQL =>
    sql`(select id, number from (${query} offset 0) as matches
      order by number, id limit (select ${matchCount}::int))`;
  const alternatives = [
    matchContractNumber(text),
    matchPhone(config, text),
    matchWords(text),
  ]
    .filter(condition => condition !== undefined)
    .map(condition =>
      selectFirstMatches(
        sql`select id, number from ${contracts} where ${condition}`,
      ),
    );
  // With OR instead of UNION, PostgreSQL computes each row's search vector
  // again instead of trusting the index.
  return alternatives.length > 0
    ? sql`${contracts.id} = any(array(
        select id from (${sql.join(alternatives, sql` union `)}) as matches
        order by number, id limit ${sql.raw(String(MAX_MATCH_COUNT))}))`
    : sql`false`;
}
