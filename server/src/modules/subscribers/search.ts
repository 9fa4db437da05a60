// Each alternative of the search has an index of its own.
import { normalizeInput, parseContractNumber } from '@domivo/domain';
import { parsePhone } from '@domivo/domain/phone';
import { eq, or, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { renderSql } from '../../database/renderedSql';
import { selectSearchVector } from '../contracts/searchVector';
import { contractLinks, contracts } from '../contracts/tables';
import type { PageSql } from '../staff/filters';
import { matchPageRows } from '../staff/pageSearch';
import { getAuthSubject } from '../users/queries';
import { users } from '../users/tables';

const MIN_NUMBER_PREFIX_LENGTH = 4;
const SEARCH_VECTOR = renderSql(selectSearchVector(contracts));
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
    ? sql`${SEARCH_VECTOR} @@ (select to_tsquery('simple', ${terms.join(' & ')}))`
    : undefined;
}

export function matchSubscriberSearch(
  config: Config,
  text: string,
  page?: PageSql,
): SQL | undefined {
  if (text === '') {
    return undefined;
  }
  const alternatives = [
    matchContractNumber(text),
    matchPhone(config, text),
    matchWords(text),
  ].filter(condition => condition !== undefined);
  const isMatch = or(...alternatives);
  if (!isMatch) {
    return sql`false`;
  }
  // Each other filter leaves few contracts to test.
  return page
    ? matchPageRows(contracts, page, { isMatch, alternatives })
    : sql`case when ${isMatch} then true end`;
}
